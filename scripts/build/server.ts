import { readdirSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../../package.json';
import type { BuildStep } from './step';

const output = 'dist/server';

export const serverStep: BuildStep = {
  name: 'the server',
  target: 'server',
  inputs: ['api/src', 'core/src', 'package-lock.json', 'scripts/build/server.ts'],
  output,
  async run() {
    const workers = readdirSync('api/src', { recursive: true, encoding: 'utf8' }).filter((file) =>
      file.endsWith('.worker.ts'),
    );
    await build({
      entryPoints: ['cli.ts', ...workers].map((file) => `api/src/${file}`),
      entryNames: '[name]',
      outdir: output,
      bundle: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // The root package installs these; core and its libraries are bundled in.
      external: Object.keys(manifest.dependencies),
    });
  },
};
