import { readFile, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import { OperatorError } from '../platform/config';
import { importSites, requireImportSize, wordReport, type ImportOptions } from '../sites/import';
import { operatorPath, withInstance } from './instance';

async function readSiteFile(path: string): Promise<Buffer> {
  const explain = (error: NodeJS.ErrnoException): never => {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new OperatorError(`${path} cannot be read: ${cause}.`);
  };
  requireImportSize((await stat(path).catch(explain)).size);
  return readFile(path).catch(explain);
}

export function addImportSitesCommand(program: Command): void {
  program
    .command('import-sites')
    .description('add dive sites from CSV: name, latitude, longitude and, if known, depth')
    .argument('<file>', 'the CSV file', operatorPath)
    .option('--credit <text>', 'the source, shown with each site')
    .option('--encoding <name>', 'for a file that is not UTF-8, such as windows-1252')
    .action(async (file: string, options: ImportOptions) => {
      const bytes = await readSiteFile(file);
      await withInstance(async ({ db }) => {
        const report = await importSites(db, bytes, options);
        console.log(wordReport(report));
        if (report.added + report.known === 0)
          throw new OperatorError('No row held a usable site.');
      });
    });
}
