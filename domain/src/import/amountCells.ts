import type { DecimalMark } from '../money/formatMoney';
import { type Scale, toMills } from '../money/mills';
import {
  type AmountSyntax,
  GROUPED_OR_DECIMAL,
  type ParsedAmount,
  parseSignedAmount,
} from '../money/parseAmount';
import { splitAmountText } from '../money/splitAmountText';
import type { ImportProblem } from '../protocol/imports';
import { AMOUNT_ROLES, indexDistinctCells, type Table } from './columnRoles';
import type { Cell } from './sheet';

const SCIENTIFIC_NOTATION = /^[+-]?\d([.,]\d+)?e[+-]\d{1,2}$/i;
/** Accounting formats show zero as a dash, with or without a currency sign. */
const BLANK_AMOUNT = /^[$£€¥\s]*([-\u2010-\u2015\u2212][$£€¥\s]*)?$/;

/** Digits beyond this many decimals are binary floating-point error, as in 0.30000000000000004. */
const SIGNIFICANT_DECIMALS = 8;

export function isBlankAmount(cell: Cell): boolean {
  return typeof cell === 'string' && BLANK_AMOUNT.test(cell);
}

export function isAmountCell(cell: Cell): boolean {
  return (
    typeof cell === 'number' || SCIENTIFIC_NOTATION.test(cell) || splitAmountText(cell) !== null
  );
}

export function isNegativeCell(cell: Cell): boolean {
  if (typeof cell === 'number') return cell < 0;
  return splitAmountText(cell)?.isNegative ?? (SCIENTIFIC_NOTATION.test(cell) && cell[0] === '-');
}

function toAmountText(cell: Cell, decimalMark: DecimalMark): string {
  if (typeof cell === 'string' && !SCIENTIFIC_NOTATION.test(cell)) return cell;
  const value = Number(Number(String(cell).replace(',', '.')).toPrecision(15));
  return value.toFixed(SIGNIFICANT_DECIMALS).replace('.', decimalMark);
}

/** Parses a cell with the parser of the transaction form. */
export function parseAmountCell(cell: Cell, syntax: AmountSyntax): ParsedAmount {
  return parseSignedAmount(toAmountText(cell, syntax.decimalMark), syntax);
}

/** Like `parseAmountCell`, but rounds excess decimals half away from zero, as spreadsheets do. */
export function parseRoundedCell(cell: Cell, syntax: AmountSyntax): ParsedAmount {
  const exact = parseAmountCell(cell, syntax);
  if (exact.ok || exact.cause !== 'TOO_MANY_DECIMALS') return exact;
  const signed = splitAmountText(toAmountText(cell, syntax.decimalMark));
  const [, whole, fraction] = /^(.*)[.,](\d+)$/.exec(signed?.digits ?? '') ?? [];
  if (whole === undefined || fraction === undefined) return exact;

  const truncatedMinor = Number(whole.replace(/\D/g, '') + fraction.slice(0, syntax.scale));
  const minor = truncatedMinor + (fraction.charAt(syntax.scale) >= '5' ? 1 : 0);
  const mills = toMills(minor, syntax.scale);
  if (!Number.isSafeInteger(mills)) return exact;
  return { ok: true, mills: signed?.isNegative ? -mills : mills };
}

/** Returns the mark that `digits` can only be using for decimals. */
function findEvidentMark(digits: string): DecimalMark | undefined {
  const mark = digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
  const occursOnce = digits.includes(mark) && digits.indexOf(mark) === digits.lastIndexOf(mark);
  return occursOnce && !GROUPED_OR_DECIMAL.test(digits) ? mark : undefined;
}

/** Decides what "1,234" means from the file's other amounts, or else from `impliedMark`. */
export function detectDecimalMark(
  table: Table,
  impliedMark: DecimalMark | null,
  scale: Scale,
): { mark: DecimalMark | null; problem: ImportProblem | null } {
  const counts = { '.': 0, ',': 0 };
  let ambiguous: { digits: string; line: number } | undefined;
  for (const [cell, line] of indexDistinctCells(table, [...AMOUNT_ROLES, 'balance'])) {
    const digits = typeof cell === 'string' ? (splitAmountText(cell)?.digits ?? '') : '';
    const mark = findEvidentMark(digits);
    if (mark) counts[mark] += 1;
    else if (GROUPED_OR_DECIMAL.test(digits)) ambiguous ??= { digits, line };
  }

  if (!ambiguous) return { mark: null, problem: null };
  if (counts['.'] > counts[',']) return { mark: '.', problem: null };
  if (counts[','] > counts['.']) return { mark: ',', problem: null };
  // Without decimals the separator should group thousands, unless `impliedMark` contradicts that.
  const markIfGrouped = ambiguous.digits.includes(',') ? '.' : ',';
  const mark = scale === 0 ? markIfGrouped : impliedMark;
  if (mark && mark === (impliedMark ?? mark)) return { mark, problem: null };
  const message = `"${ambiguous.digits}" can be read in two ways. Which mark does this file use for decimals?`;
  return { mark: null, problem: { line: ambiguous.line, message, option: 'decimalMark' } };
}
