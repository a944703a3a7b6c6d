import type { KeyValueStorage } from '../ports';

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
    if (keys.length === 0) return {};
    const values = await this.storage.getMany(keys.map((key) => this.prefix + key));
    return Object.fromEntries(keys.map((key) => [key, values[this.prefix + key] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertOpen();
    const prefixed = Object.entries(entries).map(([key, value]) => [this.prefix + key, value]);
    await this.storage.setMany(Object.fromEntries(prefixed));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertOpen();
    if (keys.length > 0) await this.storage.removeMany(keys.map((key) => this.prefix + key));
  }

  close(): void {
    this.isClosed = true;
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('Write to a closed ScopedStorage');
  }
}
