import type { Bank } from '../bank/bank';
import { getFamilyToday, getLedger } from '../bank/queries';
import { mergeRows } from '../bank/tables';
import { getLastCompletedMonth, getMonth } from '../calendar/month';
import { stageChange } from '../changes/decideChange';
import {
  checkDraft,
  createDraft,
  type Draft,
  listEarliestChangedDays,
  stageRows,
} from '../changes/draft';
import { isRefusal, type Refusal, refuseWithReason } from '../changes/refusal';
import type { ChangeContext } from '../changes/tableRule';
import { isMonthClosed } from '../ledger/ledger';
import type { InterestCommand } from './interestCommand';
import { planReplay, replayLedger, type ReplayPlan, type RunChange } from './replayLedger';

export interface InterestContext extends ChangeContext {
  createId: () => string;
}

export interface InterestDecision extends Draft {
  /** By account, oldest month first. */
  runChanges: RunChange[];
}

function replayPlans(
  bank: Bank,
  draft: Draft,
  plans: ReplayPlan[],
  context: InterestContext,
): InterestDecision | Refusal {
  const posting = { timestamp: new Date(context.nowMs).toISOString(), createId: context.createId };
  const replays = plans.map((plan) => replayLedger(draft.bank, plan, posting));
  const checked = checkDraft(bank, stageRows(draft, mergeRows(replays.map(({ rows }) => rows))));
  if (isRefusal(checked)) return checked;
  return { ...checked, runChanges: replays.flatMap(({ runChanges }) => runChanges) };
}

function decideCorrection(bank: Bank, change: unknown, context: InterestContext) {
  const draft = stageChange(bank, change, context, { isCorrection: true });
  if (isRefusal(draft)) return draft;
  const plans = listEarliestChangedDays(bank, draft).map(({ ledger, day }) =>
    planReplay(ledger, 'RECALCULATE', getMonth(day)),
  );
  return replayPlans(bank, draft, plans, context);
}

/**
 * Returns the rows that `command` writes, or a refusal. The server posts the result; the app calls
 * it with the same arguments for a preview. Balances are checked once, after all months.
 */
export function decideInterestCommand(
  bank: Bank,
  command: InterestCommand,
  context: InterestContext,
): InterestDecision | Refusal {
  if (context.actor.role === 'CHILD') return refuseWithReason('FORBIDDEN');
  if (command.type === 'CORRECT') return decideCorrection(bank, command.change, context);

  const accountIds = [...new Set(command.accountIds)];
  if (!accountIds.every((id) => bank.ledgers.has(id)))
    return refuseWithReason('NOT_FOUND', 'accountIds');
  if (command.month > getLastCompletedMonth(getFamilyToday(bank, context.nowMs))) {
    return refuseWithReason('MONTH_NOT_COMPLETE', 'month');
  }
  const ledgers = accountIds.map((id) => getLedger(bank, id));
  if (command.type === 'RUN' && ledgers.some((ledger) => isMonthClosed(ledger, command.month))) {
    return refuseWithReason('ALREADY_CALCULATED');
  }
  const plans = ledgers.map((ledger) => planReplay(ledger, command.type, command.month));
  return replayPlans(bank, createDraft(bank), plans, context);
}
