import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { backUp, restore } from '../backup/archive';
import { OperatorError, readConfig } from '../platform/config';
import { operatorPath, withInstance } from './instance';

// With a mistyped DATA_DIR, an empty instance would be made and saved over the last good backup.
function requireExistingInstance(): void {
  const { DATABASE_URL, DATA_DIR } = readConfig(process.env);
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, 'database'))) {
    throw new OperatorError(`DATA_DIR ${DATA_DIR} holds no data to back up.`);
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .argument('<file>', 'the archive to write', operatorPath)
    .description('save the database and the uploads in one archive')
    .action((file: string) => {
      requireExistingInstance();
      return withInstance(async ({ db, config }) => {
        const { rows, files } = await backUp(db, config.DATA_DIR, file);
        console.log(`Saved ${rows} rows and ${files} files in ${file}.`);
      });
    });

  program
    .command('restore')
    .argument('<file>', 'an archive that backup wrote', operatorPath)
    .option('--replace', 'overwrite the data that this instance holds', false)
    .description('load a backup, with the server stopped')
    .action((file: string, options: { replace: boolean }) =>
      withInstance(async ({ db, config }) => {
        const { rows, files } = await restore(db, config.DATA_DIR, file, options);
        console.log(`Restored ${rows} rows and ${files} files.`);
      }, 'alone'),
    );
}
