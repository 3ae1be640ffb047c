// The stand-in that screen tests talk to: the real server, in memory, with a fixed user.
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUp } from '../src/accounts/service';
import { startLocalIssuer } from '../src/demo/issuer';
import { readConfig } from '../src/platform/config';
import { startServer } from '../src/server';
import { FIXED_USER } from './remote';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'dive-stand-in-'));
const { settings } = await startLocalIssuer();
const server = await startServer(
  readConfig({ PORT: '0', LOG_LEVEL: 'error', DATA_DIR, ...settings }),
  {
    inMemory: true,
  },
);
await signUp(server.context.db, FIXED_USER);

process.on('disconnect', () => {
  rmSync(DATA_DIR, { recursive: true, force: true });
  process.exit();
});
// Sign-in links are printed, and a test reads them from here.
const consoleFile = join(DATA_DIR, 'console');
console.log = (text) => appendFileSync(consoleFile, text);
process.send({ url: server.url, consoleFile });
