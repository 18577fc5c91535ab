import { browserCapabilities } from '../adapters/web/capabilities';
import { payments } from '../adapters/web/payments';
import { startInBrowser } from '../adapters/web/start';
import { browserWebRtc } from '../adapters/web/webrtc';
import { standInClassClient } from './standInClassClient';
import { StandInPaymentSheet } from './StandInPaymentSheet';
import { StandInSignIn } from './StandInSignIn';

startInBrowser({
  ...browserCapabilities(),
  payments: { ...payments, Sheet: StandInPaymentSheet },
  SignInButton: StandInSignIn,
  createLiveClassClient: () => standInClassClient(browserWebRtc()),
});
