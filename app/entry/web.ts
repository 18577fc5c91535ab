import { liveClassClient } from '../adapters/liveClass/client';
import { janusLink } from '../adapters/liveClass/janusLink';
import { browserCapabilities } from '../adapters/web/capabilities';
import { GoogleSignInButton } from '../adapters/web/GoogleSignInButton';
import { startInBrowser } from '../adapters/web/start';
import { browserWebRtc } from '../adapters/web/webrtc';

startInBrowser({
  ...browserCapabilities(),
  SignInButton: GoogleSignInButton,
  createLiveClassClient: () => liveClassClient(browserWebRtc(), janusLink),
});
