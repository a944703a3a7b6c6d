import { type Bank, getTable } from '../bank/bank';
import { findFamily } from '../bank/queries';
import type { RowOf, Rows, TableName } from '../bank/tables';
import { type Change, changeSchema } from './change';
import { checkDraft, createDraft, type Draft, stageRows } from './draft';
import {
  isRefusal,
  type Refusal,
  refuseWithReason,
  refuseInvalid,
  refuseSchemaError,
} from './refusal';
import type { ChangeContext, RuleContext } from './tableRule';
import { TABLE_RULES } from './tableRules';

const ENVELOPE_FIELDS = ['id', 'createdAt', 'updatedAt', 'deleted'];

/**
 * Returns the row that a change addresses. A bank has one family row, whatever id a change gives
 * it, so a second Setup and the changes queued behind it reach the first Setup's family.
 */
export function findChangedRow<Table extends TableName>(
  bank: Bank,
  table: Table,
  id: string,
): RowOf<Table> | undefined {
  const rowId = table === 'families' ? findFamily(bank)?.id : id;
  return rowId === undefined ? undefined : getTable(bank, table).get(rowId);
}

/** A client may echo a field that it cannot write, but not give it a value of its own. */
function checkReadOnlyFields(
  row: Change['row'],
  patch: object,
  stored: Record<string, unknown>,
): Refusal | null {
  const isWritable = (field: string) => ENVELOPE_FIELDS.includes(field) || field in patch;
  const field = Object.keys(row).find(
    (key) => !isWritable(key) && row[key] !== undefined && row[key] !== stored[key],
  );
  if (field === undefined) return null;
  const name = field.replace(/\W/g, '?').slice(0, 40);
  return refuseInvalid(name, `${name} is not a writable field`);
}

function applyRule<Table extends TableName>(
  table: Table,
  row: Change['row'],
  current: RowOf<Table> | undefined,
  context: RuleContext,
): Rows | Refusal {
  const rule = TABLE_RULES[table];
  if (current?.deleted) return row.deleted ? {} : refuseWithReason('DELETED');
  if (row.deleted) return current ? rule.remove(current, context) : refuseWithReason('NOT_FOUND');

  const definedEntries = Object.entries(row).filter(([, value]) => value !== undefined);
  const patch = rule.patchSchema.safeParse(Object.fromEntries(definedEntries));
  if (!patch.success) return refuseSchemaError(patch.error);
  if (context.isStale && !rule.resolvesConflicts) return refuseWithReason('SUPERSEDED');

  const rows = current
    ? rule.update(current, patch.data, context)
    : rule.create(row.id, patch.data, context);
  if (isRefusal(rows)) return rows;
  const stored = current ?? rows[table]?.find(({ id }) => id === row.id);
  return checkReadOnlyFields(row, patch.data, stored ?? {}) ?? rows;
}

/** Applies the table's rule to `input`, without the balance check of `checkDraft`. */
export function stageChange(
  bank: Bank,
  input: unknown,
  { actor, nowMs }: ChangeContext,
  { isCorrection }: { isCorrection: boolean },
): Draft | Refusal {
  const change = changeSchema.safeParse(input);
  if (!change.success) return refuseSchemaError(change.error);
  const { table, row } = change.data;
  if (actor.role === 'CHILD' && (table !== 'requests' || row.deleted))
    return refuseWithReason('FORBIDDEN');
  if (table !== 'families' && !findFamily(bank)) return refuseWithReason('NOT_FOUND');

  const current = findChangedRow(bank, table, row.id);
  const changeMs = Date.parse(row.updatedAt);
  const storedMs = current ? Date.parse(current.updatedAt) : 0;
  const timestamp = new Date(Math.max(storedMs, Math.min(changeMs, nowMs))).toISOString();
  const context = { bank, actor, nowMs, timestamp, isStale: changeMs < storedMs, isCorrection };

  const rows = applyRule(table, row, current, context);
  return isRefusal(rows) ? rows : stageRows(createDraft(bank), rows);
}

/**
 * The one rule for changes, used by forms, the outbox replay and the server. `input` is an
 * unvalidated `Change`. Returns the rows to write together, or a refusal.
 */
export function decideChange(bank: Bank, input: unknown, context: ChangeContext): Draft | Refusal {
  const draft = stageChange(bank, input, context, { isCorrection: false });
  return isRefusal(draft) ? draft : checkDraft(bank, draft);
}
