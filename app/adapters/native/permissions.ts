import { limitAsync } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { permissions as devicePermissions } from 'react-native-webrtc';
import type { Permissions } from '../../src/capabilities';

const ANDROID_12 = 31;

/** Android answers no to a request that is made while another prompt is open. */
const inTurn = limitAsync((prompt: () => Promise<unknown>) => prompt().then(Boolean, () => false), 1);

export const permissions: Permissions = {
  request: (name) => inTurn(() => devicePermissions.request({ name }) as Promise<unknown>),
};

/** True only if it had to be asked for, and was granted. */
export const askForBluetooth = () =>
  inTurn(async () => {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return false;
    const bluetooth = 'android.permission.BLUETOOTH_CONNECT';
    return (
      !(await PermissionsAndroid.check(bluetooth)) &&
      (await PermissionsAndroid.request(bluetooth)) === 'granted'
    );
  });
