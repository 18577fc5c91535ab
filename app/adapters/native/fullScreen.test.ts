import { Platform } from 'react-native';
import StatusBarManager from 'react-native/Libraries/Components/StatusBar/NativeStatusBarManagerAndroid';
import { enterFullScreen } from './fullScreen';

test('after full screen, Android’s status bar is back with icons that show on a light ground', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const call of ['setHidden', 'setStyle']) jest.spyOn(StatusBarManager, call).mockImplementation();
  const leave = enterFullScreen();
  await jest.advanceTimersByTimeAsync(1);
  expect(StatusBarManager.setHidden).toHaveBeenLastCalledWith(true);
  leave();
  await jest.advanceTimersByTimeAsync(1);
  expect(StatusBarManager.setHidden).toHaveBeenLastCalledWith(false);
  expect(StatusBarManager.setStyle).toHaveBeenLastCalledWith('dark-content');
});
