import { Config } from 'react-native-config';
import { phoneCapabilities } from '../adapters/native/capabilities';
import { startOnPhone } from '../adapters/native/start';
import { phoneWebRtc } from '../adapters/native/webrtc';
import { standInClassClient } from './standInClassClient';
import { StandInSignIn } from './StandInSignIn';

startOnPhone({
  ...phoneCapabilities(Config.DEV_SERVER_URL ?? 'http://localhost:3000'),
  SignInButton: StandInSignIn,
  createLiveClassClient: () => standInClassClient(phoneWebRtc),
});
