import type { Month } from '../calendar/month';

/**
 * - RUN calculates `month` alone, and leaves later runs as they are.
 * - CATCH_UP calculates every open month through `month`, and redoes runs that are out of date.
 * - RECALCULATE redoes the runs from `month` on, at their stored terms.
 */
export interface AccountsCommand {
  type: 'RUN' | 'CATCH_UP' | 'RECALCULATE';
  accountIds: readonly string[];
  month: Month;
}

/** Applies one change, in a closed month too, and redoes the runs that it affects. */
interface CorrectionCommand {
  type: 'CORRECT';
  change: unknown;
}

export type InterestCommand = AccountsCommand | CorrectionCommand;
