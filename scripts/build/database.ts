import { mkdir, writeFile } from 'node:fs/promises';
import type { BuildStep } from './step';

const output = 'dist/database';

/** An empty cluster for new data folders: initdb takes seconds, and several copies in memory. */
export const databaseStep: BuildStep = {
  name: 'an empty database',
  target: 'data',
  inputs: ['scripts/build/database.ts', 'node_modules/@electric-sql/pglite/package.json'],
  output,
  async run() {
    const { PGlite } = await import('@electric-sql/pglite');
    const pglite = await PGlite.create({ initDbStartParams: ['--wal-segsize=2'] });
    await pglite.exec('checkpoint');
    const archive = await pglite.dumpDataDir('gzip');
    await pglite.close();
    await mkdir(output, { recursive: true });
    await writeFile(`${output}/empty.tgz`, Buffer.from(await archive.arrayBuffer()));
  },
};
