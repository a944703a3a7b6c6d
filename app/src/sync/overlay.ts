import type { Bank } from '@bank/domain/bank/bank';
import { decideChange } from '@bank/domain/changes/decideChange';
import type { Draft } from '@bank/domain/changes/draft';
import type { Refusal } from '@bank/domain/changes/refusal';
import type { OutboxEntry } from './outboxEntry';

/** The server's rows with the queued changes applied. */
export interface Overlay {
  bank: Bank;
  /** The ids of the rows that queued changes wrote. */
  waitingIds: ReadonlySet<string>;
}

/** Decides at the change's own time, so that every replay gives the same rows. */
export function decideEntry(
  bank: Bank,
  { change, actor }: Pick<OutboxEntry, 'change' | 'actor'>,
): Draft | Refusal {
  return decideChange(bank, change, { actor, nowMs: Date.parse(change.row.updatedAt) });
}

function listRowIds({ rows }: Draft): string[] {
  return Object.values(rows).flatMap((tableRows) => tableRows.map((row) => row.id));
}

export function extendOverlay({ waitingIds }: Overlay, draft: Draft): Overlay {
  return { bank: draft.bank, waitingIds: new Set([...waitingIds, ...listRowIds(draft)]) };
}

/** An entry that no longer passes the rules is left out, and stays queued for the server's verdict. */
export function replayOutbox(serverBank: Bank, entries: readonly OutboxEntry[]): Overlay {
  let bank = serverBank;
  const waitingIds = new Set<string>();
  for (const entry of entries) {
    const draft = decideEntry(bank, entry);
    if (!draft.ok) continue;
    bank = draft.bank;
    for (const id of listRowIds(draft)) waitingIds.add(id);
  }
  return { bank, waitingIds };
}
