import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { render } from '@testing-library/react-native';
import { press } from '../../test/acting';
import { googleSignInButton } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(),
    signOut: jest.fn(async () => null),
  },
  GoogleSigninButton: ({ onPress }) =>
    jest
      .requireActual('react')
      .createElement('View', { accessible: true, role: 'button', 'aria-label': 'Google', onPress }),
  statusCodes: {
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  },
  isErrorWithCode: (error) => 'code' in error,
}));

async function outcomeOfPress() {
  const Button = googleSignInButton({ webClientId: 'web', iosClientId: 'ios' });
  const onOutcome = jest.fn();
  await render(<Button onOutcome={onOutcome} />);
  await press('Google');
  return onOutcome.mock.calls[0][0];
}

test('success gives the ID token, and leaves no Google account chosen for the next person', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt', user: {} } });
  expect(await outcomeOfPress()).toEqual({ type: 'token', idToken: 'jwt' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios' });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('closing the chooser, which resolves, is a cancel', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await outcomeOfPress()).toEqual({ type: 'cancelled' });
});

test.each([
  ['signIn', statusCodes.IN_PROGRESS, { type: 'cancelled' }],
  ['signIn', '7', { type: 'failed', reason: 'network' }],
  ['hasPlayServices', statusCodes.PLAY_SERVICES_NOT_AVAILABLE, { type: 'failed', reason: 'play_services' }],
])('%s rejecting with %s gives %j', async (method, code, outcome) => {
  GoogleSignin[method].mockRejectedValueOnce(Object.assign(new Error(), { code }));
  expect(await outcomeOfPress()).toEqual(outcome);
});
