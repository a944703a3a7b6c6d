import { getGenericPassword } from 'react-native-keychain';
import { keychainTokenStore } from '../../src/adapters/phone/keychainTokenStore';

// The library needs its native module at import.
jest.mock('react-native-keychain', () => ({
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR', AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  getGenericPassword: jest.fn(),
}));

test('a secret that cannot be decrypted reads as missing', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue({ code: 'E_INTERNAL_ERROR' });
  await expect(keychainTokenStore.read()).resolves.toBeNull();
});

test('an unavailable store fails the read', async () => {
  const error = { code: 'E_STORAGE_ACCESS_ERROR' };
  jest.mocked(getGenericPassword).mockRejectedValue(error);
  await expect(keychainTokenStore.read()).rejects.toBe(error);
});
