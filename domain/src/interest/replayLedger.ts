import type { Bank } from '../bank/bank';
import { mergeRows, type Rows } from '../bank/tables';
import type { Month } from '../calendar/month';
import { isMonthImported, type Ledger } from '../ledger/ledger';
import { getFirstMonth, type MonthlySummary, summariseMonths } from '../ledger/summaries';
import type { AccountsCommand } from './interestCommand';
import { getRunTotalMills, type InterestRun } from './interestRun';
import { type MonthActivity, replayMonths } from './replayMonths';
import { createRun, createRunTransactions, deleteRuns, type PostingContext } from './runRows';
import { getCurrentTerms, getStoredTerms, type InterestTerms } from './terms';

export interface ReplayPlan {
  ledger: Ledger;
  fromMonth: Month;
  /** Open months up to this one get a new run at the current terms. Null adds no run. */
  calculateThrough: Month | null;
  /** Whether existing runs from `fromMonth` on are redone at their stored terms. */
  redoRuns: boolean;
}

/** `before` is null for a new run. A redone run that comes out the same has no RunChange. */
export interface RunChange {
  before: InterestRun | null;
  after: InterestRun;
}

export function planReplay(
  ledger: Ledger,
  type: AccountsCommand['type'],
  month: Month,
): ReplayPlan {
  switch (type) {
    case 'RUN':
      return { ledger, fromMonth: month, calculateThrough: month, redoRuns: false };
    case 'RECALCULATE':
      return { ledger, fromMonth: month, calculateThrough: null, redoRuns: true };
    case 'CATCH_UP': {
      const firstMonth = getFirstMonth(ledger);
      const calculateThrough = firstMonth === null ? null : month;
      return { ledger, fromMonth: firstMonth ?? month, calculateThrough, redoRuns: true };
    }
  }
}

const INPUT_FIELDS = ['openingMinor', 'closingBeforeMinor', 'bonusApplied', 'scale'] as const;

function hasSameInputs(before: InterestRun, after: InterestRun): boolean {
  return INPUT_FIELDS.every((field) => before[field] === after[field]);
}

function chooseTerms(
  bank: Bank,
  plan: ReplayPlan,
  { month, run }: MonthlySummary,
): InterestTerms | null {
  if (isMonthImported(plan.ledger, month)) return null;
  if (run) return plan.redoRuns ? getStoredTerms(run) : null;
  const isPlanned = plan.calculateThrough !== null && month <= plan.calculateThrough;
  return isPlanned ? getCurrentTerms(bank, plan.ledger.account, month) : null;
}

function toActivity(summary: MonthlySummary, terms: InterestTerms | null): MonthActivity {
  const replacedMills = summary.run && terms ? getRunTotalMills(summary.run) : 0;
  const netMills = summary.closingMills - summary.openingMills - replacedMills;
  return { month: summary.month, netMills, bonusStatus: summary.bonusStatus, terms };
}

export function listRunChanges(bank: Bank, plan: ReplayPlan, context: PostingContext): RunChange[] {
  const { ledger, fromMonth } = plan;
  const lastMonth = [plan.calculateThrough ?? fromMonth, ...ledger.runs.keys()].sort().pop();
  const summaries = summariseMonths(ledger, fromMonth, lastMonth ?? fromMonth);
  const activities = summaries.map((summary) =>
    toActivity(summary, chooseTerms(bank, plan, summary)),
  );

  return replayMonths(summaries[0]?.openingMills ?? 0, activities).flatMap((replayed) => {
    if (!replayed.terms) return [];
    const before = ledger.runs.get(replayed.month) ?? null;
    const after = createRun(ledger.account.id, replayed, replayed.terms, context);
    return before && hasSameInputs(before, after) ? [] : [{ before, after }];
  });
}

/** Replays one account's months, and returns the rows that post the result. */
export function replayLedger(
  bank: Bank,
  plan: ReplayPlan,
  context: PostingContext,
): { runChanges: RunChange[]; rows: Rows } {
  const runChanges = listRunChanges(bank, plan, context);
  const replacedRuns = runChanges.flatMap(({ before }) => before ?? []);
  const interestRuns = runChanges.map(({ after }) => after);
  const transactions = interestRuns.flatMap((run) => createRunTransactions(run, context));
  const tombstones = deleteRuns(plan.ledger, replacedRuns, context.timestamp);
  return { runChanges, rows: mergeRows([tombstones, { interestRuns, transactions }]) };
}
