import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

export function startExpo(args: string[], options: SpawnOptions): ChildProcess {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', ...options.env };
  return spawn(process.execPath, [cli, ...args], { cwd: 'app', ...options, env });
}

/** Bundles the app into a folder, named from the root. It prints only what went wrong. */
export async function exportApp(folder: string, args: string[]): Promise<void> {
  const expo = startExpo(['export', '--output-dir', `../${folder}`, ...args], {
    env: { EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [status] = (await once(expo, 'exit')) as [number | null];
  if (status !== 0) throw new Error('The app could not be bundled.');
}
