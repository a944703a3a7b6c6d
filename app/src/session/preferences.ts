import type { KeyValueStorage } from '../ports';

const PREFERENCE_PREFIX = 'preference/';

/** A preference is a flag of this device, which is on while its key exists. */
export async function readPreferences(storage: KeyValueStorage): Promise<ReadonlySet<string>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFERENCE_PREFIX));
  return new Set(keys.map((key) => key.slice(PREFERENCE_PREFIX.length)));
}

export function writePreference(
  storage: KeyValueStorage,
  name: string,
  isOn: boolean,
): Promise<void> {
  const key = PREFERENCE_PREFIX + name;
  return isOn ? storage.setMany({ [key]: 'true' }) : storage.removeMany([key]);
}
