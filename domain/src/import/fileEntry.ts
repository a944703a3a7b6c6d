import type { Day } from '../calendar/day';
import { groupBy } from '../groupBy';
import type { TransactionKind } from '../ledger/transaction';
import type { Mills } from '../money/mills';

/** One movement of money in a file. A row with several amounts has an entry for each. */
export interface FileEntry {
  line: number;
  date: Day;
  kind: TransactionKind;
  isTransfer: boolean;
  /** Negative for a withdrawal. */
  mills: Mills;
  note: string;
  /** The balance that the file states after this entry. */
  balanceMills: Mills | null;
  childName: string;
  accountName: string;
}

export interface AccountEntry extends FileEntry {
  accountId: string;
}

/** Reverses the order of the rows, and keeps the order of the entries within each row. */
export function reverseRows<Entry extends FileEntry>(entries: readonly Entry[]): Entry[] {
  return [...groupBy(entries, (entry) => String(entry.line)).values()].reverse().flat();
}

/** Reverses a file that lists its newest row first. */
export function orientOldestFirst<Entry extends FileEntry>(entries: readonly Entry[]): Entry[] {
  const first = entries[0];
  const last = entries[entries.length - 1];
  return first && last && first.date > last.date ? reverseRows(entries) : [...entries];
}

/** `entries` must not be empty. */
export function getEarliestDay(entries: readonly FileEntry[]): Day {
  return entries.map(({ date }) => date).reduce((left, right) => (left < right ? left : right));
}
