import type { Cell, SheetRow } from './sheet';

export const COLUMN_ROLES = [
  'date',
  'amount',
  'moneyIn',
  'moneyOut',
  'interest',
  'kind',
  'note',
  'balance',
  'child',
  'account',
  'ignore',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Each non-zero cell in a column with one of these roles is one entry. */
export const AMOUNT_ROLES: readonly ColumnRole[] = ['amount', 'moneyIn', 'moneyOut', 'interest'];

/** A sheet may have several such columns, as in "Allowance" and "Gifts". */
export const SUMMED_ROLES: readonly ColumnRole[] = ['moneyIn', 'moneyOut', 'interest'];

/** The roles that a user may give to several columns. */
export const REPEATABLE_ROLES: readonly ColumnRole[] = [...SUMMED_ROLES, 'note', 'ignore'];

/** A sheet's data rows, with the role of each column. */
export interface Table {
  header: SheetRow | null;
  rows: readonly SheetRow[];
  roles: readonly ColumnRole[];
}

/** Returns the cell in the first column with `role`, or '' when there is none. */
export function getCell({ roles }: Table, row: SheetRow, role: ColumnRole): Cell {
  const index = roles.indexOf(role);
  return index === -1 ? '' : (row.cells[index] ?? '');
}

/** Maps each distinct non-empty value in the columns with `selectedRoles` to its first line. */
export function indexDistinctCells(
  { rows, roles }: Table,
  selectedRoles: readonly ColumnRole[],
): Map<Cell, number> {
  const indexes = roles.flatMap((role, index) => (selectedRoles.includes(role) ? [index] : []));
  const linesByCell = new Map<Cell, number>();
  for (const { line, cells } of rows) {
    for (const index of indexes) {
      const cell = cells[index] ?? '';
      if (cell !== '' && !linesByCell.has(cell)) linesByCell.set(cell, line);
    }
  }
  return linesByCell;
}
