import type { Bank } from '../bank/bank';
import { compareStrings } from '../bank/order';
import { getLedger, listSchedules } from '../bank/queries';
import type { Day } from '../calendar/day';
import {
  addMonths,
  getLastCompletedMonth,
  getLastDay,
  getMonth,
  listMonths,
  type Month,
} from '../calendar/month';
import { groupBy } from '../groupBy';
import type { InterestRun } from '../interest/interestRun';
import { listRunChanges, planReplay, type RunChange } from '../interest/replayLedger';
import { sumRunChanges } from '../interest/sumRunChanges';
import { getCurrentTerms, type InterestTerms } from '../interest/terms';
import { type Account, getBalanceMills } from '../ledger/account';
import type { Ledger } from '../ledger/ledger';
import { EMPTY_MONTH_TOTALS, getMonthTotals } from '../ledger/monthTotals';
import { type Mills, toMills } from '../money/mills';
import { listPaydays, splitPayment } from '../schedules/paydays';
import { addHypotheticalEntries, type Payment } from './hypotheticalEntries';

export const MAX_HORIZON_MONTHS = 240;

export interface PlannedMonth {
  month: Month;
  /** Lodgements that are not posted yet, oldest first. */
  payments: Payment[];
  /** Whether the ledger already holds a lodgement in this month. */
  hasLodgement: boolean;
  hasForfeit: boolean;
  /** Null pays no interest. */
  terms: InterestTerms | null;
}

/** The input of a projection. */
export interface Plan {
  balanceMills: Mills;
  /** What catching up would post for the months that are already complete. */
  owedInterestMills: Mills;
  /** Consecutive, starting with the current month. */
  months: PlannedMonth[];
}

/** The plan of an account in which nothing changes. */
export interface Baseline extends Plan {
  today: Day;
  /** The runs that `owedInterestMills` comes from. */
  owedRuns: InterestRun[];
}

function listUnpaidPocketMoney(bank: Bank, account: Account, through: Day): Payment[] {
  return listSchedules(bank, account.childId)
    .flatMap((schedule) => {
      const mills = toMills(splitPayment(schedule)[account.type], schedule.scale);
      if (schedule.paused || mills === 0) return [];
      return listPaydays(schedule, schedule.paidThrough, through).map((date) => ({ date, mills }));
    })
    .sort((left, right) => compareStrings(left.date, right.date));
}

function previewCatchUp(bank: Bank, accountId: string, today: Day): RunChange[] {
  const plan = planReplay(getLedger(bank, accountId), 'CATCH_UP', getLastCompletedMonth(today));
  return listRunChanges(bank, plan, { timestamp: today, createId: () => 'hypothetical' });
}

/** Groups `items` by month. An item dated before `firstMonth` goes into `firstMonth`. */
export function groupByMonth<Item extends { date: Day }>(items: Item[], firstMonth: Month) {
  return groupBy(items, ({ date }) => (date < firstMonth ? firstMonth : getMonth(date)));
}

/** Plans `monthCount` months from the account's real balance, terms and paydays. */
export function getBaseline(bank: Bank, ledger: Ledger, today: Day, monthCount: number): Baseline {
  const { account } = ledger;
  const firstMonth = getMonth(today);
  const lastMonth = addMonths(firstMonth, monthCount - 1);
  const payments = listUnpaidPocketMoney(bank, account, getLastDay(lastMonth));
  const paymentsByMonth = groupByMonth(payments, firstMonth);

  // A device that has been offline lacks payments that earn interest in completed months.
  const overdue = payments.filter(({ date }) => getMonth(date) < firstMonth);
  const settledBank = addHypotheticalEntries(bank, account.id, 'LODGEMENT', overdue);
  const runChanges = previewCatchUp(settledBank, account.id, today);

  return {
    today,
    balanceMills: getBalanceMills(account),
    owedInterestMills: sumRunChanges(runChanges).totalMills,
    owedRuns: runChanges.map(({ after }) => after),
    months: listMonths(firstMonth, lastMonth).map((month) => {
      const totals = getMonthTotals(ledger).get(month) ?? EMPTY_MONTH_TOTALS;
      return {
        month,
        payments: paymentsByMonth.get(month) ?? [],
        hasLodgement: totals.LODGEMENT > 0,
        hasForfeit: totals.hasForfeit,
        terms: getCurrentTerms(bank, account, month),
      };
    }),
  };
}
