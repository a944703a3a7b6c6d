import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { KeyValueStorage } from '../../ports';

const STORE_NAME = 'entries';

interface Schema extends DBSchema {
  [STORE_NAME]: { key: string; value: string };
}

/**
 * Stores values in IndexedDB, and resolves a write once it is flushed to disk. AsyncStorage's browser
 * store uses the default durability, with which a power cut can lose a completed write.
 */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  function resetConnection(): void {
    connection = undefined;
  }

  async function startTransaction<Mode extends IDBTransactionMode>(mode: Mode) {
    connection ??= openDB<Schema>(databaseName, 1, {
      upgrade: (database) => database.createObjectStore(STORE_NAME),
      terminated: resetConnection,
    });
    try {
      return (await connection).transaction(STORE_NAME, mode, { durability: 'strict' });
    } catch (error) {
      resetConnection();
      throw error;
    }
  }

  return {
    async getAllKeys() {
      const { store, done } = await startTransaction('readonly');
      const [keys] = await Promise.all([store.getAllKeys(), done]);
      return keys;
    },

    async getMany(keys) {
      const { store, done } = await startTransaction('readonly');
      const [values] = await Promise.all([Promise.all(keys.map((key) => store.get(key))), done]);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },

    async setMany(entries) {
      const { store, done } = await startTransaction('readwrite');
      const writes = Object.entries(entries).map(([key, value]) => store.put(value, key));
      // An automatic commit would start only after the main thread has handled the results.
      store.transaction.commit();
      await Promise.all([...writes, done]);
    },

    async removeMany(keys) {
      const { store, done } = await startTransaction('readwrite');
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
  };
}
