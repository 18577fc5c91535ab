import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { noop } from 'es-toolkit';
import type { SignInButtonProps, SignInOutcome } from '../../src/capabilities';

async function signIn(): Promise<SignInOutcome> {
  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const { data } = await GoogleSignin.signIn();
    if (!data) return { type: 'cancelled' };
    // Phones are shared. Left signed in, Google would hand this account to the next person without asking.
    await GoogleSignin.signOut().catch(noop);
    return data.idToken ? { type: 'token', idToken: data.idToken } : { type: 'failed', reason: 'network' };
  } catch (error) {
    const code = isErrorWithCode(error) && error.code;
    if (code === statusCodes.IN_PROGRESS) return { type: 'cancelled' };
    return {
      type: 'failed',
      reason: code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE ? 'play_services' : 'network',
    };
  }
}

export function googleSignInButton(clientIds: { webClientId: string; iosClientId?: string }) {
  GoogleSignin.configure(clientIds);
  return function SignInButton({ onOutcome }: SignInButtonProps) {
    return (
      <GoogleSigninButton style={{ alignSelf: 'center' }} onPress={() => void signIn().then(onOutcome)} />
    );
  };
}
