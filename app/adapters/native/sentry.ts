import { SENTRY_OPTIONS } from '@online-classes/contract';
import { init } from '@sentry/react-native';
import { EXPECTED_ERRORS } from '../monitor';

export { captureException, close, setUser } from '@sentry/react-native';

export function start(dsn: string) {
  init({
    ...SENTRY_OPTIONS,
    dsn,
    ignoreErrors: EXPECTED_ERRORS,
    // What the native side reports by itself never passes through `beforeSend`, so it only carries our reports.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableMemoryIntrospection: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
}
