import type { Bank } from '../bank/bank';
import type { TableName } from '../bank/tables';
import type { Change } from './change';
import { findChangedRow } from './decideChange';
import type { PatchOf } from './tableRules';

/** What a form submits: a row's id with the fields that changed. */
export type Edit = {
  [Table in TableName]: { table: Table; row: { id: string; deleted?: true } & PatchOf<Table> };
}[TableName];

/**
 * Stamps `edit` later than the row that the user saw, so that a slow device clock cannot make it
 * lose to that row. `nowMs` is the device's estimate of the server's clock.
 */
export function createChange(
  bank: Bank,
  { table, row }: Edit,
  changeId: string,
  nowMs: number,
): Change {
  const current = findChangedRow(bank, table, row.id);
  const stampMs = current ? Math.max(nowMs, Date.parse(current.updatedAt) + 1) : nowMs;
  return { changeId, table, row: { ...row, updatedAt: new Date(stampMs).toISOString() } };
}

/** Returns the fields of `values` that differ from `current`. An amount keeps its `scale`. */
export function pickChangedFields<Values extends object>(
  current: { [Field in keyof NoInfer<Values>]: unknown },
  values: Values,
): Partial<Values> {
  const fields = Object.keys(values) as (keyof Values & string)[];
  const isChanged = (field: keyof Values) => values[field] !== current[field];
  const isAmountPart = (field: string) => field === 'scale' || field.endsWith('Minor');
  const hasChangedAmount = fields.some((field) => isAmountPart(field) && isChanged(field));
  const picked = fields.filter(
    (field) => isChanged(field) || (hasChangedAmount && isAmountPart(field)),
  );
  return Object.fromEntries(picked.map((field) => [field, values[field]])) as Partial<Values>;
}
