import type * as z from 'zod';
import { createRowFields, markDeleted } from '../bank/fields';
import { getChildLedger, listOpenGoals } from '../bank/queries';
import type { Rows } from '../bank/tables';
import {
  checkReference,
  checkUnchanged,
  requireFields,
  resolveAmount,
} from '../changes/fieldChecks';
import { isRefusal, type Refusal, refuseAtLimit, refuseInvalid } from '../changes/refusal';
import type { RuleContext, TableRule } from '../changes/tableRule';
import { postEntry } from '../ledger/postEntry';
import { LIMITS } from '../limits';
import { getPurchaseId, type Goal, goalSchema, MAX_GOAL_POSITION } from './goal';

const patchSchema = goalSchema
  .pick({
    childId: true,
    name: true,
    emoji: true,
    amountMinor: true,
    scale: true,
    position: true,
    boughtOn: true,
  })
  .partial();

/** Saves a goal that was open until now, with its withdrawal from Savings if `boughtOn` is set. */
function saveOpenGoal(goal: Goal, context: RuleContext): Rows | Refusal {
  if (goal.boughtOn === null) return { goals: [goal] };
  const purchase = postEntry(
    {
      id: getPurchaseId(goal),
      accountId: getChildLedger(context.bank, goal.childId, 'SAVINGS').account.id,
      kind: 'WITHDRAWAL',
      amountMinor: goal.amountMinor,
      scale: goal.scale,
      date: goal.boughtOn,
      note: `${goal.emoji} ${goal.name}`,
    },
    context,
  );
  return isRefusal(purchase) ? purchase : { ...purchase, goals: [goal] };
}

export const goalRule: TableRule<Goal, z.infer<typeof patchSchema>> = {
  patchSchema,

  create(id, patch, context) {
    const { bank, timestamp } = context;
    const fields = requireFields(patch, ['childId', 'name', 'emoji']);
    if (isRefusal(fields)) return fields;
    const amount =
      checkReference(bank.children.get(fields.childId), 'childId') ?? resolveAmount(bank, patch);
    if (isRefusal(amount)) return amount;
    const openGoals = listOpenGoals(bank, fields.childId);
    if (openGoals.length >= LIMITS.openGoalsPerChild) {
      return refuseAtLimit(`A child can have up to ${LIMITS.openGoalsPerChild} goals`);
    }
    const position = Math.min((openGoals.pop()?.position ?? 0) + 1, MAX_GOAL_POSITION);
    const defaults = { position, boughtOn: null };
    return saveOpenGoal(
      { ...createRowFields(id, timestamp), ...defaults, ...fields, ...amount },
      context,
    );
  },

  update(current, patch, context) {
    const amount =
      checkUnchanged(current, patch, ['childId']) ?? resolveAmount(context.bank, patch, current);
    if (isRefusal(amount)) return amount;
    const goal = { ...current, ...patch, ...amount, updatedAt: context.timestamp };
    if (current.boughtOn === null) return saveOpenGoal(goal, context);
    if (patch.boughtOn === null) return refuseInvalid('boughtOn', 'This goal is already bought');
    // A second parent's record of the same purchase withdraws nothing.
    return { goals: [{ ...goal, boughtOn: current.boughtOn }] };
  },

  remove: (current, { timestamp }) => ({ goals: [markDeleted(current, timestamp)] }),
};
