import { deriveId } from '../bank/deriveId';
import type { Day } from '../calendar/day';
import { getSignedMills, type Transaction } from '../ledger/transaction';
import type { Mills } from '../money/mills';
import type { AccountEntry } from './fileEntry';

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

/** Increments a counter, and returns its previous value. */
function incrementCount(counts: Map<string, number>, key: string): number {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + 1);
  return count;
}

/** Lists the content keys that `row` can match: as the file had it, then as it is now. */
function listMatchingKeys(row: Transaction, keysByFingerprint: Map<string, string>): string[] {
  const importedKey = keysByFingerprint.get(getFingerprint(row.id));
  const keys = importedKey === undefined ? [] : [importedKey];
  if (row.deleted) return keys;
  const currentKey = getContentKey(row.date, getSignedMills(row), row.note);
  return currentKey === importedKey ? keys : [...keys, currentKey];
}

/** Counts, by content key, the entries that a row of `known` matches. */
function countMatches(
  known: readonly Transaction[],
  keyed: readonly { key: string; fingerprint: string }[],
  entryCounts: Map<string, number>,
): Map<string, number> {
  const matchCounts = new Map<string, number>();
  if (known.length === 0) return matchCounts;

  const keysByFingerprint = new Map(keyed.map(({ fingerprint, key }) => [fingerprint, key]));
  const hasUnmatchedEntry = (key: string) =>
    (matchCounts.get(key) ?? 0) < (entryCounts.get(key) ?? 0);
  // Edited rows have two keys and go last, so that they take no entry which another row needs.
  const keyLists = known
    .map((row) => listMatchingKeys(row, keysByFingerprint))
    .sort((left, right) => left.length - right.length);
  for (const keys of keyLists) {
    const key = keys.find(hasUnmatchedEntry);
    if (key !== undefined) incrementCount(matchCounts, key);
  }
  return matchCounts;
}

/**
 * Marks the entries of one account that the bank already has. Each of `known` matches at most one
 * entry, so identical rows of a file are all kept. `known` holds the account's live transactions,
 * and the deleted ones of imports that are not undone.
 */
export function findDuplicates(
  entries: readonly AccountEntry[],
  known: readonly Transaction[],
  importId: string,
): IdentifiedEntry[] {
  const entryCounts = new Map<string, number>();
  const keyed = entries.map((entry) => {
    const key = getContentKey(entry.date, entry.mills, entry.note);
    const occurrence = incrementCount(entryCounts, key);
    const derivedId = deriveId('import', entry.accountId, String(occurrence), key);
    return { entry, key, occurrence, fingerprint: getFingerprint(derivedId) };
  });

  const matchCounts = countMatches(known, keyed, entryCounts);
  const idSuffix = importId.slice(FINGERPRINT_LENGTH);
  return keyed.map(({ entry, key, occurrence, fingerprint }) => ({
    id: fingerprint + idSuffix,
    isDuplicate: occurrence < (matchCounts.get(key) ?? 0),
    ...entry,
  }));
}
