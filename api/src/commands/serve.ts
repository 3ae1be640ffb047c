import type { Command } from 'commander';
import { readConfig, type Config } from '../platform/config';
import { startServer, type ServerOptions } from '../server';

export async function serveUntilStopped(config: Config, options: ServerOptions): Promise<void> {
  const server = await startServer(config, options);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  console.log(
    `Dive Community is at ${server.url}${options.servesWeb ? '' : '/api/docs (API only)'}`,
  );
}

export function addServeCommands(program: Command): void {
  program
    .command('serve', { isDefault: true })
    .description('serve the web app and the API on one port')
    .option('--no-web', 'serve the API alone')
    .action(({ web }: { web: boolean }) =>
      serveUntilStopped(readConfig(process.env), { servesWeb: web }),
    );
}
