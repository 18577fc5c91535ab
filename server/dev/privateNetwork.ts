import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { execa } from 'execa';
import pg from 'pg';
import { LOCAL_DATABASE_URL } from './databases';

/** Janus puts no media on the loopback interface, so this loopback address goes on an interface of its own. */
export const MEDIA_ADDRESS = '127.0.1.1';

const SET_UP = `
  ip link set lo up
  ip link add media0 type veth peer name media1
  ip address add ${MEDIA_ADDRESS}/24 dev media0
  for end in media0 media1; do ip link set $end addrgenmode none up; done
  exec "$@"`;

export const isInPrivateNetwork = () =>
  Object.values(networkInterfaces()).some((own) => own?.some(({ address }) => address === MEDIA_ADDRESS));

/**
 * Runs a command in a Linux network namespace from which no packet can leave, and gives its exit code. It needs
 * no root. PostgreSQL stays within reach, through a socket file.
 */
export async function runInPrivateNetwork(command: string[]) {
  const url = new URL(process.env.DATABASE_URL ?? LOCAL_DATABASE_URL);
  const { host, port } = new pg.Client(url.href);
  const socketIn = (folder: string) => join(folder, `.s.PGSQL.${port}`);
  const postgres = host.startsWith('/') ? { path: socketIn(host) } : { host, port, noDelay: true };

  const folder = await mkdtemp(join(tmpdir(), 'postgres-'));
  const bridge = createServer((inside) => pipeline(inside, connect(postgres), inside, noop));
  await once(bridge.listen(socketIn(folder)), 'listening');
  url.searchParams.set('host', folder);

  const { exitCode, shortMessage } = await execa('unshare', ['-rn', 'sh', '-ec', SET_UP, 'sh', ...command], {
    env: { DATABASE_URL: url.href },
    stdio: 'inherit',
    reject: false,
  });
  if (exitCode === undefined) console.error(shortMessage);
  bridge.close();
  await rm(folder, { recursive: true, force: true });
  return exitCode ?? 1;
}
