import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { type DateOrder, parseDay } from '../calendar/parseDay';
import type { ImportProblem } from '../protocol/imports';
import { indexDistinctCells, type Table } from './columnRoles';
import { type Cell, getExcerpt } from './sheet';

/** A date that lost its format in a spreadsheet is its count of days from this one. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_DATE = /^([3-6]\d{4})([.,]\d+)?$/;
const TWO_DIGIT_PARTS = /^\d\d[./-]\d\d[./-]\d\d$/;
const LONG_SPAN_DAYS = 6 * 365;

export interface DateColumn {
  order: DateOrder | null;
  /** Holds only the cells that are dates. */
  daysByCell: ReadonlyMap<Cell, Day>;
  problem: ImportProblem | null;
}

/** Serial numbers do not count: outside a known date column they may be amounts. */
export function isDateCell(cell: Cell): boolean {
  const parsed = parseDay(String(cell), null);
  return parsed.ok || parsed.cause === 'AMBIGUOUS';
}

function parseCells(cells: readonly Cell[], order: DateOrder): Map<Cell, Day> {
  const daysByCell = new Map<Cell, Day>();
  for (const cell of cells) {
    const serial = SERIAL_DATE.exec(String(cell));
    const parsed = parseDay(String(cell), order);
    if (serial) daysByCell.set(cell, addDays(SERIAL_EPOCH, Number(serial[1])));
    else if (parsed.ok) daysByCell.set(cell, parsed.day);
  }
  return daysByCell;
}

function countSpannedDays(days: Iterable<Day>): number {
  const [first, ...later] = [...days].sort();
  return first ? countDaysBetween(first, later.pop() ?? first) : 0;
}

/** Finds dates such as 25-01-04 and 25-01-18, which lie closer together with the year first. */
function findYearFirstCell(daysByCell: ReadonlyMap<Cell, Day>): Cell | undefined {
  const cells = [...daysByCell.keys()];
  if (!cells.every((cell) => TWO_DIGIT_PARTS.test(String(cell)))) return undefined;
  const expandedCells = cells.map((cell) => `20${cell}`);
  const yearFirst = parseCells(expandedCells, 'DAY_FIRST');
  const spannedDays = countSpannedDays(daysByCell.values());
  const isCloser = countSpannedDays(yearFirst.values()) < spannedDays;
  const isLikely = yearFirst.size === cells.length && isCloser && spannedDays > LONG_SPAN_DAYS;
  return isLikely ? cells[0] : undefined;
}

/** One order applies to the whole column: `requestedOrder`, or the one that more dates fit. */
export function readDateColumn(table: Table, requestedOrder?: DateOrder): DateColumn {
  const linesByCell = indexDistinctCells(table, ['date']);
  const cells = [...linesByCell.keys()];
  const dayFirst = parseCells(cells, 'DAY_FIRST');
  const startsWithYear = cells.every((cell) => /^\d{4}/.test(String(cell)));
  const monthFirst = startsWithYear ? dayFirst : parseCells(cells, 'MONTH_FIRST');
  const differing = cells.find((cell) => dayFirst.get(cell) !== monthFirst.get(cell));
  if (differing === undefined) return { order: null, daysByCell: dayFirst, problem: null };

  const line = linesByCell.get(differing) ?? null;
  if (!requestedOrder && dayFirst.size === monthFirst.size) {
    const message = `Does the day or the month come first in "${getExcerpt(differing)}"?`;
    return { order: null, daysByCell: dayFirst, problem: { line, message, option: 'dateOrder' } };
  }
  const order = requestedOrder ?? (dayFirst.size > monthFirst.size ? 'DAY_FIRST' : 'MONTH_FIRST');
  const daysByCell = order === 'DAY_FIRST' ? dayFirst : monthFirst;
  const yearFirstCell = requestedOrder ? undefined : findYearFirstCell(daysByCell);
  if (yearFirstCell === undefined) return { order, daysByCell, problem: null };

  const message = `If "${yearFirstCell}" starts with the year, write the years with four digits. If not, choose what comes first`;
  return { order: null, daysByCell, problem: { line, message, option: 'dateOrder' } };
}
