import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../../ports';

const service = 'app.childrensavings.session';

/** Android's codes for a secret whose Keystore key is lost. No retry can decrypt it. */
const UNRECOVERABLE_ERROR_CODES: unknown[] = [
  Keychain.ERROR_CODE.INTERNAL_ERROR,
  Keychain.ERROR_CODE.AUTH_INVALIDATED,
];

export const keychainTokenStore: TokenStore = {
  /** An unrecoverable secret reads as missing, which leads to Sign-in and keeps the outbox. */
  async read() {
    try {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (UNRECOVERABLE_ERROR_CODES.includes((error as { code?: unknown }).code)) return null;
      throw error;
    }
  },
  async write(secret) {
    // THIS_DEVICE_ONLY keeps the token out of backups.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await Keychain.setGenericPassword('session', secret, { service, accessible });
    if (!result) throw new Error(`setGenericPassword failed for service=${service}`);
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
