import { diskStore } from '../adapters/disk';
import { webPush } from '../adapters/webPush';
import { standInIdentity } from '../dev/standInIdentity';
import { launch } from '../entry/startup';
import { openDatabase } from '../src/core/db/database';
import { createServer } from '../src/server';

const [databaseUrl, filesFolder, now] = process.argv.slice(2);
const database = openDatabase(databaseUrl);
const server = await createServer({
  database,
  clock: { now: () => Date.parse(now) },
  identity: standInIdentity,
  push: await webPush({ database, services: [], host: 'institute.example' }),
  files: await diskStore(filesFolder),
  payments: null,
  media: null,
  monitor: null,
});
process.on('disconnect', () => process.exit());
process.send(await launch(server, { HOST: '127.0.0.1', PORT: 0 }));
