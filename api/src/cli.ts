#!/usr/bin/env node
import { Command } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import { addAccountCommands } from './commands/accounts';
import { addBackupCommands } from './commands/backup';
import { addDemoCommand } from './commands/demo';
import { addImportSitesCommand } from './commands/import-sites';
import { addModerationCommands } from './commands/moderation';
import { addServeCommands } from './commands/serve';
import { OperatorError } from './platform/config';

loadEnvFile({ quiet: true });

const program = new Command('dive-community').description(
  'Serves the Dive Community app and API. Settings come from the environment or from .env.',
);
addServeCommands(program);
addDemoCommand(program);
addBackupCommands(program);
addImportSitesCommand(program);
addModerationCommands(program);
addAccountCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
