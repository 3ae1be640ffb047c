import { mkdir } from 'node:fs/promises';
import type { BuildStep } from './step';

const output = 'dist/basemap';

export const basemapStep: BuildStep = {
  name: 'the basemap',
  target: 'data',
  inputs: ['scripts/build/basemap.ts'],
  output,
  async run() {
    await mkdir(output, { recursive: true });
  },
};
