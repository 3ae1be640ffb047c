// Tests run the server from its source, which reads the built place index.
import { placesStep } from '../../scripts/build/places';
import { runIfStale } from '../../scripts/build/step';

export const setup = () => runIfStale(placesStep);
