import { compareStrings } from '../bank/order';
import type { Month } from '../calendar/month';
import { groupBy } from '../groupBy';
import { type Mills, sumMills, toMills } from '../money/mills';
import { getRunTotalMills } from './interestRun';
import type { RunChange } from './replayLedger';

interface RunTotals {
  newRunCount: number;
  /** New runs that earn the bonus. */
  bonusCount: number;
  /** Base interest of the new runs. */
  baseMills: Mills;
  /** Bonus of the new runs. */
  bonusMills: Mills;
  redoneRunCount: number;
  /** What the redone runs pay more, or less, than before. */
  adjustmentMills: Mills;
  /** The change in balance: base, bonus and adjustment. */
  totalMills: Mills;
}

export interface MonthRunTotals extends RunTotals {
  month: Month;
}

export function sumRunChanges(runChanges: readonly RunChange[]): RunTotals {
  const newRuns = runChanges.flatMap(({ before, after }) => (before ? [] : after));
  const adjustments = runChanges.flatMap(({ before, after }) =>
    before ? getRunTotalMills(after) - getRunTotalMills(before) : [],
  );
  const baseMills = sumMills(newRuns.map((run) => toMills(run.baseMinor, run.scale)));
  const bonusMills = sumMills(newRuns.map((run) => toMills(run.bonusMinor, run.scale)));
  const adjustmentMills = sumMills(adjustments);
  return {
    newRunCount: newRuns.length,
    bonusCount: newRuns.filter((run) => run.bonusApplied).length,
    baseMills,
    bonusMills,
    redoneRunCount: adjustments.length,
    adjustmentMills,
    totalMills: baseMills + bonusMills + adjustmentMills,
  };
}

/** Sums `runChanges` over all accounts for each month, oldest first. */
export function sumRunChangesByMonth(runChanges: readonly RunChange[]): MonthRunTotals[] {
  const changesByMonth = groupBy(runChanges, ({ after }) => after.month);
  return [...changesByMonth]
    .map(([month, changes]) => ({ month, ...sumRunChanges(changes) }))
    .sort((left, right) => compareStrings(left.month, right.month));
}
