import type { Entry } from '@bank/domain/ledger/entry';

/** What the Transaction form opens with. It does not follow later changes from other devices. */
export interface EntrySource {
  /** Without `mills`, the amount starts blank. */
  initial: Omit<Entry, 'mills'> & Partial<Entry>;
  /** The stored entry that the form edits, or null for a new one. */
  original: Entry | null;
  /** The refused change that saving replaces. */
  replacesChangeId?: string;
}
