import type { Bank } from '../bank/bank';
import { getLedger } from '../bank/queries';
import { settleSchedules } from '../schedules/settleSchedules';
import type { AccountsCommand } from './interestCommand';
import { listRunChanges, planReplay, type RunChange } from './replayLedger';

/**
 * Returns the runs that the server would post for `command`, after the pocket money that is due.
 * Unlike `decideInterestCommand` it creates no ids or transaction rows, which are most of the cost
 * of a long catch-up, and so it checks no balances.
 */
export function previewRunChanges(
  bank: Bank,
  command: AccountsCommand,
  nowMs: number,
): RunChange[] {
  const settledBank = settleSchedules(bank, nowMs).bank;
  const context = { timestamp: new Date(nowMs).toISOString(), createId: () => '' };
  return command.accountIds.flatMap((accountId) => {
    const plan = planReplay(getLedger(settledBank, accountId), command.type, command.month);
    return listRunChanges(settledBank, plan, context);
  });
}
