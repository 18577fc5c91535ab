import { SENTRY_OPTIONS } from '@online-classes/contract';
import { init } from '@sentry/react-native';
import { EXPECTED_ERRORS } from '../monitor';

export { captureException, close, setUser } from '@sentry/react-native';

export function start(dsn: string) {
  init({
    ...SENTRY_OPTIONS,
    dsn,
    ignoreErrors: EXPECTED_ERRORS,
    // A native crash is sent without passing through `beforeSend`, so these keep the native side from collecting.
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableMemoryIntrospection: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
}
