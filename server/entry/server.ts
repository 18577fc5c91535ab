import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { GOOGLE_KEYS_URL, googleIdentity } from '../adapters/google';
import { paperProcess } from '../adapters/paperProcess';
import { PUSH_SERVICES, webPush } from '../adapters/webPush';
import { serveWebApp } from '../src/core/http/webApp';
import { createServer } from '../src/server';
import { mediaServerFromSettings } from './media';
import { paymentsFromSettings } from './payments';
import { openFileStore } from './fileStore';
import { ProductionSettings, readSettings } from './settings';
import { launch, openMigratedDatabase, stop } from './startup';

const settings = readSettings(ProductionSettings);
const payments = paymentsFromSettings();
const media = mediaServerFromSettings();
const webApp = fileURLToPath(new URL('../../app/dist', import.meta.url));
if (!existsSync(webApp)) stop('The web app has not been built. Run "npm run build" first.');

const database = await openMigratedDatabase(settings.DATABASE_URL);
const identity = googleIdentity({
  keysUrl: GOOGLE_KEYS_URL,
  clock: Date,
  webClientId: settings.GOOGLE_WEB_CLIENT_ID,
  iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
});
const push = await webPush({ database, services: PUSH_SERVICES, host: new URL(settings.PUBLIC_URL).host });
const files = await openFileStore();
const paperWorker = paperProcess(new URL(`paperWorker${extname(import.meta.url)}`, import.meta.url));

const server = await createServer(
  { database, clock: Date, payments, identity, push, files, media, paperWorker },
  { publicOrigin: new URL(settings.PUBLIC_URL).origin, logLevel: 'info' },
);
await serveWebApp(server.http, webApp);
await launch(server, settings);

closeWithGrace(async ({ err }) => {
  if (err) server.http.log.error(err);
  await server.http.close();
  await database.db.destroy();
});
