import type { Day } from '../calendar/day';
import { type Mills, sumMills } from '../money/mills';
import type { ImportProblem } from '../protocol/imports';
import { AMOUNT_ROLES, getCell } from './columnRoles';
import type { FileEntry } from './fileEntry';
import {
  createEntries,
  isProblem,
  readFigures,
  readNote,
  type RowContext,
  type RowFigures,
} from './readRow';
import { getExcerpt, normaliseLabel, type SheetRow } from './sheet';

const TOTAL_LABEL = /\b((sub)?totals?|summe|gesamt|totaal|saldo|average)\b/;
/** These also occur in notes, such as "Balance bike", so they mark a total only beside the sum. */
const SUMMARY_WORD = /\b(balance|sum|net)\b/;
const SUMMARY_LABEL =
  /^((closing|final|current|ending|end|new|account|net) )?(balance|sum|net)( (change|amount|now|today))?$/;
const DATED_TOTAL_LABEL = /^((grand |sub ?)?totals?|(closing|final|current|ending) balance)$/;
const OPENING_LABEL = /^((opening|starting|start|initial) )?balance$|\b(brought|carried) forward$/;

export interface ReadEntries {
  /** In file order. */
  entries: FileEntry[];
  skippedRows: SheetRow[];
  problems: ImportProblem[];
}

/** The sums that a total row may state. */
interface RunningSums {
  entryCount: number;
  allMills: Mills;
}

function hasLabel({ cells }: SheetRow, pattern: RegExp): boolean {
  const isLabel = (cell: string) => /^\D/.test(cell) && pattern.test(normaliseLabel(cell));
  return cells.some((cell) => typeof cell === 'string' && isLabel(cell));
}

function statesSum({ amounts }: RowFigures, sums: RunningSums): boolean {
  return sumMills(amounts.map(({ mills }) => mills)) === sums.allMills;
}

/** A row without a date is a heading, a line of units or a total, or else a mistake. */
function checkUndatedRow(
  row: SheetRow,
  sums: RunningSums,
  context: RowContext,
): ImportProblem | null {
  const { table } = context;
  const hasFigure = table.roles.some(
    (role, index) => AMOUNT_ROLES.includes(role) && /[1-9]/.test(String(row.cells[index] ?? '')),
  );
  if (!hasFigure) return null;

  const dateCell = getCell(table, row, 'date');
  const figures = readFigures(row, context);
  const isSum = sums.entryCount > 1 && !isProblem(figures) && statesSum(figures, sums);
  const isUnlabelled = dateCell === '' && readNote(row, context) === '';
  const mayBeOpening = hasLabel(row, OPENING_LABEL);
  if (isSum && (isUnlabelled || mayBeOpening || hasLabel(row, SUMMARY_WORD))) return null;
  if (!mayBeOpening && (hasLabel(row, TOTAL_LABEL) || hasLabel(row, SUMMARY_LABEL))) return null;

  const message =
    dateCell === '' ? 'The date is missing' : `The date "${getExcerpt(dateCell)}" cannot be read`;
  return { line: row.line, message };
}

/** Returns no entries for a row that is skipped. */
function readDatedRow(
  row: SheetRow,
  date: Day,
  sums: RunningSums,
  context: RowContext & { firstDay: Day | undefined },
): FileEntry[] | ImportProblem {
  if (date > context.today && context.fixes.includes('SKIP_FUTURE')) return [];
  const figures = readFigures(row, context);
  if (isProblem(figures)) return figures;

  if (figures.amounts.length > 0) {
    const isCarriedSum = statesSum(figures, sums) && hasLabel(row, OPENING_LABEL);
    const isTotal =
      !context.convention.hasExactKinds && (isCarriedSum || hasLabel(row, DATED_TOTAL_LABEL));
    return isTotal ? [] : createEntries(row, date, figures, context);
  }
  const { balanceMills } = figures;
  if (balanceMills && date === context.firstDay && hasLabel(row, OPENING_LABEL)) {
    const amounts = [{ role: 'moneyIn' as const, mills: balanceMills }];
    const convention = { ...context.convention, requiresKind: false };
    return createEntries(row, date, { ...figures, amounts }, { ...context, convention });
  }
  const isLabelOnly = hasLabel(row, DATED_TOTAL_LABEL) || hasLabel(row, OPENING_LABEL);
  if (figures.hasAmountCell || isLabelOnly || readNote(row, context) === '') return [];
  return { line: row.line, message: 'The amount is missing' };
}

function checkWidth({ line, cells }: SheetRow, { table }: RowContext): ImportProblem | null {
  if (cells.slice(table.roles.length).every((cell) => cell === '')) return null;
  const message =
    'This row has more cells than the table has columns. Put quotes around text or amounts that hold the separator';
  return { line, message };
}

/** Turns each data row into entries, a skipped row or a problem. */
export function readEntries(rowContext: RowContext): ReadEntries {
  const { table, daysByCell } = rowContext;
  const context = { ...rowContext, firstDay: [...daysByCell.values()].sort()[0] };
  const result: ReadEntries = { entries: [], skippedRows: [], problems: [] };
  const sums = { entryCount: 0, allMills: 0 };

  for (const row of table.rows) {
    const date = daysByCell.get(getCell(table, row, 'date'));
    const entries = date
      ? (checkWidth(row, context) ?? readDatedRow(row, date, sums, context))
      : (checkUndatedRow(row, sums, context) ?? []);
    if (isProblem(entries)) {
      result.problems.push(entries);
      continue;
    }
    if (entries.length === 0) result.skippedRows.push(row);
    for (const entry of entries) {
      result.entries.push(entry);
      sums.entryCount += 1;
      sums.allMills += entry.mills;
    }
  }
  return result;
}
