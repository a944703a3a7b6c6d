import { compareStrings } from '@bank/domain/bank/order';
import { parseJson } from '../parseJson';
import type { KeyValueStorage } from '../ports';
import {
  type OutboxEntry,
  outboxEntrySchema,
  type RefusedChange,
  refusedChangeSchema,
} from './outboxEntry';

const QUEUED_PREFIX = 'outbox/';
const REFUSED_PREFIX = 'refused/';

/** Null stands for a value that failed validation. It stays on disk. */
type OutboxRecords = Map<string, OutboxEntry | RefusedChange | null>;

function compareEntries(left: OutboxEntry, right: OutboxEntry): number {
  return (
    left.sequence - right.sequence || compareStrings(left.change.changeId, right.change.changeId)
  );
}

/**
 * The queued and the refused changes. Each has its own key and is never rewritten, so tabs need no
 * lock, and a save writes one small value. Memory changes only after the storage has.
 */
export class Outbox {
  private records: OutboxRecords = new Map();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the records among `storedKeys`, for `replaceRecords`. Only unknown keys are read. */
  async readRecords(storedKeys: string[]): Promise<OutboxRecords> {
    const keys = storedKeys.filter(
      (key) => key.startsWith(QUEUED_PREFIX) || key.startsWith(REFUSED_PREFIX),
    );
    const values = await this.storage.getMany(keys.filter((key) => !this.records.has(key)));
    const records: OutboxRecords = new Map();
    for (const key of keys) {
      const known = this.records.get(key);
      const schema = key.startsWith(QUEUED_PREFIX) ? outboxEntrySchema : refusedChangeSchema;
      if (known !== undefined) records.set(key, known);
      else if (values[key] !== null)
        records.set(key, schema.safeParse(parseJson(values[key])).data ?? null);
    }
    return records;
  }

  replaceRecords(records: OutboxRecords): void {
    this.records = records;
  }

  /** Oldest first. */
  listQueued(): OutboxEntry[] {
    return this.listEntries().filter(
      ({ change }) => !this.records.has(REFUSED_PREFIX + change.changeId),
    );
  }

  /** A refusal is hidden by the same write that queues its retry. */
  listRefused(): RefusedChange[] {
    const entries = this.listEntries();
    const retriedIds = new Set(entries.map((entry) => entry.replacesChangeId));
    return entries
      .filter((entry): entry is RefusedChange => 'refusal' in entry)
      .filter(({ change }) => !retriedIds.has(change.changeId));
  }

  countUnreadable(): number {
    return [...this.records.values()].filter((record) => record === null).length;
  }

  async append(fields: Omit<OutboxEntry, 'sequence'>): Promise<OutboxEntry> {
    const entry = { ...fields, sequence: (this.listEntries().pop()?.sequence ?? 0) + 1 };
    await this.write(QUEUED_PREFIX, entry);
    return entry;
  }

  async markRefused(refused: RefusedChange): Promise<void> {
    const isSettledByAnotherTab = !this.records.has(QUEUED_PREFIX + refused.change.changeId);
    if (isSettledByAnotherTab) return;
    await this.write(REFUSED_PREFIX, refused);
    await this.removeQueued([refused]);
  }

  /** The refusals that `entries` hide go first, so that a kill in between cannot reveal them. */
  async removeQueued(entries: readonly OutboxEntry[]): Promise<void> {
    await this.remove(
      REFUSED_PREFIX,
      entries.flatMap((entry) => entry.replacesChangeId ?? []),
    );
    await this.remove(
      QUEUED_PREFIX,
      entries.map((entry) => entry.change.changeId),
    );
  }

  async removeRefused(refused: RefusedChange): Promise<void> {
    // A kill inside `markRefused` leaves the queued key behind.
    await this.removeQueued([refused]);
    await this.remove(REFUSED_PREFIX, [refused.change.changeId]);
  }

  private listEntries(): OutboxEntry[] {
    return [...this.records.values()].filter((record) => record !== null).sort(compareEntries);
  }

  private async write(prefix: string, entry: OutboxEntry): Promise<void> {
    const key = prefix + entry.change.changeId;
    await this.storage.setMany({ [key]: JSON.stringify(entry) });
    this.records.set(key, entry);
  }

  private async remove(prefix: string, changeIds: string[]): Promise<void> {
    const keys = changeIds.map((id) => prefix + id).filter((key) => this.records.has(key));
    await this.storage.removeMany(keys);
    for (const key of keys) this.records.delete(key);
  }
}
