import { SENTRY_OPTIONS } from '@online-classes/contract';
import { init } from '@sentry/react-native';
import { EXPECTED_ERRORS } from '../monitor';

export { captureException, close, setUser } from '@sentry/react-native';

/** A crash in native code never passes through `beforeSend`. The address is our own server's, which scrubs it. */
export function start(dsn: string) {
  init({
    ...SENTRY_OPTIONS,
    dsn,
    ignoreErrors: EXPECTED_ERRORS,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableMemoryIntrospection: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
}
