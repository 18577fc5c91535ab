import { SENTRY_OPTIONS } from '@online-classes/contract';
import { dedupeIntegration, eventFiltersIntegration, globalHandlersIntegration, init } from '@sentry/browser';
import { version } from '../../package.json';
import { EXPECTED_ERRORS } from '../monitor';

export { captureException, close, setUser } from '@sentry/browser';

export function start(dsn: string) {
  init({
    ...SENTRY_OPTIONS,
    dsn,
    release: `web@${version}`,
    ignoreErrors: EXPECTED_ERRORS,
    // The default set also watches clicks, requests and the console, and reports each visit.
    defaultIntegrations: [eventFiltersIntegration(), globalHandlersIntegration(), dedupeIntegration()],
  });
}
