import type { Ledger } from './ledger';
import type { ManualKind } from './transaction';

const MAX_NOTE_COUNT = 5;
const MAX_SCANNED_ROW_COUNT = 500;

/** Lists the latest distinct notes that people typed on entries of one kind, newest first. */
export function listRecentNotes(
  { transactions }: Ledger,
  { kind, isTransfer }: { kind: ManualKind; isTransfer: boolean },
): string[] {
  const similarEntries = transactions
    .slice(-MAX_SCANNED_ROW_COUNT)
    .filter((row) => row.kind === kind && (row.counterpartId !== null) === isTransfer)
    .filter((row) => row.authorId !== null)
    .reverse();

  const notesByKey = new Map<string, string>();
  for (const entry of similarEntries) {
    const note = entry.note.trim();
    const key = note.toLowerCase();
    if (note !== '' && !notesByKey.has(key)) notesByKey.set(key, note);
  }
  return [...notesByKey.values()].slice(0, MAX_NOTE_COUNT);
}
