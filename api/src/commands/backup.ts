import type { Command } from 'commander';
import { backUp, restore } from '../backup/archive';
import { operatorPath, withExistingInstance, withInstance } from './instance';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .argument('<file>', 'the archive to write', operatorPath)
    .description('save the database and the uploads in one archive')
    .action((file: string) =>
      withExistingInstance(async ({ db, config }) => {
        const { rows, files } = await backUp(db, config.DATA_DIR, file);
        console.log(`Saved ${rows} rows and ${files} files in ${file}.`);
      }),
    );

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
