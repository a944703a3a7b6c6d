import { getLedger } from '../bank/queries';
import { readOnlyRule } from '../changes/readOnlyRule';
import { refuseWithReason } from '../changes/refusal';
import type { TableRule } from '../changes/tableRule';
import { isMonthImported } from '../ledger/ledger';
import type { InterestRun } from './interestRun';
import { deleteRuns } from './runRows';

/** Deleting a run reopens its month. */
export const interestRunRule: TableRule<InterestRun, object> = {
  ...readOnlyRule,
  remove(current, { bank, timestamp }) {
    const ledger = getLedger(bank, current.accountId);
    if (isMonthImported(ledger, current.month)) return refuseWithReason('MONTH_CLOSED');
    return deleteRuns(ledger, [current], timestamp);
  },
};
