import Fastify, { LogController } from 'fastify';
import { createBackground } from './core/background';
import type { Runtime } from './core/context';
import { downloadsFeature } from './core/downloads';
import { eventsFeature } from './core/events/feature';
import type { Feature } from './core/feature';
import { serveApi } from './core/http/api';
import { createDraining, type Draining } from './core/http/draining';
import { sendError } from './core/http/errors';
import { createRates, DEFAULT_LIMITS, type Limits } from './core/http/limits';
import { sendSecurityHeaders } from './core/http/securityHeaders';
import { acceptSockets } from './core/http/sockets';
import { loggerOptions, type LogOptions } from './core/logging';
import { createMemo } from './core/memo';
import { monitoringFeature } from './core/monitoring';
import type { Services } from './core/services';
import { listenForSignals } from './core/signals';
import { systemFeature } from './core/system';
import { accountsFeature } from './features/accounts/routes';
import { assignmentsFeature } from './features/assignments/routes';
import { announcementsFeature } from './features/announcements/routes';
import { auditFeature } from './features/audit/routes';
import { batchesFeature } from './features/batches/routes';
import { chatFeature } from './features/chat/routes';
import { classesFeature } from './features/classes/routes';
import { doubtsFeature } from './features/doubts/routes';
import { enrolmentFeature } from './features/enrolment/routes';
import { examsFeature } from './features/exams/routes';
import { feesFeature } from './features/fees/routes';
import { filesFeature } from './features/files/routes';
import { homeFeature } from './features/home/routes';
import { instituteFeature } from './features/institute/routes';
import { markSheetsFeature } from './features/markSheets/routes';
import { notificationsFeature } from './features/notifications/routes';
import { onboardingFeature } from './features/onboarding/routes';
import { papersFeature } from './features/papers/routes';
import { parentsFeature } from './features/parents/routes';
import { rosterFeature } from './features/roster/routes';
import { privacyFeature } from './features/privacy/routes';
import { statusFeature } from './features/status/routes';
import { studyFeature } from './features/study/routes';
import { timetableFeature } from './features/timetable/routes';
import { performanceFeature } from './features/performance/routes';

export interface ServerOptions extends LogOptions {
  /** Where browsers reach the app, such as `https://classes.example.in`. */
  publicOrigin?: string;
  /** The proxies whose word is taken for a visitor's address: addresses or ranges, with commas. */
  trustedProxies?: string;
  limits?: Limits;
}

const featuresOf = (runtime: Runtime, draining: Draining): Feature[] => [
  systemFeature(draining),
  monitoringFeature,
  eventsFeature(runtime),
  downloadsFeature,
  instituteFeature,
  accountsFeature,
  notificationsFeature,
  batchesFeature,
  parentsFeature,
  classesFeature(runtime),
  examsFeature,
  papersFeature,
  markSheetsFeature,
  studyFeature,
  assignmentsFeature,
  doubtsFeature,
  announcementsFeature,
  chatFeature,
  performanceFeature,
  feesFeature,
  timetableFeature,
  rosterFeature,
  enrolmentFeature,
  onboardingFeature,
  privacyFeature,
  auditFeature,
  statusFeature,
  homeFeature,
];

/** The caller starts `background` and makes `http` listen. Closing `http` stops both, and `drain` does so gently. */
export async function createServer(
  services: Services,
  { publicOrigin, trustedProxies = 'loopback', limits = DEFAULT_LIMITS, ...logging }: ServerOptions = {},
) {
  const http = Fastify({
    logger: loggerOptions(services.monitor, logging),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.bodyBytes,
    trustProxy: trustedProxies,
  });
  const signals = listenForSignals(services.database.url, http.log);
  const runtime = { services, signals, memo: createMemo(), log: http.log, publicOrigin };

  const draining = createDraining(http);
  const rates = createRates(limits);

  const features = featuresOf(runtime, draining);
  features.push(filesFeature(features));
  const routes = features.flatMap((feature) => feature.routes);
  const background = createBackground(
    runtime,
    features.flatMap(({ jobs = [] }) => jobs),
    features.flatMap(({ sweeps = [] }) => sweeps),
  );

  http.setErrorHandler(sendError);
  sendSecurityHeaders(http, services, publicOrigin);
  await acceptSockets(http, limits);
  for (const serve of features.flatMap(({ rawRoutes = [] }) => rawRoutes)) {
    await http.register((scope, _, done) => {
      scope.addHook('onRequest', rates.forVisitors.onRequest);
      scope.addHook('onRoute', (route) => void (route.bodyLimit ??= rates.forVisitors.bodyLimit));
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) => parsed(null, body));
      serve(scope, runtime);
      done();
    });
  }
  await http.register(serveApi, { prefix: '/api', runtime, routes, rates, publicOrigin });
  if (services.files.routes) await http.register(services.files.routes, { now: () => services.clock.now() });
  http.addHook('onClose', async () => {
    await Promise.all([background.stop(), signals.stop()]);
    for (const feature of features) await feature.close?.();
  });

  return { http, background, drain: draining.drain };
}
