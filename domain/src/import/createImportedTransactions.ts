import type { Bank } from '../bank/bank';
import { getFamilyScale, getLedger } from '../bank/queries';
import { groupBy } from '../groupBy';
import type { Transaction } from '../ledger/transaction';
import { toAmount } from '../money/mills';
import type { IdentifiedEntry } from './findDuplicates';
import type { ImportContext } from './routeEntries';

/** Links the two halves of each transfer. A half without its counterpart stays unlinked. */
function pairTransfers(bank: Bank, entries: readonly IdentifiedEntry[]): Map<string, string> {
  const getTransferKey = ({ accountId, date, mills, note }: IdentifiedEntry) => {
    const { childId, type } = getLedger(bank, accountId).account;
    return [childId, date, type === 'SAVINGS' ? mills : -mills, note].join('/');
  };
  const transfers = entries.filter((entry) => entry.isTransfer);
  const counterpartIds = new Map<string, string>();
  for (const halves of groupBy(transfers, getTransferKey).values()) {
    const lodgements = halves.filter((entry) => entry.kind === 'LODGEMENT');
    const withdrawals = halves.filter((entry) => entry.kind === 'WITHDRAWAL');
    withdrawals.forEach((withdrawal, index) => {
      const lodgement = lodgements[index];
      if (!lodgement) return;
      counterpartIds.set(withdrawal.id, lodgement.id).set(lodgement.id, withdrawal.id);
    });
  }
  return counterpartIds;
}

export function createImportedTransactions(
  bank: Bank,
  entries: readonly IdentifiedEntry[],
  importId: string,
  { actor, nowMs }: ImportContext,
): Transaction[] {
  const counterpartIds = pairTransfers(bank, entries);
  const familyScale = getFamilyScale(bank);
  const timestamp = new Date(nowMs).toISOString();
  return entries.map(({ id, accountId, kind, mills, date, note }, index) => {
    const { amountMinor, scale } = toAmount(Math.abs(mills), familyScale);
    return {
      id,
      // A day's transactions are ordered by `createdAt`, which thus keeps the order of the file.
      createdAt: new Date(nowMs - entries.length + index).toISOString(),
      updatedAt: timestamp,
      deleted: false,
      accountId,
      kind,
      amountMinor,
      scale,
      date,
      note,
      interestRunId: null,
      counterpartId: counterpartIds.get(id) ?? null,
      importId,
      authorId: actor.id,
    };
  });
}
