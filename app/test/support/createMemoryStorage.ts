import type { KeyValueStorage, TokenStore } from '../../src/ports';

const TOKEN_KEY = 'token';

export type StorageOperation = 'list' | 'read' | 'write' | 'remove';

/** Called before each key is touched. Throwing fails the operation at that key. */
export type StorageInterceptor = (operation: StorageOperation, key: string) => void;

/** Returns the storage and the token store over `disk`, which outlives them. */
export function createMemoryStorage(disk: Map<string, string>, intercept: StorageInterceptor) {
  const storage: KeyValueStorage = {
    async getAllKeys() {
      intercept('list', '');
      return [...disk.keys()];
    },
    async getMany(keys) {
      for (const key of keys) intercept('read', key);
      return Object.fromEntries(keys.map((key) => [key, disk.get(key) ?? null]));
    },
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        intercept('write', key);
        disk.set(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        intercept('remove', key);
        disk.delete(key);
      }
    },
  };
  const tokenStore: TokenStore = {
    read: async () => (await storage.getMany([TOKEN_KEY]))[TOKEN_KEY] ?? null,
    write: (secret) => storage.setMany({ [TOKEN_KEY]: secret }),
    clear: () => storage.removeMany([TOKEN_KEY]),
  };
  return { storage, tokenStore };
}
