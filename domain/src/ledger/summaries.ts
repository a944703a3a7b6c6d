import { getMonth, listMonths, type Month } from '../calendar/month';
import { type BonusStatus, getBonusStatus } from '../interest/bonus';
import { getRunTotalMills, type InterestRun } from '../interest/interestRun';
import { type Mills, toMills } from '../money/mills';
import { getBalanceMills } from './account';
import { isMonthClosed, isMonthImported, type Ledger } from './ledger';
import { EMPTY_MONTH_TOTALS, getMonthTotals } from './monthTotals';

export interface MonthlySummary {
  month: Month;
  openingMills: Mills;
  lodgementsMills: Mills;
  withdrawalsMills: Mills;
  interestMills: Mills;
  bonusMills: Mills;
  closingMills: Mills;
  transactionCount: number;
  bonusStatus: BonusStatus;
  /** True for a month with a run, and for an imported month, which has none. */
  calculated: boolean;
  run: InterestRun | null;
  /** The run was calculated from figures that have since changed. */
  outOfDate: boolean;
}

function matchesRun(run: InterestRun, closingMills: Mills, bonusStatus: BonusStatus): boolean {
  const expectedClosing = toMills(run.closingBeforeMinor, run.scale) + getRunTotalMills(run);
  return closingMills === expectedClosing && run.bonusApplied === (bonusStatus === 'EARNED');
}

/** Summarises `from` through `to`, oldest first. It needs no transaction dated before `from`. */
export function summariseMonths(ledger: Ledger, from: Month, to: Month): MonthlySummary[] {
  const totalsByMonth = getMonthTotals(ledger);
  let balance = getBalanceMills(ledger.account);
  for (const [month, totals] of totalsByMonth) {
    if (month >= from) balance -= totals.netMills;
  }

  return listMonths(from, to).map((month) => {
    const totals = totalsByMonth.get(month) ?? EMPTY_MONTH_TOTALS;
    const run = ledger.runs.get(month) ?? null;
    const bonusStatus = getBonusStatus({
      hasLodgement: totals.LODGEMENT > 0,
      hasForfeit: totals.hasForfeit,
    });
    const openingMills = balance;
    balance += totals.netMills;
    return {
      month,
      openingMills,
      lodgementsMills: totals.LODGEMENT,
      withdrawalsMills: totals.WITHDRAWAL,
      interestMills: totals.INTEREST,
      bonusMills: totals.BONUS,
      closingMills: balance,
      transactionCount: totals.transactionCount,
      bonusStatus,
      calculated: isMonthClosed(ledger, month),
      run,
      outOfDate:
        run !== null && !isMonthImported(ledger, month) && !matchesRun(run, balance, bonusStatus),
    };
  });
}

/** Returns the earliest month with a transaction or a run, or null for an unused account. */
export function getFirstMonth({ transactions, runs }: Ledger): Month | null {
  let first = transactions[0] ? getMonth(transactions[0].date) : null;
  for (const month of runs.keys()) {
    if (first === null || month < first) first = month;
  }
  return first;
}

/** Summarises the account's first month through `to`, oldest first. */
export function summariseHistory(ledger: Ledger, to: Month): MonthlySummary[] {
  const from = getFirstMonth(ledger);
  return from === null ? [] : summariseMonths(ledger, from, to);
}
