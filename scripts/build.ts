import { basemapStep } from './build/basemap';
import { placesStep } from './build/places';
import { serverStep } from './build/server';
import { runIfStale } from './build/step';
import { webStep } from './build/web';

const targets = process.argv.slice(2);

for (const step of [placesStep, basemapStep, serverStep, webStep]) {
  if (targets.length === 0 || targets.includes(step.target)) await runIfStale(step);
}
