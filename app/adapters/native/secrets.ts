import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../../src/capabilities';

export const secrets: Secrets = {
  async get(service) {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : undefined;
  },
  async set(service, value) {
    const options = {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
    if (!(await setGenericPassword('session', value, options)))
      throw new Error('The keychain did not store the secret');
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
