import { noteSchema, truncateText } from '../bank/text';
import type { Day } from '../calendar/day';
import { formatDay } from '../calendar/formatDate';
import { unguardText } from '../export/textGuard';
import { isManualKind } from '../ledger/transaction';
import { LIMITS } from '../limits';
import type { Mills } from '../money/mills';
import { type AmountSyntax, checkAmountRange } from '../money/parseAmount';
import type { ImportFix, ImportProblem } from '../protocol/imports';
import { isBlankAmount, parseAmountCell, parseRoundedCell } from './amountCells';
import { AMOUNT_ROLES, getCell, type Table } from './columnRoles';
import type { FileEntry } from './fileEntry';
import { getEntryKind, getSignedAmount, type KindConvention, type StatedAmount } from './readKinds';
import { type Cell, getExcerpt, type SheetRow } from './sheet';

/** What was decided for the file as a whole. */
export interface RowContext {
  table: Table;
  daysByCell: ReadonlyMap<Cell, Day>;
  syntax: AmountSyntax;
  convention: KindConvention;
  fixes: readonly ImportFix[];
  today: Day;
}

export interface RowFigures {
  /** Signed and non-zero. */
  amounts: StatedAmount[];
  hasAmountCell: boolean;
  balanceMills: Mills | null;
}

export function isProblem(result: object): result is ImportProblem {
  return 'message' in result;
}

function readText(cell: Cell): string {
  return unguardText(String(cell))
    .normalize('NFC')
    .replace(/\u00a0/g, ' ')
    .trim();
}

export function readNote({ cells }: SheetRow, { table, fixes }: RowContext): string {
  const parts = cells.filter((cell, index) => table.roles[index] === 'note' && cell !== '');
  const note = [...new Set(parts.map(readText))].join(' – ');
  return fixes.includes('SHORTEN_NOTES') ? truncateText(note, LIMITS.noteLength) : note;
}

export function readFigures(row: SheetRow, context: RowContext): RowFigures | ImportProblem {
  const { table, syntax, convention, fixes } = context;
  const { line } = row;
  const parseCell = fixes.includes('ROUND_AMOUNTS') ? parseRoundedCell : parseAmountCell;
  const stated = convention.kindsByCell.get(getCell(table, row, 'kind'));
  const amounts: StatedAmount[] = [];
  let hasAmountCell = false;

  for (const [index, role] of table.roles.entries()) {
    const cell = row.cells[index] ?? '';
    if (!AMOUNT_ROLES.includes(role) || isBlankAmount(cell)) continue;
    const parsed = parseCell(cell, syntax);
    if (!parsed.ok) {
      const message = `The amount "${getExcerpt(cell)}" cannot be read. ${parsed.message}`;
      const isRoundable = parseRoundedCell(cell, syntax).ok;
      return { line, message, fix: isRoundable ? 'ROUND_AMOUNTS' : undefined };
    }
    hasAmountCell = true;
    const mills = getSignedAmount({ role, mills: parsed.mills }, stated, convention);
    if (mills !== 0) amounts.push({ role, mills });
  }

  const balanceCell = getCell(table, row, 'balance');
  if (isBlankAmount(balanceCell)) return { amounts, hasAmountCell, balanceMills: null };
  const balance = parseRoundedCell(balanceCell, syntax);
  if (balance.ok) return { amounts, hasAmountCell, balanceMills: balance.mills };
  return { line, message: `The balance "${getExcerpt(balanceCell)}" is not a number` };
}

function checkDate(line: number, date: Day, today: Day): ImportProblem | null {
  if (date > today) {
    return { line, message: `${formatDay(date)} is in the future`, fix: 'SKIP_FUTURE' };
  }
  if (date >= LIMITS.earliestDay) return null;
  return { line, message: `${formatDay(date)} is before ${formatDay(LIMITS.earliestDay)}` };
}

function checkNote(line: number, note: string): ImportProblem | null {
  if (noteSchema.safeParse(note).success) return null;
  if (truncateText(note.slice(0, 2 * LIMITS.noteLength), LIMITS.noteLength) === note) {
    return { line, message: 'The note has control characters that cannot be shown' };
  }
  const message = `The note is longer than ${LIMITS.noteLength} characters`;
  return { line, message, fix: 'SHORTEN_NOTES' };
}

function checkKind(row: SheetRow, figures: RowFigures, context: RowContext): ImportProblem | null {
  const { line } = row;
  const cell = getCell(context.table, row, 'kind');
  const stated = context.convention.kindsByCell.get(cell);
  if (context.convention.requiresKind && !stated) {
    if (cell === '') return { line, message: 'Nothing says whether this is money in or out' };
    return { line, message: `Is "${getExcerpt(cell)}" money in or out?`, option: 'outKinds' };
  }
  const amount = figures.amounts.find(({ role }) => role === 'amount');
  if (!amount || !stated || stated === 'TRANSFER') return null;
  const isNegative = amount.mills < 0;
  if (isNegative === (stated === 'WITHDRAWAL')) return null;
  return { line, message: `"${getExcerpt(cell)}" does not agree with the sign of the amount` };
}

function checkAmount({ line, kind, mills }: FileEntry): ImportProblem | null {
  const range = checkAmountRange(Math.abs(mills));
  // The limit on typed amounts does not bind interest.
  const isAllowed = range.ok || (!isManualKind(kind) && mills <= LIMITS.balanceMills);
  return isAllowed ? null : { line, message: range.message };
}

/** Returns one checked entry for each amount in `figures`. */
export function createEntries(
  row: SheetRow,
  date: Day,
  figures: RowFigures,
  context: RowContext,
): FileEntry[] | ImportProblem {
  const { table, convention } = context;
  const { line } = row;
  const note = readNote(row, context);
  const stated = convention.kindsByCell.get(getCell(table, row, 'kind'));
  // Beside an amount in the interest column, a note about interest describes only that amount.
  const kindNote = figures.amounts.some(({ role }) => role === 'interest') ? '' : note;
  const entries = figures.amounts.map((amount, index) => ({
    line,
    date,
    kind: getEntryKind(amount, stated, kindNote, convention),
    isTransfer: stated === 'TRANSFER',
    mills: amount.mills,
    note,
    balanceMills: index === figures.amounts.length - 1 ? figures.balanceMills : null,
    childName: readText(getCell(table, row, 'child')),
    accountName: String(getCell(table, row, 'account')),
  }));
  return (
    checkDate(line, date, context.today) ??
    checkKind(row, figures, context) ??
    checkNote(line, note) ??
    entries.map(checkAmount).find((problem) => problem !== null) ??
    entries
  );
}
