import { permissions as devicePermissions } from 'react-native-webrtc';
import type { Permissions } from '../../src/capabilities';

export const permissions: Permissions = {
  request: (name) => (devicePermissions.request({ name }) as Promise<unknown>).then(Boolean, () => false),
};
