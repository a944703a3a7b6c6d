import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { deviceNameSchema } from './auth';

/** Crockford's base 32, which omits the letters that look like digits. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 60 bits. A guess is compared with every unused code on the server, so 8 digits are too few. */
export const PAIRING_CODE_LENGTH = 12;

export const PAIRING_LIFETIME_MINUTES = 10;

/** Removes separators, converts to upper case, and reads O as 0 and I or L as 1. */
export function normalisePairingCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** `K7QM2XPD9RTA` gives "K7QM-2XPD-9RTA". */
export function formatPairingCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const PAIRING_PAGE_PATH = 'pair';

/** Browsers never send a URL's fragment, so `code` reaches no server or proxy log. */
export function createPairingLink(serverUrl: string, code: string): string {
  return `${serverUrl}/${PAIRING_PAGE_PATH}?source=link#${code}`;
}

export const pairingRequestSchema = z.object({ childId: idSchema });

export const pairingResponseSchema = z.object({ code: z.string(), issuedAt: timestampSchema });

export type Pairing = z.infer<typeof pairingResponseSchema>;

export const pairingTokenRequestSchema = z.object({
  code: z.string().max(64).overwrite(normalisePairingCode),
  deviceName: deviceNameSchema,
});
