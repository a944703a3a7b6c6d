import type { Bank } from '../bank/bank';
import type { Day } from '../calendar/day';
import { getLastDay } from '../calendar/month';
import { getBalanceMills } from '../ledger/account';
import { getSignedMills, isManualKind, type Transaction } from '../ledger/transaction';
import { type Mills, toMills } from '../money/mills';
import { BACKUP_LIMITS } from './backupFormat';

function addMills(totals: Map<string, Mills>, key: string, mills: Mills): void {
  const total = (totals.get(key) ?? 0) + mills;
  if (total === 0) totals.delete(key);
  else totals.set(key, total);
}

/** Checks live transactions against accounts, runs and each other, and keeps only their sums. */
export class LedgerAudit {
  private readonly netByDayByAccount = new Map<string, Map<Day, Mills>>();
  private readonly unmatchedInterest = new Map<string, Mills>();
  private readonly unmatchedTransfers = new Map<string, Mills>();

  /** `bank` must hold the row's account. */
  addTransaction(row: Transaction, bank: Bank): void {
    const mills = getSignedMills(row);
    const netByDay = this.netByDayByAccount.get(row.accountId) ?? new Map<Day, Mills>();
    this.netByDayByAccount.set(row.accountId, netByDay);
    addMills(netByDay, row.date, mills);

    const needsRun = !isManualKind(row.kind) && row.importId === null;
    if (needsRun || row.interestRunId !== null) {
      const key = [row.interestRunId, row.accountId, row.date, row.kind].join('/');
      addMills(this.unmatchedInterest, key, mills);
    }
    if (row.counterpartId !== null) {
      // The two halves of a transfer have the same key, and cancel out.
      const account = bank.accounts.get(row.accountId);
      const ids = [row.id, row.counterpartId];
      if (account?.type === 'SAVINGS') ids.reverse();
      addMills(this.unmatchedTransfers, [account?.childId, row.date, ...ids].join('/'), mills);
    }
  }

  /** Returns the first inconsistency. Call it once, after the last transaction. */
  findFault(bank: Bank): string | null {
    for (const run of bank.interestRuns.listLive()) {
      const key = [run.id, run.accountId, getLastDay(run.month)].join('/');
      addMills(this.unmatchedInterest, `${key}/INTEREST`, -toMills(run.baseMinor, run.scale));
      addMills(this.unmatchedInterest, `${key}/BONUS`, -toMills(run.bonusMinor, run.scale));
    }
    if (this.unmatchedInterest.size > 0) return 'an interest entry does not match its month';
    if (this.unmatchedTransfers.size > 0) return 'the two halves of a transfer do not match';

    for (const { account } of bank.ledgers.values()) {
      const netByDay = this.netByDayByAccount.get(account.id) ?? new Map<Day, Mills>();
      let balance = 0;
      for (const day of [...netByDay.keys()].sort()) {
        balance += netByDay.get(day) ?? 0;
        if (balance < 0 || balance > BACKUP_LIMITS.balanceMills) return 'a balance is out of range';
      }
      if (balance !== getBalanceMills(account)) return 'a balance does not match its entries';
    }
    return null;
  }
}
