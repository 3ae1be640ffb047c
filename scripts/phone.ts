import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { config as loadEnvFile } from 'dotenv';
import { startExpo } from './expo';

// This package can be required, and not imported.
const { lanNetworkSync } = createRequire(import.meta.url)(
  'lan-network',
) as typeof import('lan-network');

loadEnvFile({ quiet: true });
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'data', 'server'], {
  stdio: 'inherit',
});

// The address that Expo puts in its QR code too.
const serverUrl = `http://${lanNetworkSync().address}:${process.env.PORT ?? 3000}`;
console.log(`The phone must be on this network, where it reaches the API at ${serverUrl}.`);

const api = spawn(process.execPath, ['dist/server/cli.js', 'serve', '--no-web'], {
  env: { ...process.env, HOST: '0.0.0.0' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = startExpo(['start', '--port', '8081', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
  stdio: 'inherit',
});

const stopBoth = (): void => [api, expo].forEach((child) => child.kill());
process.on('SIGTERM', stopBoth);
const [status] = (await Promise.race([once(api, 'exit'), once(expo, 'exit')])) as [number | null];
stopBoth();
process.exitCode = status ?? 0;
