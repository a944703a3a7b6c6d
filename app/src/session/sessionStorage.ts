import * as z from 'zod';
import { parseJson } from '../parseJson';
import type { Ports } from '../ports';
import { ScopedStorage } from '../sync/ScopedStorage';
import { COPY_PREFIX } from '../sync/segments';
import { createSessionRecord, type SessionRecord, sessionRecordSchema } from './sessionRecord';

/** Raise it with any change to the stored keys or values that an earlier version would misread. */
const FORMAT_VERSION = 1;

const VERSION_KEY = 'formatVersion';
const SESSION_KEY = 'session';

const secretSchema = z.object({ signInId: z.string(), accessToken: z.string() });

export class NewerFormatError extends Error {}

/** An invalid record reads as signed out, which needs a new sign-in and erases nothing. */
export async function readSessionRecord({ storage, server }: Ports): Promise<SessionRecord> {
  const values = await storage.getMany([VERSION_KEY, SESSION_KEY]);
  if (Number(values[VERSION_KEY]) > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored formatVersion=${values[VERSION_KEY]} exceeds ${FORMAT_VERSION}`,
    );
  }
  const record = sessionRecordSchema.safeParse(parseJson(values[SESSION_KEY]));
  return record.data ?? createSessionRecord(server.defaultUrl);
}

export function writeSessionRecord({ storage }: Ports, record: SessionRecord): Promise<void> {
  return storage.setMany({
    [VERSION_KEY]: String(FORMAT_VERSION),
    [SESSION_KEY]: JSON.stringify(record),
  });
}

/** The iOS Keychain outlives an uninstall, so a token counts only with the record of its sign-in. */
export async function readAccessToken(
  { tokenStore }: Ports,
  signInId: string,
): Promise<string | null> {
  const secret = secretSchema.safeParse(parseJson(await tokenStore.read())).data;
  return secret?.signInId === signInId ? secret.accessToken : null;
}

export function writeAccessToken(
  { tokenStore }: Ports,
  secret: z.infer<typeof secretSchema>,
): Promise<void> {
  return tokenStore.write(JSON.stringify(secret));
}

/** A user or child belongs to one family for life, so `actorId` also identifies the family. */
export function getUserPrefix(serverUrl: string, actorId: string): string {
  return `user/${encodeURIComponent(serverUrl)}/${actorId}/`;
}

/** Removes the token and, of the data of the user in `record`, either all or only the fetched copy. */
export async function clearUserData(
  { storage, tokenStore }: Ports,
  { serverUrl, identity }: SessionRecord,
  extent: 'all' | 'copy',
): Promise<void> {
  if (!identity) return;
  // Without its token, data that a kill left half removed is never opened.
  await tokenStore.clear();
  const prefix =
    getUserPrefix(serverUrl, identity.actor.id) + (extent === 'copy' ? COPY_PREFIX : '');
  const scopedStorage = new ScopedStorage(storage, prefix);
  await scopedStorage.removeMany(await scopedStorage.getAllKeys());
}
