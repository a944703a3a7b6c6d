import type { Bank } from '../bank/bank';
import { getFamily, getFamilyScale } from '../bank/queries';
import { type Amount, getAmountMills, getExactScale } from '../money/mills';
import { checkAmountRange } from '../money/parseAmount';
import { type Refusal, refuseWithReason, refuseInvalid } from './refusal';

/**
 * Narrows the patch of a new row. The first of `fields` is one that edits never send, so a patch
 * without it is an edit of a row that does not exist.
 */
export function requireFields<Patch extends object, Field extends keyof Patch & string>(
  patch: Patch,
  fields: readonly Field[],
): (Patch & Required<Pick<Patch, Field>>) | Refusal {
  const missing = fields.find((field) => patch[field] === undefined);
  if (missing === undefined) return patch as Patch & Required<Pick<Patch, Field>>;
  return missing === fields[0]
    ? refuseWithReason('NOT_FOUND', missing)
    : refuseInvalid(missing, `${missing} is required`);
}

/** Refuses a patch that gives any of `fields` a new value. */
export function checkUnchanged<Row, Field extends keyof Row & string>(
  current: Row,
  patch: Partial<Pick<NoInfer<Row>, NoInfer<Field>>>,
  fields: readonly Field[],
): Refusal | null {
  const changed = fields.find(
    (field) => patch[field] !== undefined && patch[field] !== current[field],
  );
  return changed ? refuseInvalid(changed, `${changed} cannot be changed`) : null;
}

/** Refuses a reference, held in `field`, to a row that is missing or deleted. */
export function checkReference(
  row: { deleted: boolean } | undefined,
  field: string,
): Refusal | null {
  if (!row) return refuseWithReason('NOT_FOUND', field);
  return row.deleted ? refuseWithReason('DELETED', field) : null;
}

/**
 * Returns the checked amount of `patch`, or that of `current` when the patch has none. A change
 * queued under an earlier currency keeps its own scale.
 */
export function resolveAmount(
  bank: Bank,
  patch: Partial<Amount>,
  current?: Amount,
): Amount | Refusal {
  if (patch.amountMinor === undefined) {
    const keepsAmount = current && (patch.scale ?? current.scale) === current.scale;
    if (!keepsAmount) return refuseInvalid('amountMinor', 'amountMinor is required');
    return { amountMinor: current.amountMinor, scale: current.scale };
  }
  const amount = { amountMinor: patch.amountMinor, scale: patch.scale ?? getFamilyScale(bank) };
  const range = checkAmountRange(getAmountMills(amount));
  if (!range.ok) return refuseInvalid('amountMinor', range.message);
  if (getExactScale(range.mills, 0) > getFamily(bank).finestScale) {
    return refuseInvalid('amountMinor', 'Too many decimals for this currency');
  }
  return amount;
}
