import 'react-native-get-random-values';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { deviceClock } from '../clock';
import { lazyMonitor } from '../monitor';
import { createAlerts } from './alerts';
import { DateTimeInput } from './DateTimeInput';
import { FeedView } from './FeedView';
import { enterFullScreen } from './fullScreen';
import { fileCapabilities } from './files';
import { createNetwork } from './network';
import { payments } from './payments';
import { permissions } from './permissions';
import { secrets } from './secrets';
import { createStorage } from './storage';

/** All that a phone provides, but for sign-in and the class client, which each entry point chooses. */
export const phoneCapabilities = (serverUrl: string) => ({
  network: createNetwork(serverUrl),
  clock: deviceClock,
  storage: createStorage(),
  secrets,
  NativeStack: createNativeStackNavigator(),
  payments,
  permissions,
  updates: null,
  declareLanguage: null,
  interceptBack: null,
  alerts: createAlerts(),
  monitor: lazyMonitor(() => import('./sentry')),
  DateTimeInput,
  loadZoomArea: () => import('./ZoomArea'),
  FeedView,
  enterFullScreen,
  ...fileCapabilities,
});
