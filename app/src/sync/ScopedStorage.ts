import type { KeyValueStorage } from '../ports';
import { splitIntoBatches } from './splitIntoBatches';

/** SQLite before 3.32 allows at most 999 parameters in a statement. */
const KEYS_PER_CALL = 500;

/** The keys under one prefix. After `close`, a late write cannot bring cleared data back. */
export class ScopedStorage implements KeyValueStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async getAllKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values: Record<string, string | null> = {};
    for (const batch of this.toPrefixedBatches(keys))
      Object.assign(values, await this.storage.getMany(batch));
    return Object.fromEntries(keys.map((key) => [key, values[this.prefix + key] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertOpen();
    const prefixed = Object.entries(entries).map(([key, value]) => [this.prefix + key, value]);
    await this.storage.setMany(Object.fromEntries(prefixed));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertOpen();
    for (const batch of this.toPrefixedBatches(keys)) await this.storage.removeMany(batch);
  }

  close(): void {
    this.isClosed = true;
  }

  private toPrefixedBatches(keys: string[]): string[][] {
    const prefixedKeys = keys.map((key) => this.prefix + key);
    return splitIntoBatches(prefixedKeys, KEYS_PER_CALL);
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('Write to a closed ScopedStorage');
  }
}
