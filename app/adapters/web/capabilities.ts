import { deviceClock } from '../clock';
import { lazyMonitor } from '../monitor';
import { alerts } from './alerts';
import { createBackInterceptor } from './back';
import { DateTimeInput } from './DateTimeInput';
import { FeedView } from './FeedView';
import { enterFullScreen } from './fullScreen';
import { fileCapabilities } from './files';
import { network } from './network';
import { payments } from './payments';
import { permissions } from './permissions';
import { createStorage } from './storage';
import { createUpdates } from './updates';

/** All that a browser provides, but for sign-in and the class client, which each entry point chooses. */
export const browserCapabilities = () => ({
  network,
  clock: deviceClock,
  storage: createStorage(),
  secrets: null,
  NativeStack: null,
  payments,
  permissions,
  updates: createUpdates(),
  declareLanguage: (language: string) => document.documentElement.setAttribute('lang', language),
  alerts,
  monitor: lazyMonitor(() => import('./sentry')),
  DateTimeInput,
  loadZoomArea: () => import('./ZoomArea'),
  FeedView,
  enterFullScreen,
  interceptBack: createBackInterceptor(),
  ...fileCapabilities,
});
