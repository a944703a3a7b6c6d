import type * as z from 'zod';
import { createRowFields, idSchema, markDeleted } from '../bank/fields';
import { getFamily, getFamilyScale, getFamilyToday, listChildLedgers } from '../bank/queries';
import { mapTables, type Rows } from '../bank/tables';
import { getMonth } from '../calendar/month';
import { checkUnchanged, requireFields, resolveAmount } from '../changes/fieldChecks';
import { isRefusal, type Refusal, refuseWithReason, refuseInvalid } from '../changes/refusal';
import type { RuleContext, TableRule } from '../changes/tableRule';
import type { Account, AccountType } from '../ledger/account';
import { LIMITS } from '../limits';
import { type Child, childSchema, type Teaching } from './child';
import { makeChildNameUnique } from './childName';

const patchSchema = childSchema
  .pick({
    name: true,
    colour: true,
    teachingRate: true,
    teachingFrom: true,
    teachingCapMinor: true,
    scale: true,
  })
  .extend({ everydayAccountId: idSchema, savingsAccountId: idSchema })
  .partial();

type Patch = z.infer<typeof patchSchema>;

const NO_TEACHING = { teachingRate: null, teachingFrom: null, teachingCapMinor: null };

function resolveTeaching(
  current: Teaching,
  patch: Patch,
  { bank, nowMs }: RuleContext,
): Teaching | Refusal {
  const { teachingRate, teachingFrom, teachingCapMinor } = { ...current, ...patch };
  if (teachingRate === null) {
    const lacksRate =
      patch.teachingRate === undefined && (patch.teachingFrom || patch.teachingCapMinor);
    if (lacksRate) return refuseInvalid('teachingRate', 'Set a teaching rate first');
    return { ...NO_TEACHING, scale: current.scale };
  }

  const cap = patch.teachingCapMinor
    ? resolveAmount(bank, { amountMinor: patch.teachingCapMinor, scale: patch.scale })
    : current;
  if (isRefusal(cap)) return { ...cap, field: 'teachingCapMinor' };
  return {
    teachingRate,
    teachingFrom: teachingFrom ?? getMonth(getFamilyToday(bank, nowMs)),
    teachingCapMinor,
    scale: cap.scale,
  };
}

function patchChild(current: Child, patch: Patch, context: RuleContext): Child | Refusal {
  const teaching = resolveTeaching(current, patch, context);
  if (isRefusal(teaching)) return teaching;
  const name = makeChildNameUnique(context.bank, patch.name ?? current.name, current.id);
  const colour = patch.colour ?? current.colour;
  return { ...current, ...teaching, name, colour, updatedAt: context.timestamp };
}

function createAccount(id: string, type: AccountType, child: Child): Account {
  const emptyState = { balanceMinor: 0, scale: child.scale, interestPaidThrough: null };
  return { ...createRowFields(id, child.createdAt), childId: child.id, type, ...emptyState };
}

export const childRule: TableRule<Child, Patch> = {
  patchSchema,

  create(id, patch, context) {
    const { bank, timestamp } = context;
    const fields = requireFields(patch, [
      'everydayAccountId',
      'savingsAccountId',
      'name',
      'colour',
    ]);
    if (isRefusal(fields)) return fields;
    const { everydayAccountId, savingsAccountId, name, colour } = fields;
    const isIdTaken = bank.accounts.get(everydayAccountId) ?? bank.accounts.get(savingsAccountId);
    if (isIdTaken || everydayAccountId === savingsAccountId) {
      return refuseInvalid(
        'savingsAccountId',
        'everydayAccountId and savingsAccountId must be two new ids',
      );
    }
    if (bank.children.listLive().length >= LIMITS.childCount)
      return refuseWithReason('TOO_MANY_CHILDREN');

    const defaults = { familyId: getFamily(bank).id, ...NO_TEACHING, scale: getFamilyScale(bank) };
    const child = patchChild(
      { ...createRowFields(id, timestamp), ...defaults, name, colour },
      patch,
      context,
    );
    if (isRefusal(child)) return child;
    const everyday = createAccount(everydayAccountId, 'EVERYDAY', child);
    const savings = createAccount(savingsAccountId, 'SAVINGS', child);
    return { children: [child], accounts: [everyday, savings] };
  },

  update(current, patch, context) {
    const [everyday, savings] = listChildLedgers(context.bank, current.id);
    const accountIds = {
      everydayAccountId: everyday.account.id,
      savingsAccountId: savings.account.id,
    };
    const child =
      checkUnchanged(accountIds, patch, ['everydayAccountId', 'savingsAccountId']) ??
      patchChild(current, patch, context);
    return isRefusal(child) ? child : { children: [child] };
  },

  remove(current, { bank, timestamp }) {
    const isOwned = (row: { childId: string | null }) => row.childId === current.id;
    const ledgers = listChildLedgers(bank, current.id);
    const owned: Rows = {
      children: [current],
      accounts: ledgers.map((ledger) => ledger.account),
      transactions: ledgers.flatMap((ledger) => ledger.transactions),
      interestRuns: ledgers.flatMap((ledger) => [...ledger.runs.values()]),
      schedules: bank.schedules.listLive().filter(isOwned),
      goals: bank.goals.listLive().filter(isOwned),
      jobs: bank.jobs.listLive().filter(isOwned),
      requests: bank.requests.listLive().filter(isOwned),
    };
    return mapTables((table) => owned[table]?.map((row) => markDeleted(row, timestamp)));
  },
};
