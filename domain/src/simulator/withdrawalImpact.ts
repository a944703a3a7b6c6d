import type { Bank } from '../bank/bank';
import { getLedger } from '../bank/queries';
import { countDaysBetween, type Day } from '../calendar/day';
import { getMonth, type Month } from '../calendar/month';
import type { Goal } from '../goals/goal';
import { forfeitsBonus } from '../interest/bonus';
import { getLowestBalanceFrom } from '../ledger/balances';
import { isMonthClosed, type Ledger } from '../ledger/ledger';
import { type Mills, toMills } from '../money/mills';
import { getBaseline } from './baseline';
import { listGoalProgress } from './goalProgress';
import { addHypotheticalEntries } from './hypotheticalEntries';
import { forecastMonth } from './thisMonth';

export interface ProposedWithdrawal {
  accountId: string;
  /** Null while the form has no valid amount. */
  mills: Mills | null;
  date: Day;
  isTransfer?: boolean;
}

export interface GoalDelay {
  goal: Goal;
  /** Null if the goal would no longer be reached within the projection's horizon. */
  dayCount: number | null;
}

interface WithdrawalImpact {
  forfeitedBonusMills: Mills;
  /** The delayed goal of highest priority. */
  goalDelay: GoalDelay | null;
}

function getExpectedBonus(bank: Bank, ledger: Ledger, month: Month, today: Day): Mills {
  if (month === getMonth(today)) return forecastMonth(bank, ledger, today).bonusMills;
  const run = getBaseline(bank, ledger, today, 1).owedRuns.find((owed) => owed.month === month);
  return run ? toMills(run.bonusMinor, run.scale) : 0;
}

function findGoalDelay(bank: Bank, withdrawal: ProposedWithdrawal, today: Day): GoalDelay | null {
  const { accountId, mills, date } = withdrawal;
  const ledger = getLedger(bank, accountId);
  const { type, childId } = ledger.account;
  if (type !== 'SAVINGS' || mills === null || mills > getLowestBalanceFrom(ledger, date)) {
    return null;
  }
  const bankAfter = addHypotheticalEntries(bank, accountId, 'WITHDRAWAL', [{ date, mills }]);
  const progressAfter = listGoalProgress(bankAfter, childId, today);
  for (const [index, { goal, targetDay }] of listGoalProgress(bank, childId, today).entries()) {
    const delayedDay = progressAfter[index]?.targetDay ?? null;
    if (targetDay === null || delayedDay === targetDay) continue;
    return { goal, dayCount: delayedDay === null ? null : countDaysBetween(targetDay, delayedDay) };
  }
  return null;
}

/** Returns what a new withdrawal would cost beyond its amount. */
export function getWithdrawalImpact(
  bank: Bank,
  withdrawal: ProposedWithdrawal,
  today: Day,
): WithdrawalImpact {
  const ledger = getLedger(bank, withdrawal.accountId);
  const month = getMonth(withdrawal.date);
  if (withdrawal.date > today || isMonthClosed(ledger, month)) {
    return { forfeitedBonusMills: 0, goalDelay: null };
  }
  const counterpartId = withdrawal.isTransfer ? 'hypothetical' : null;
  const isForfeit = forfeitsBonus({ kind: 'WITHDRAWAL', counterpartId }, ledger.account.type);
  return {
    forfeitedBonusMills: isForfeit ? getExpectedBonus(bank, ledger, month, today) : 0,
    goalDelay: findGoalDelay(bank, withdrawal, today),
  };
}
