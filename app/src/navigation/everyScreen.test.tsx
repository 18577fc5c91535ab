import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { pass, press } from '../../test/acting';
import { aClassClient } from '../../test/classClient';
import { aPhone } from '../../test/phone';
import { App } from '../App';
import { startDevice } from '../startDevice';
import { SCREENS } from './screens';
import { SECTIONS } from './sections';

// The phone app opens no links, so this test gives it a scheme by which to reach each screen.
jest.mock('@react-navigation/native', () => {
  const navigation = jest.requireActual('@react-navigation/native');
  const NavigationContainer = ({ linking, ...props }) => (
    <navigation.NavigationContainer {...props} linking={{ ...linking, prefixes: ['tour://'] }} />
  );
  return { ...navigation, NavigationContainer };
});

/** These need something under way, and are mounted by tests of their own. */
const TESTED_ELSEWHERE = [SCREENS.Attempt.path];
const FAILURES = /^(No access|Could not load this|This screen could not be shown|Not saved on this device)$/;

/** The app's clock is fake and the server's answers are real, so both kinds of time have to pass. */
async function until(what, isDone) {
  for (let turn = 0; turn < 500; turn++) {
    await act(() => setTimeout(30));
    await pass(10);
    if (isDone()) return;
  }
  throw new Error(`Gave up waiting until ${what}`);
}

function PdfView({ onPage }) {
  const loaded = useEffectEvent(() => onPage(1, 3));
  useEffect(() => loaded(), []);
  return null;
}

let child, url, tour;
beforeAll(async () => {
  child = fork(require.resolve('../../../server/test/serveTour.ts'), { execArgv: ['--import', 'tsx'] });
  [{ url, tour }] = await once(child, 'message');
}, 240_000);
afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

test('the tour leaves no screen out', () => {
  const visited = Object.values(tour).flatMap(({ paths }) => paths);
  const missed = Object.values({ ...SECTIONS, ...SCREENS })
    .map(({ path }) => path)
    .filter(
      (path) => !visited.some((each) => RegExp(`^/${path.replace(/:\w+/g, '[\\da-f-]+')}$`).test(each)),
    );
  expect(missed).toEqual(TESTED_ELSEWHERE);
});

test.each(['student', 'parent', 'teacher', 'admin'])(
  'every screen of the %s mounts with the demo data',
  async (role) => {
    const { user, paths } = tour[role];
    const { capabilities, server } = aPhone(user, { payments: { platform: 'android' }, PdfView });
    const device = startDevice({
      ...capabilities,
      network: { ...server.network, serverUrl: url, fetch },
      createLiveClassClient: aClassClient,
    });
    try {
      await render(<App device={device} />);
      await press('Sign in');
      await until('Home shows', () => screen.queryByRole('tab', { name: 'Home' }));
      const [, follow] = Linking.addEventListener.mock.calls.at(-1);

      for (const path of paths) {
        await act(() => follow({ url: `tour://${path}` }));
        await until(`${path} loads`, () => screen.queryAllByLabelText('Loading').length === 0);
        expect({
          path,
          failure: screen.queryByText(FAILURES)?.children,
          atHome: !!screen.queryByText(/^Hi, /),
        }).toEqual({ path, atHome: path === '/' });
      }
    } finally {
      await screen.unmount();
      device.stop();
    }
  },
);
