import type { Bank } from '../bank/bank';
import { getChildLedger, listSchedules } from '../bank/queries';
import { addDays, type Day } from '../calendar/day';
import { addMonths, getLastDay, getMonth, type Month } from '../calendar/month';
import { getCurrentTerms, type InterestTerms } from '../interest/terms';
import { type Mills, toMills } from '../money/mills';
import { listPaydays, splitPayment } from '../schedules/paydays';
import type { Schedule } from '../schedules/schedule';
import {
  type Baseline,
  getBaseline,
  groupByMonth,
  MAX_HORIZON_MONTHS,
  type Plan,
  type PlannedMonth,
} from './baseline';
import type { Payment } from './hypotheticalEntries';

const WEEKS_PER_PAYMENT = { WEEK: 1, FORTNIGHT: 2, MONTH: 52 / 12 };
const EXAMPLE_WEEKLY_MINOR = 200;

/** The slider values of "What if?". Null keeps the child's real pocket money or rate. */
export interface Scenario {
  weeklyMills: Mills | null;
  purchaseMills: Mills;
  /** Percent a year. */
  baseRate: number | null;
  /** Whether a teaching rate's cap applies. */
  keepsCap: boolean;
  monthCount: number;
}

type ScenarioChanges = Omit<Scenario, 'monthCount'>;

export const DEFAULT_SCENARIO: Scenario = {
  weeklyMills: null,
  purchaseMills: 0,
  baseRate: null,
  keepsCap: true,
  monthCount: 60,
};

/** All that does not depend on a `Scenario`, so that a slider move repeats no calendar work. */
export interface ScenarioBaseline extends Baseline {
  currentTerms: InterestTerms;
  /** The cap of the teaching rate, which may start in a later month. */
  capMills: Mills | null;
  /** Savings' share of the pocket money as a weekly average, rounded to the minor unit. */
  averageWeeklyMills: Mills;
  monthEnds: Day[];
  weeklyPaydaysByMonth: ReadonlyMap<Month, { date: Day }[]>;
}

function getAverageWeeklyMills(schedules: readonly Schedule[], unitMills: Mills): Mills {
  const exactMills = schedules.reduce((sum, schedule) => {
    const savedMills = toMills(splitPayment(schedule).SAVINGS, schedule.scale);
    return sum + savedMills / WEEKS_PER_PAYMENT[schedule.every];
  }, 0);
  return Math.round(exactMills / unitMills) * unitMills;
}

/** Uses the real weekly paydays where there are any, so that the slider has no discontinuity. */
function listWeeklyPaydays(schedules: readonly Schedule[], today: Day): Day[] {
  const through = getLastDay(addMonths(getMonth(today), MAX_HORIZON_MONTHS - 1));
  const weekly = schedules.find((schedule) => schedule.every === 'WEEK');
  if (weekly) return listPaydays(weekly, weekly.paidThrough, through);
  return listPaydays({ every: 'WEEK', startDate: addDays(today, 1) }, null, through);
}

export function getScenarioBaseline(bank: Bank, childId: string, today: Day): ScenarioBaseline {
  const savings = getChildLedger(bank, childId, 'SAVINGS');
  const schedules = listSchedules(bank, childId).filter((schedule) => !schedule.paused);
  const currentTerms = getCurrentTerms(bank, savings.account, getMonth(today));
  const weeklyPaydays = listWeeklyPaydays(schedules, today).map((date) => ({ date }));
  const baseline = getBaseline(bank, savings, today, MAX_HORIZON_MONTHS);
  return {
    ...baseline,
    currentTerms,
    capMills: baseline.months[MAX_HORIZON_MONTHS - 1]?.terms?.capMills ?? null,
    averageWeeklyMills: getAverageWeeklyMills(schedules, toMills(1, currentTerms.roundingScale)),
    monthEnds: baseline.months.map(({ month }) => getLastDay(month)),
    weeklyPaydaysByMonth: groupByMonth(weeklyPaydays, getMonth(today)),
  };
}

/** Returns the child's real figures, or an example weekly saving if those would project zero. */
export function getInitialScenario(baseline: ScenarioBaseline): Scenario {
  if (baseline.balanceMills > 0 || baseline.averageWeeklyMills > 0) return DEFAULT_SCENARIO;
  const weeklyMills = toMills(EXAMPLE_WEEKLY_MINOR, baseline.currentTerms.roundingScale);
  return { ...DEFAULT_SCENARIO, weeklyMills };
}

function getScenarioTerms(
  { terms }: PlannedMonth,
  scenario: ScenarioChanges,
): InterestTerms | null {
  if (terms === null) return null;
  return {
    ...terms,
    baseRate: scenario.baseRate ?? terms.baseRate,
    capMills: scenario.keepsCap ? terms.capMills : null,
  };
}

function listScenarioPayments(
  baseline: ScenarioBaseline,
  { month, payments }: PlannedMonth,
  { weeklyMills }: ScenarioChanges,
): Payment[] {
  if (weeklyMills === null) return payments;
  if (weeklyMills === 0) return [];
  const paydays = baseline.weeklyPaydaysByMonth.get(month) ?? [];
  return paydays.map(({ date }) => ({ date, mills: weeklyMills }));
}

/**
 * Plans every month of `baseline`. The purchase is a withdrawal dated today, so it forfeits the
 * current month's bonus.
 */
export function planScenario(baseline: ScenarioBaseline, scenario: ScenarioChanges): Plan {
  const purchaseMills = Math.min(scenario.purchaseMills, baseline.balanceMills);
  return {
    balanceMills: baseline.balanceMills - purchaseMills,
    owedInterestMills: baseline.owedInterestMills,
    months: baseline.months.map((planned, index) => ({
      ...planned,
      payments: listScenarioPayments(baseline, planned, scenario),
      hasForfeit: planned.hasForfeit || (index === 0 && purchaseMills > 0),
      terms: getScenarioTerms(planned, scenario),
    })),
  };
}
