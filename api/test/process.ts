import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the built `dive-community` command with these settings alone. */
export function runCommand(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/server/cli.js', ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  return { child, ended, output: () => output };
}

/** Starts the built server as a process of its own, and waits for its address. */
export async function serveProcess(env: Record<string, string>, args: string[] = []) {
  const { child, ended, output } = runCommand(args, { PORT: '0', ...env });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /is at (http:\/\/[^/\s]+)/.exec(output())?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(output())));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, output, stop, pid: child.pid };
}
