import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { OperatorError, readConfig } from '../platform/config';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { importSites, requireImportSize, wordReport, type ImportOptions } from '../sites/import';

async function readSiteFile(file: string): Promise<Buffer> {
  // npm runs a script in the package's folder, and tells where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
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
    .argument('<file>')
    .option('--credit <text>', 'the source, shown with each site')
    .option('--encoding <name>', 'for a file that is not UTF-8, such as windows-1252')
    .action(async (file: string, options: ImportOptions) => {
      const bytes = await readSiteFile(file);
      const config = readConfig(process.env);
      const { db, close } = await openDatabase(config, createLog(config));
      const report = await importSites(db, bytes, options).finally(close);
      console.log(wordReport(report));
      if (report.added + report.known === 0) throw new OperatorError('No row held a usable site.');
    });
}
