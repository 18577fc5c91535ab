import { browserCapabilities } from '../adapters/web/capabilities';
import { startInBrowser } from '../adapters/web/start';
import { browserWebRtc } from '../adapters/web/webrtc';
import { standInClassClient } from './standInClassClient';
import { StandInSignIn } from './StandInSignIn';

startInBrowser({
  ...browserCapabilities(),
  SignInButton: StandInSignIn,
  createLiveClassClient: () => standInClassClient(browserWebRtc()),
});
