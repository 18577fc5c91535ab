import { randomUUID } from 'node:crypto';
import { accounts } from '@online-classes/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { deviceClock } from '../adapters/clock';
import { enterFullScreen } from '../adapters/native/fullScreen';
import { App } from '../src/App';
import { startDevice } from '../src/startDevice';
import { Button } from '../src/ui';
import { pass, press } from './acting';
import { scriptedFiles } from './files';
import { phoneAlerts } from './alerts';
import { scriptedServer } from './scriptedServer';
import { memoryStorage } from './storage';

const cleanUps = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

export const aUser = (role = 'student') => ({
  id: randomUUID(),
  role,
  name: 'Asha Rao',
  email: 'asha@gmail.com',
  phone: '9876543210',
  enrolmentCode: 'ACEF3467',
});

/** The whole app under React Native's renderer, on a device whose storage outlives the app. */
export function aPhone(user = aUser(), overrides = {}) {
  const server = scriptedServer();
  const capabilities = {
    network: server.network,
    clock: deviceClock,
    storage: memoryStorage(),
    secrets: memoryStorage().documents,
    NativeStack: createNativeStackNavigator(),
    permissions: { request: async () => true },
    alerts: phoneAlerts(),
    monitor: { configure: jest.fn(), report: jest.fn() },
    SignInButton: ({ onOutcome }) => (
      <Button
        label="Sign in"
        onPress={() => onOutcome({ type: 'token', idToken: `stand-in:${user.email}` })}
      />
    ),
    DateTimeInput: View,
    enterFullScreen,
    FeedView: ({ label, ...props }) => <View accessible aria-label={label} {...props} />,
    ...scriptedFiles(server),
    ...overrides,
  };

  let device;
  const phone = {
    user,
    server,
    capabilities,
    async launch() {
      device = startDevice(capabilities);
      cleanUps.push(device.stop, () => expect(server.faults).toEqual([]));
      await render(<App device={device} />);
      await pass();
    },
    async kill() {
      await screen.unmount();
      device.stop();
    },
    async signIn() {
      await phone.launch();
      await press('Sign in');
    },
  };
  server.on(accounts.signIn, () => ({ user: phone.user, token: `token-of-${phone.user.id}` }));
  server.on(accounts.me, () => phone.user);
  return phone;
}
