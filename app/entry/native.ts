import { Config } from 'react-native-config';
import { liveClassClient } from '../adapters/liveClass/client';
import { janusLink } from '../adapters/liveClass/janusLink';
import { phoneCapabilities } from '../adapters/native/capabilities';
import { googleSignInButton } from '../adapters/native/googleSignIn';
import { startOnPhone } from '../adapters/native/start';
import { phoneWebRtc } from '../adapters/native/webrtc';

const { SERVER_URL, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = Config;
if (!SERVER_URL || !GOOGLE_WEB_CLIENT_ID)
  throw new Error('Set SERVER_URL and GOOGLE_WEB_CLIENT_ID in app/.env, then build again.');

const webRtc = phoneWebRtc();

startOnPhone({
  ...phoneCapabilities(SERVER_URL),
  SignInButton: googleSignInButton({ webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID }),
  createLiveClassClient: () => liveClassClient(webRtc, janusLink),
});
