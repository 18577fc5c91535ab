import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('only a real change of network is reported, and no outside server is probed', () => {
  const listener = jest.fn();
  createNetwork('https://classes.test').onChange(listener);
  const [[report]] = addEventListener.mock.calls;
  for (const type of ['wifi', 'wifi', 'none', 'cellular']) report({ type, isConnected: type !== 'none' });
  expect(listener).toHaveBeenCalledTimes(2);
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a socket carries the session in a header, and not in its address', () => {
  globalThis.WebSocket = jest.fn();
  const network = createNetwork('https://classes.test/');
  network.openSocket('wss://classes.test/api', { authorization: 'Bearer token' });
  expect(network.serverUrl).toBe('https://classes.test');
  expect(WebSocket).toHaveBeenCalledWith('wss://classes.test/api', null, {
    headers: { authorization: 'Bearer token' },
  });
});
