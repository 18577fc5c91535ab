import { randomUUID } from 'node:crypto';
import { accounts } from '@online-classes/contract';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { deviceClock } from '../adapters/clock';
import { enterFullScreen } from '../adapters/native/fullScreen';
import { createApp } from '../src/app';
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

  let app;
  const phone = {
    user,
    server,
    capabilities,
    async launch() {
      app = createApp(capabilities);
      cleanUps.push(app.stop, () => expect(server.faults).toEqual([]));
      await render(<app.App />);
      await pass();
    },
    async kill() {
      await screen.unmount();
      app.stop();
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
