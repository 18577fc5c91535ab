import * as keychain from 'react-native-keychain';
import { secrets } from './secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(async () => true),
}));

test('a secret is stored for this device only, read back and removed under its own name', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce({ service: 'one', storage: 'KeystoreAESGCM_NoAuth' });
  keychain.getGenericPassword.mockResolvedValueOnce({
    service: 'one',
    username: 'session',
    password: 'token',
  });
  await secrets.set('one', 'token');
  expect(await secrets.get('one')).toBe('token');
  await secrets.remove('one');
  expect(keychain.setGenericPassword.mock.calls).toMatchObject([
    ['session', 'token', { service: 'one', accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }],
  ]);
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'one' });
});

test('`false` means that nothing is stored, or that storing failed', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  expect(await secrets.get('one')).toBeUndefined();
  await expect(secrets.set('one', 'token')).rejects.toThrow('did not store');
});

test('a keychain that cannot be read is not mistaken for being signed out', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(secrets.get('one')).rejects.toThrow('not allowed');
});
