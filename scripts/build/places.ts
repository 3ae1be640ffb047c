import { mkdir } from 'node:fs/promises';
import type { BuildStep } from './step';

const output = 'dist/places';

export const placesStep: BuildStep = {
  name: 'the places',
  target: 'data',
  inputs: ['scripts/build/places.ts'],
  output,
  async run() {
    await mkdir(output, { recursive: true });
  },
};
