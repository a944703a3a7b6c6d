import type { ImportProblem } from '../protocol/imports';
import { isAmountCell, isBlankAmount, isNegativeCell } from './amountCells';
import {
  AMOUNT_ROLES,
  type ColumnRole,
  REPEATABLE_ROLES,
  SUMMED_ROLES,
  type Table,
} from './columnRoles';
import { isDateCell } from './dateCells';
import { findHeaderRole } from './headerNames';
import { findStatedKind } from './kindLabels';
import type { Cell, SheetRow } from './sheet';

/** How many rows are examined to find the header, and to classify a column by its content. */
export const SAMPLE_ROW_COUNT = 100;

const isAmountRole = (role?: ColumnRole) => role !== undefined && AMOUNT_ROLES.includes(role);
const isNumberCell = (cell: Cell) => isAmountCell(cell) && !isDateCell(cell);
const isTextCell = (cell: Cell) => !isAmountCell(cell) && !isDateCell(cell);

function isEntryRow({ cells }: SheetRow): boolean {
  return cells.some(isDateCell) && cells.some(isNumberCell);
}

function isHeaderRow({ cells }: SheetRow): boolean {
  const roles = cells.map(findHeaderRole);
  return roles.includes('date') && roles.some(isAmountRole);
}

/** Counts the first rows that look like a header or an entry. */
export function countTableRows(rows: readonly SheetRow[]): number {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  return sample.filter((row) => isEntryRow(row) || isHeaderRow(row)).length;
}

function splitAtHeader(rows: readonly SheetRow[]): Omit<Table, 'roles'> {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const headerIndex = sample.findIndex(isHeaderRow);
  const startIndex = headerIndex === -1 ? sample.findIndex(isEntryRow) : headerIndex + 1;
  if (startIndex === -1) return { header: rows[0] ?? null, rows: rows.slice(1) };

  // A row with a number is an entry, even with a bad date, so it must not pass for the header.
  let index = startIndex - 1;
  while (index > headerIndex && rows[index]?.cells.some(isNumberCell)) index--;
  const header = rows[index];
  const isTitle = !header || header.cells.filter((cell) => cell !== '').length < 2;
  return { header: isTitle ? null : header, rows: rows.slice(index + 1) };
}

/** Lists the first non-blank cells of a column. */
export function sampleColumn(rows: readonly SheetRow[], index: number): Cell[] {
  const sample: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[index] ?? '';
    if (!isBlankAmount(cell)) sample.push(cell);
    if (sample.length === SAMPLE_ROW_COUNT) break;
  }
  return sample;
}

function isMostly(sample: readonly Cell[], predicate: (cell: Cell) => boolean): boolean {
  return sample.filter(predicate).length > sample.length / 2;
}

/** A header is overruled by content that contradicts it, such as rates under "Interest". */
function getNamedRole(header: Cell, sample: readonly Cell[]): ColumnRole {
  const role = findHeaderRole(header) ?? 'ignore';
  const hasPercentSign = (cell: Cell) => String(cell).includes('%');
  if (role === 'interest' && [header, ...sample].some(hasPercentSign)) return 'ignore';
  if (role === 'note' && sample.length === 0) return 'ignore';
  if (role === 'kind' && isMostly(sample, isNumberCell)) return 'ignore';
  return role;
}

function countDirections(roles: readonly ColumnRole[]): number {
  const directions: ColumnRole[] = ['moneyIn', 'moneyOut'];
  return directions.filter((direction) => roles.includes(direction)).length;
}

function isKindColumn(sample: readonly Cell[]): boolean {
  const hasWithdrawal = sample.some((cell) => findStatedKind(cell) === 'WITHDRAWAL');
  return hasWithdrawal && isMostly(sample, isTextCell);
}

/** Assigns roles by header, and then the missing ones by content. */
function detectRoles(header: SheetRow | null, samples: readonly Cell[][]): ColumnRole[] {
  const roles = samples
    .map((sample, index) => getNamedRole(header?.cells[index] ?? '', sample))
    .map((role, index, named) =>
      SUMMED_ROLES.includes(role) || named.indexOf(role) === index ? role : 'ignore',
    );
  const listUnassigned = (matches: (sample: Cell[]) => boolean) =>
    samples.flatMap((sample, index) => (roles[index] === 'ignore' && matches(sample) ? index : []));
  const assignMissing = (role: ColumnRole, [index]: number[]) => {
    if (index !== undefined && !roles.includes(role)) roles[index] = role;
  };

  const dateIndexes = listUnassigned((sample) => isMostly(sample, isDateCell));
  assignMissing('date', dateIndexes);
  const numberIndexes = listUnassigned((sample) => isMostly(sample, isNumberCell));
  if (!roles.some(isAmountRole) && numberIndexes.length === 1) {
    assignMissing('amount', numberIndexes);
  }
  const amountIndex = roles.indexOf('amount');
  // Beside money in and money out, an amount column holds their difference.
  if (amountIndex !== -1 && countDirections(roles) === 2) roles[amountIndex] = 'ignore';
  const isUnsigned = roles.includes('amount') && !samples[amountIndex]?.some(isNegativeCell);
  if (isUnsigned) assignMissing('kind', listUnassigned(isKindColumn));
  const textIndexes = listUnassigned((sample) => isMostly(sample, isTextCell));
  assignMissing('note', textIndexes);
  return roles;
}

/** Finds the header and the data rows below it. `requestedRoles` replaces the detected roles. */
export function findTable(
  sheetRows: readonly SheetRow[],
  requestedRoles?: readonly ColumnRole[],
): Table {
  const { header, rows } = splitAtHeader(sheetRows);
  const columns = (header ?? rows[0])?.cells ?? [];
  if (requestedRoles) {
    return { header, rows, roles: columns.map((_, index) => requestedRoles[index] ?? 'ignore') };
  }
  const samples = columns.map((_, index) => sampleColumn(rows, index));
  return { header, rows, roles: detectRoles(header, samples) };
}

/** With only one direction recognised, any other numeric column may hold the opposite one. */
function mayMissAmounts({ rows, roles }: Table): boolean {
  if (countDirections(roles) !== 1 || roles.includes('balance')) return false;
  if (roles.includes('amount')) return true;
  return roles.some(
    (role, index) => role === 'ignore' && isMostly(sampleColumn(rows, index), isNumberCell),
  );
}

export function checkRoles(table: Table, areRolesDetected: boolean): ImportProblem | null {
  const { roles } = table;
  const createProblem = (message: string) => ({ line: null, message, option: 'columns' as const });
  if (!roles.includes('date')) return createProblem('No date column was found. Choose one');
  if (!roles.some(isAmountRole)) return createProblem('No amount column was found. Choose one');
  const repeated = roles.find(
    (role, index) => !REPEATABLE_ROLES.includes(role) && roles.indexOf(role) !== index,
  );
  if (repeated) return createProblem(`Only one column can hold the ${repeated}`);
  if (areRolesDetected && mayMissAmounts(table)) {
    return createProblem(
      'It is not clear which columns are money in and money out. Choose what each holds',
    );
  }
  return null;
}
