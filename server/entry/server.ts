import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SECOND } from '@online-classes/contract';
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
import { launch, listen, openMigratedDatabase, stop } from './startup';

/** How long requests and jobs get to finish. Whatever is cut off then is sent or run again. */
const DRAIN_LIMIT_MS = 30 * SECOND;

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
// Sentry's and Prometheus's libraries are loaded only where they are used.
const monitor = settings.SENTRY_DSN
  ? await (await import('../adapters/sentry')).sentryMonitor(database, settings.SENTRY_DSN)
  : null;

const server = await createServer(
  { database, clock: Date, payments, identity, push, files, media, paperWorker, monitor },
  {
    publicOrigin: new URL(settings.PUBLIC_URL).origin,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: 'info',
  },
);
await serveWebApp(server.http, webApp);
if (settings.METRICS_PORT !== undefined) {
  const { createMetricsServer } = await import('../src/core/http/metrics');
  await listen(
    createMetricsServer(server.http, database.db),
    { HOST: settings.METRICS_HOST, PORT: settings.METRICS_PORT },
    'METRICS_',
  );
}
await launch(server, settings);

const noticeMs = settings.DRAIN_NOTICE_SECONDS * SECOND;
closeWithGrace({ delay: noticeMs + DRAIN_LIMIT_MS, logger: server.http.log }, async ({ err }) => {
  if (err) server.http.log.error(err, 'The server crashed');
  await server.drain(pause(err ? 0 : noticeMs));
  await Promise.all([database.db.destroy(), monitor?.close()]);
});
