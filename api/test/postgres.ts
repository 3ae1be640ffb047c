// Two ways to take PostgreSQL away from a server, neither of which touches the other tests' cluster.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
export const initdb =
  versions.map((version) => join(DEBIAN, version, 'bin/initdb')).find(existsSync) ??
  which.sync('initdb', { nothrow: true });

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A running cluster in a temporary folder. */
export async function ownCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'dive-cluster-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(dirname(initdb), program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
    });
  const probe = createServer();
  const port = await listen(probe);
  probe.close();

  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c fsync=off`;
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', settings);
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-m', mode);
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate').catch(() => undefined);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Passes connections on to a database, and drops each that sends the text in `cutAt`. */
export async function relayTo(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const server = createServer((near: Socket) => {
    const far = connect(Number(port || 5432), hostname).setNoDelay();
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    for (const socket of [near, far]) socket.on('error', cut).on('close', cut);
    far.pipe(near.setNoDelay());
    near.on('data', (bytes) =>
      relay.cutAt !== null && bytes.includes(relay.cutAt) ? cut() : far.write(bytes),
    );
  });
  const host = `127.0.0.1:${await listen(server)}`;
  const relay = {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cutAt: null as string | null,
    close: () => void server.close(),
  };
  return relay;
}
