import * as z from 'zod';
import { parseJson } from '../parseJson';
import type { Clock, KeyValueStorage } from '../ports';

const OFFSET_KEY = 'clockOffsetMs';

/** Smaller differences are network latency, and not worth a write. */
const STORE_THRESHOLD_MS = 1000;

/** Estimates the server's time. The offset is stored, so it also holds after a restart offline. */
export class ServerClock {
  private offsetMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly deviceClock: Clock,
  ) {}

  now(): number {
    return this.deviceClock.now() + this.offsetMs;
  }

  setServerTime(serverTime: string): void {
    this.offsetMs = Date.parse(serverTime) - this.deviceClock.now();
  }

  async loadOffset(): Promise<void> {
    const values = await this.storage.getMany([OFFSET_KEY]);
    this.storedOffsetMs = z.number().safeParse(parseJson(values[OFFSET_KEY])).data ?? 0;
    this.offsetMs = this.storedOffsetMs;
  }

  async storeOffset(): Promise<void> {
    const { offsetMs } = this;
    if (Math.abs(offsetMs - this.storedOffsetMs) < STORE_THRESHOLD_MS) return;
    await this.storage.setMany({ [OFFSET_KEY]: JSON.stringify(offsetMs) });
    this.storedOffsetMs = offsetMs;
  }
}
