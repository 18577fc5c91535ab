import { browserCapabilities } from '../adapters/web/capabilities';
import { GoogleSignInButton } from '../adapters/web/GoogleSignInButton';
import { startInBrowser } from '../adapters/web/start';

startInBrowser({ ...browserCapabilities(), SignInButton: GoogleSignInButton, createLiveClassClient: null });
