import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@online-classes/contract';
import { diskStore } from '../adapters/disk';
import { webPush } from '../adapters/webPush';
import { createDatabase, dropDatabase } from '../dev/databases';
import { sourcePaperWorker } from '../dev/paperWorker';
import { standInGateway } from '../dev/standInGateway';
import { standInIdentity } from '../dev/standInIdentity';
import { standInMediaServer } from '../dev/standInMediaServer';
import { openDatabase } from '../src/core/db/database';
import { serveWebApp } from '../src/core/http/webApp';
import { createServer } from '../src/server';
import { clientOf, peopleOf } from './people';
import { unusedDatabaseUrl } from './templateDatabase';

/** Stands still unless it is advanced. With `Date` as its base it also runs by itself. */
export function testClock(base = { now: () => Date.parse('2027-01-11T04:30:00Z') }) {
  let ahead = 0;
  const now = () => base.now() + ahead;
  return { now, advance: (ms) => (ahead += ms), in: (ms) => toInstant(now() + ms) };
}

/** The real server on a database of its own, listening on loopback. */
export async function startInstitute({
  webApp,
  publicOrigin,
  options,
  prepare,
  gateway = standInGateway(),
  pushServices = [/^https:\/\/push\.invalid$/],
  ...handedIn
} = {}) {
  const databaseUrl = unusedDatabaseUrl();
  await createDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  const database = openDatabase(databaseUrl);
  const filesFolder = await mkdtemp(join(tmpdir(), 'online-classes-files-'));
  const services = {
    database,
    clock: testClock(),
    payments: gateway.payments,
    identity: standInIdentity,
    push: await webPush({ database, services: pushServices, host: 'institute.example' }),
    files: await diskStore(filesFolder),
    media: standInMediaServer({ loopbackOnly: true }),
    paperWorker: sourcePaperWorker(),
    monitor: null,
    ...handedIn,
  };
  // A service that needs the database is handed in as a function of it.
  if (typeof services.monitor === 'function') services.monitor = await services.monitor(database);
  const { db } = database;
  const { clock } = services;

  const servers = [];
  async function addServer(port = 0) {
    const server = await createServer(services, { publicOrigin, ...options });
    await prepare?.(server, services);
    servers.push(server);
    gateway.serve(server.http);
    if (webApp) await serveWebApp(server.http, webApp);
    return { ...server, url: await server.http.listen({ host: '127.0.0.1', port }) };
  }
  const { url, background, http } = await addServer();

  const { person, signedIn } = peopleOf({ url, db, clock });

  async function stopServers() {
    for (const { http } of servers.splice(0)) {
      const closing = http.close();
      http.server.closeAllConnections();
      await closing;
    }
  }

  /** Stops the backend, lets `meanwhile` happen, and starts it again at the same address. */
  async function restart(meanwhile) {
    await stopServers();
    await meanwhile();
    await addServer(Number(new URL(url).port));
  }

  async function stop() {
    await stopServers();
    await db.destroy();
    await dropDatabase(databaseUrl);
    await rm(filesFolder, { recursive: true });
  }

  const admin = await person('admin', 'Meera Iyer');
  return {
    url,
    databaseUrl,
    filesFolder,
    db,
    clock,
    services,
    gateway,
    background,
    http,
    admin,
    call: clientOf(url),
    person,
    signedIn,
    addServer,
    restart,
    stop,
  };
}
