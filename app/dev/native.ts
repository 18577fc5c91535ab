import { Config } from 'react-native-config';
import { liveClassClient } from '../adapters/liveClass/client';
import { phoneCapabilities } from '../adapters/native/capabilities';
import { payments } from '../adapters/native/payments';
import { startOnPhone } from '../adapters/native/start';
import { phoneWebRtc } from '../adapters/native/webrtc';
import { devLink } from './devLink';
import { StandInPaymentSheet } from './StandInPaymentSheet';
import { StandInSignIn } from './StandInSignIn';

const webRtc = phoneWebRtc();

startOnPhone({
  ...phoneCapabilities(Config.DEV_SERVER_URL ?? 'http://localhost:3000'),
  payments: { ...payments, Sheet: StandInPaymentSheet },
  SignInButton: StandInSignIn,
  createLiveClassClient: () => liveClassClient(webRtc, devLink),
});
