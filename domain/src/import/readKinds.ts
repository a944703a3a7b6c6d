import type { TransactionKind } from '../ledger/transaction';
import type { Mills } from '../money/mills';
import type { ImportOptions } from '../protocol/imports';
import { isAmountCell, isNegativeCell } from './amountCells';
import { type ColumnRole, getCell, indexDistinctCells, type Table } from './columnRoles';
import { findStatedKind, getKindFromNote, type StatedKind } from './kindLabels';
import { type Cell, getExcerpt, normaliseLabel } from './sheet';

/** How a file tells money in from money out. */
export interface KindConvention {
  kindsByCell: ReadonlyMap<Cell, StatedKind>;
  /** Amounts have no signs, so each row needs a known label in the kind column. */
  requiresKind: boolean;
  /** The labels that only `inKinds` or `outKinds` can resolve. */
  unknownKinds: string[];
  /** The money-out columns hold negative numbers. Otherwise a negative number there is a refund. */
  isMoneyOutNegative: boolean;
  /** In this app's own export the kind is exact, whatever the note says. */
  hasExactKinds: boolean;
}

function indexRequestedKinds({ inKinds = [], outKinds = [] }: ImportOptions) {
  const kindsByLabel = new Map<string, StatedKind>();
  for (const label of inKinds) kindsByLabel.set(normaliseLabel(label), 'LODGEMENT');
  for (const label of outKinds) kindsByLabel.set(normaliseLabel(label), 'WITHDRAWAL');
  return kindsByLabel;
}

function listNonZeroCells(table: Table, role: ColumnRole): Cell[] {
  const cells = [...indexDistinctCells(table, [role]).keys()];
  return cells.filter((cell) => /[1-9]/.test(String(cell)) && isAmountCell(cell));
}

/** `table` must hold only dated rows, so that totals and repeated headers have no effect. */
export function detectKindConvention(table: Table, options: ImportOptions): KindConvention {
  const hasRole = (role: ColumnRole) => table.roles.includes(role);
  const kindCells = [...indexDistinctCells(table, ['kind']).keys()];
  const requiresKind =
    kindCells.length > 0 &&
    hasRole('amount') &&
    !table.rows.some((row) => isNegativeCell(getCell(table, row, 'amount')));
  const hasExactKinds = hasRole('child') && hasRole('account') && hasRole('kind');

  const requestedKinds = indexRequestedKinds(options);
  const kindsByCell = new Map<Cell, StatedKind>();
  const unknownKinds = new Map<string, string>();
  // In a file that pays no interest, "Bonus" is a reward, which must not close any month.
  const isBonusInterest =
    hasExactKinds || kindCells.some((cell) => findStatedKind(cell) === 'INTEREST');
  for (const cell of kindCells) {
    const isReward = !isBonusInterest && normaliseLabel(cell) === 'bonus';
    const stated = isReward ? 'LODGEMENT' : findStatedKind(cell);
    const lacksDirection = !stated || (stated === 'TRANSFER' && !hasExactKinds);
    const isUnknown = requiresKind && lacksDirection;
    if (isUnknown) unknownKinds.set(normaliseLabel(cell), getExcerpt(cell));
    const kind = isUnknown ? requestedKinds.get(normaliseLabel(cell)) : stated;
    if (kind) kindsByCell.set(cell, kind);
  }

  const moneyOutCells = listNonZeroCells(table, 'moneyOut');
  return {
    kindsByCell,
    requiresKind,
    unknownKinds: [...unknownKinds.values()],
    isMoneyOutNegative: moneyOutCells.filter(isNegativeCell).length > moneyOutCells.length / 2,
    hasExactKinds,
  };
}

export interface StatedAmount {
  role: ColumnRole;
  mills: Mills;
}

/** Returns the effect of an amount on the balance. */
export function getSignedAmount(
  { role, mills }: StatedAmount,
  stated: StatedKind | undefined,
  convention: KindConvention,
): Mills {
  if (role === 'moneyOut') return convention.isMoneyOutNegative ? mills : -mills;
  const isUnsigned = role === 'amount' && convention.requiresKind;
  return isUnsigned && stated === 'WITHDRAWAL' ? -mills : mills;
}

/** `amount` is already signed. */
export function getEntryKind(
  amount: StatedAmount,
  stated: StatedKind | undefined,
  note: string,
  convention: KindConvention,
): TransactionKind {
  if (amount.mills < 0) return 'WITHDRAWAL';
  if (amount.role === 'interest') return 'INTEREST';
  if (stated === 'INTEREST' || stated === 'BONUS') return stated;
  return convention.hasExactKinds && stated ? 'LODGEMENT' : getKindFromNote(note);
}
