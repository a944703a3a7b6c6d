import { deriveId } from '../bank/deriveId';
import type { Day } from '../calendar/day';
import { getSignedMills, type Transaction } from '../ledger/transaction';
import type { Mills } from '../money/mills';
import type { AccountEntry } from './entry';

// An imported transaction's id is a fingerprint of the entry as the file had it, followed by the
// end of the import's id. The fingerprint recognises the entry after an edit or a deletion, and
// the ending makes the id new when an undone import is repeated.
const FINGERPRINT_LENGTH = 24;

export interface IdentifiedEntry extends AccountEntry {
  id: string;
  isDuplicate: boolean;
}

function getContentKey(date: Day, mills: Mills, note: string): string {
  return `${date}/${mills}/${note.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase()}`;
}

function getFingerprint(id: string): string {
  return id.slice(0, FINGERPRINT_LENGTH);
}

/** Adds `delta` to a counter, and returns its previous value. */
function addToCount(counts: Map<string, number>, key: string, delta: number): number {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + delta);
  return count;
}

/**
 * Marks the entries of one account that the bank already has. Each of `known` matches at most one
 * entry, so twins within a file are both kept. `known` holds the account's live transactions, and
 * the deleted ones of imports that are not undone.
 */
export function findDuplicates(
  entries: readonly AccountEntry[],
  known: readonly Transaction[],
  importId: string,
): IdentifiedEntry[] {
  const occurrences = new Map<string, number>();
  const keyed = entries.map((entry) => {
    const key = getContentKey(entry.date, entry.mills, entry.note);
    const occurrence = String(addToCount(occurrences, key, 1));
    const fingerprint = getFingerprint(deriveId('import', entry.accountId, occurrence, key));
    return { entry, key, fingerprint };
  });

  const fileFingerprints = new Set(keyed.map(({ fingerprint }) => fingerprint));
  const importedFingerprints = new Set<string>();
  const unmatchedCounts = new Map<string, number>();
  for (const row of known) {
    const fingerprint = getFingerprint(row.id);
    if (fileFingerprints.has(fingerprint)) {
      importedFingerprints.add(fingerprint);
    } else if (!row.deleted) {
      addToCount(unmatchedCounts, getContentKey(row.date, getSignedMills(row), row.note), 1);
    }
  }

  return keyed.map(({ entry, key, fingerprint }) => ({
    id: fingerprint + importId.slice(FINGERPRINT_LENGTH),
    isDuplicate: importedFingerprints.has(fingerprint) || addToCount(unmatchedCounts, key, -1) > 0,
    ...entry,
  }));
}
