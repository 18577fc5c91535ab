import { liveClassClient } from '../adapters/liveClass/client';
import { browserCapabilities } from '../adapters/web/capabilities';
import { payments } from '../adapters/web/payments';
import { startInBrowser } from '../adapters/web/start';
import { browserWebRtc } from '../adapters/web/webrtc';
import { devLink } from './devLink';
import { StandInPaymentSheet } from './StandInPaymentSheet';
import { StandInSignIn } from './StandInSignIn';

startInBrowser({
  ...browserCapabilities(),
  payments: { ...payments, Sheet: StandInPaymentSheet },
  SignInButton: StandInSignIn,
  createLiveClassClient: () => liveClassClient(browserWebRtc(), devLink),
});
