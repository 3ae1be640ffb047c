import { basemapStep } from './build/basemap';
import { databaseStep } from './build/database';
import { placesStep } from './build/places';
import { serverStep } from './build/server';
import { runIfStale } from './build/step';
import { webStep } from './build/web';

const targets = process.argv.slice(2);

// The web app is bundled by another process, so it starts first and the rest is built meanwhile.
await Promise.all(
  [webStep, serverStep, placesStep, basemapStep, databaseStep]
    .filter(({ target }) => targets.length === 0 || targets.includes(target))
    .map(runIfStale),
);
