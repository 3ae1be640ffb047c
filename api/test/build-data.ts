// Tests run the server from its source, which reads the built place index and empty database.
import { databaseStep } from '../../scripts/build/database';
import { placesStep } from '../../scripts/build/places';
import { runIfStale } from '../../scripts/build/step';

export async function setup() {
  await Promise.all([placesStep, databaseStep].map(runIfStale));
}
