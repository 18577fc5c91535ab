import { delay } from 'es-toolkit';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { permissions as devicePermissions } from 'react-native-webrtc';
import { createHoldDevice } from './holdDevice';
import { permissions } from './permissions';

jest.mock('react-native-webrtc', () => ({ permissions: { request: jest.fn() } }));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

function onAndroid(version, answer) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
}

test.each([
  [30, 'granted', { prompts: 0, starts: 1 }],
  [31, 'denied', { prompts: 1, starts: 1 }],
  [31, 'granted', { prompts: 1, starts: 2 }],
])('at API level %i with Bluetooth %s, the sound is set up by %j', async (version, answer, expected) => {
  onAndroid(version, answer);
  createHoldDevice()();
  await jest.advanceTimersByTimeAsync(0);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(expected.prompts);
  expect(InCallManager.start).toHaveBeenCalledTimes(expected.starts);
});

test('the Bluetooth prompt waits for the microphone’s, and a yes after leaving starts nothing', async () => {
  onAndroid(31, 'granted');
  devicePermissions.request.mockReturnValueOnce(delay(1000));
  void permissions.request('microphone');
  const release = createHoldDevice()();
  await jest.advanceTimersByTimeAsync(999);
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  release();
  await jest.advanceTimersByTimeAsync(1);
  expect(InCallManager.start).toHaveBeenCalledTimes(1);
});

test('the background task lasts as long as the class', async () => {
  onAndroid(30);
  const [release, ended] = [createHoldDevice()(), jest.fn()];
  const [, provideTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  void provideTask()().then(ended);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(ended).not.toHaveBeenCalled();
  release();
  await jest.advanceTimersByTimeAsync(0);
  expect(ended).toHaveBeenCalled();
});
