import { type Bank, EMPTY_BANK, listAllRows, putRows } from '@bank/domain/bank/bank';
import { mapTables, mergeRows, type Rows } from '@bank/domain/bank/tables';
import { parseJson } from '../parseJson';
import type { KeyValueStorage } from '../ports';
import { storedRowsSchema } from './rowsSchemas';
import { COPY_PREFIX, getPieceKey, planSegments, type Segment, START_CURSOR } from './segments';
import { splitIntoBatches } from './splitIntoBatches';

/** The largest row is under 4 kB, which keeps a piece below Android's 2 MB for one value. */
const ROWS_PER_PIECE = 500;
const PIECES_PER_CALL = 10;
const MAX_SMALL_SEGMENTS = 32;

/** The server's rows at `cursor`, without the outbox. */
export interface Copy {
  bank: Bank;
  cursor: string;
}

/** The rows of one complete pull. */
export interface Delta {
  from: string;
  to: string;
  rows: Rows;
}

function countRows(rows: Rows): number {
  return Object.values(rows).reduce((sum, tableRows) => sum + tableRows.length, 0);
}

/** Returns the rows with index `start` up to `end`, counted through all tables. */
function sliceRows(rows: Rows, start: number, end: number): Rows {
  let nextOffset = 0;
  return mapTables((table) => {
    const offset = nextOffset;
    nextOffset += rows[table]?.length ?? 0;
    return rows[table]?.slice(Math.max(0, start - offset), Math.max(0, end - offset));
  });
}

function listKeys(segments: readonly Segment[]): string[] {
  return segments.flatMap((segment) => segment.keys);
}

/** Keeps the copy on disk as a log of segments, so that a pull writes only the rows it brought. */
export class CopyStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Returns the stored copy if it is newer than `current`, and `current` otherwise. */
  async readNewer(current: Copy | null, storedKeys: string[]): Promise<Copy | null> {
    const { chain, cursor } = planSegments(storedKeys);
    if (cursor <= (current?.cursor ?? START_CURSOR)) return current;

    const knownCount = chain.findIndex((segment) => segment.to === current?.cursor) + 1;
    const rows = await this.readSegments(chain.slice(knownCount));
    if (rows === null) return this.readNewer(current, await this.storage.getAllKeys());
    const base = current && knownCount > 0 ? current.bank : EMPTY_BANK;
    return { bank: putRows(base, rows), cursor };
  }

  /** Resolves once the stored copy is at least as new as `bank`, which `delta` produced. */
  async write(delta: Delta, bank: Bank): Promise<void> {
    const { cursor } = planSegments(await this.storage.getAllKeys());
    if (cursor >= delta.to) return;
    const hasGap = cursor < delta.from;
    await this.writeSegment(
      hasGap ? { ...delta, from: START_CURSOR, rows: listAllRows(bank) } : delta,
    );
  }

  /** Merges a long tail of one-piece segments. Larger segments are never rewritten. */
  async compact(): Promise<void> {
    const { chain, obsolete, cursor } = planSegments(await this.storage.getAllKeys());
    await this.storage.removeMany(listKeys(obsolete));

    const tail = chain.slice(chain.map((segment) => segment.pieceCount > 1).lastIndexOf(true) + 1);
    if (!tail[0] || tail.length <= MAX_SMALL_SEGMENTS) return;
    const rows = await this.readSegments(tail);
    if (rows !== null) await this.writeSegment({ from: tail[0].from, to: cursor, rows });
  }

  async clear(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter((key) => key.startsWith(COPY_PREFIX)));
  }

  /**
   * Returns null when a piece is missing (another tab compacted it) or invalid. Its segment is then
   * removed, and the next pull fetches those rows again.
   */
  private async readSegments(segments: readonly Segment[]): Promise<Rows | null> {
    const pieces: Rows[] = [];
    for (const keys of splitIntoBatches(listKeys(segments), PIECES_PER_CALL)) {
      const values = await this.storage.getMany(keys);
      for (const key of keys) {
        const piece = storedRowsSchema.safeParse(parseJson(values[key]));
        if (!piece.success) {
          await this.storage.removeMany(
            listKeys(segments.filter((segment) => segment.keys.includes(key))),
          );
          return null;
        }
        pieces.push(piece.data);
      }
    }
    return mergeRows(pieces);
  }

  private async writeSegment({ from, to, rows }: Delta): Promise<void> {
    const pieceCount = Math.max(1, Math.ceil(countRows(rows) / ROWS_PER_PIECE));
    const segment = { id: this.createId(), from, to, pieceCount };
    const indexes = Array.from({ length: pieceCount }, (_, index) => index);
    for (const batch of splitIntoBatches(indexes, PIECES_PER_CALL)) {
      const entries = batch.map((index) => {
        const piece = sliceRows(rows, index * ROWS_PER_PIECE, (index + 1) * ROWS_PER_PIECE);
        return [getPieceKey(segment, index), JSON.stringify(piece)];
      });
      await this.storage.setMany(Object.fromEntries(entries));
    }
  }
}
