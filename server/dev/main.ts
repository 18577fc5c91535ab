import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { toInstant } from '@online-classes/contract';
import closeWithGrace from 'close-with-grace';
import { diskStore } from '../adapters/disk';
import { PUSH_SERVICES, webPush } from '../adapters/webPush';
import { DatabaseUrl, ListenSettings, readSettings } from '../entry/settings';
import { launch, openMigratedDatabase, stopForDatabase } from '../entry/startup';
import { transact } from '../src/core/transaction';
import { grantRole } from '../src/features/accounts/roles';
import { createServer } from '../src/server';
import { databaseName, ensureDatabase, LOCAL_DATABASE_URL, siblingUrl } from './databases';
import { seedDemo } from './demo/seed';
import { sourcePaperWorker } from './paperWorker';
import { mediaServerOn, startLocalJanus } from './localJanus';
import { serveSource } from './serveSource';
import { standInGateway } from './standInGateway';
import { standInIdentity } from './standInIdentity';
import { standInMediaServer } from './standInMediaServer';

const settings = readSettings(
  ListenSettings.extend({ DATABASE_URL: DatabaseUrl.default(LOCAL_DATABASE_URL) }),
);
const { janus: withJanus, empty } = parseArgs({
  options: { janus: { type: 'boolean' }, empty: { type: 'boolean' } },
}).values;
const demoUrl = settings.DATABASE_URL;
const url = empty ? siblingUrl(demoUrl, `${databaseName(demoUrl)}_empty`) : demoUrl;

const janus = withJanus ? await startLocalJanus(resolve('data/dev-recordings')) : undefined;
const media = janus ? mediaServerOn(janus) : standInMediaServer();

await ensureDatabase(url).catch((error: unknown) => stopForDatabase(url, error));
const database = await openMigratedDatabase(url);
const files = await diskStore(resolve('data/dev-files'));
const gateway = standInGateway();
const push = await webPush({ database, services: PUSH_SERVICES, host: 'demo.example' });
const services = {
  database,
  clock: Date,
  payments: gateway.payments,
  identity: standInIdentity,
  push,
  files,
  paperWorker: sourcePaperWorker(),
  media,
  monitor: null,
};
const grantFirstAdmin = () =>
  transact({ db: database.db, now: toInstant(Date.now()) }, (tx) =>
    grantRole(tx, { email: 'admin@demo.example', role: 'admin' }),
  );
if (!(await database.db.selectFrom('users').select('id').limit(1).executeTakeFirst()))
  await (empty ? grantFirstAdmin() : seedDemo(services));

const server = await createServer(services);
gateway.serve(server.http);
await serveSource(server.http);
const address = await launch(server, settings);
console.log(
  empty
    ? `Online Classes is running with no demo data at ${address}. Sign in as the demo admin to set it up.`
    : `Online Classes is running with demo data at ${address}`,
);

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.http.close();
  await database.db.destroy();
  await janus?.stop();
});
