import { LIMITS } from '../limits';
import type { DecimalMark } from './formatMoney';
import type { Mills, Scale } from './mills';
import { splitAmountText } from './splitAmountText';

export interface AmountSyntax {
  /** The most decimals allowed. */
  scale: Scale;
  /** Decides only whether the one separator in text such as "1,234" marks decimals. */
  decimalMark: DecimalMark;
}

type Cause =
  'EMPTY' | 'NOT_A_NUMBER' | 'AMBIGUOUS' | 'TOO_MANY_DECIMALS' | 'NOT_POSITIVE' | 'TOO_LARGE';

export type ParsedAmount =
  { ok: true; mills: Mills } | { ok: false; cause: Cause; message: string };

// Groups of three, or the Indian grouping 1,00,000, with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
/** One separator before three digits, which may group thousands or mark decimals. */
export const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PARTS = /^(.*)([.,])(\d*)$/;

function createFailure(cause: Cause, message: string): ParsedAmount {
  return { ok: false, cause, message };
}

function removeSeparators(digits: string): string {
  return digits.replace(/\D/g, '');
}

function splitDecimal(digits: string, decimalMark: DecimalMark) {
  const hasThreeDecimals = GROUPED_OR_DECIMAL.test(digits) && digits.includes(decimalMark);
  if (/^\d+$/.test(digits) || (GROUPED_INTEGER.test(digits) && !hasThreeDecimals)) {
    return { whole: removeSeparators(digits), fraction: '' };
  }
  const [, whole = '', mark = '', fraction = ''] = DECIMAL_PARTS.exec(digits) ?? [];
  const isValidWhole =
    /^\d*$/.test(whole) || (GROUPED_INTEGER.test(whole) && !whole.includes(mark));
  if (!isValidWhole || whole + fraction === '') return null;
  return { whole: removeSeparators(whole), fraction };
}

function countDecimals(fraction: string): number {
  // "1.000" may mean one thousand, so exactly three digits keep their trailing zeros.
  return fraction.length === 3 ? 3 : fraction.replace(/0+$/, '').length;
}

/** Parses a positive, zero or negative amount without floating-point arithmetic or rounding. */
export function parseSignedAmount(
  text: string,
  { scale, decimalMark }: AmountSyntax,
): ParsedAmount {
  if (text.trim() === '') return createFailure('EMPTY', 'Enter an amount');
  const signed = splitAmountText(text);
  const parts = signed && splitDecimal(signed.digits, decimalMark);
  if (!signed || !parts) {
    const example = scale === 0 ? '500' : `12${decimalMark}50`;
    return createFailure('NOT_A_NUMBER', `Enter a number, like ${example}`);
  }
  if (scale === 3 && parts.fraction === '' && GROUPED_OR_DECIMAL.test(signed.digits)) {
    const asDecimal = signed.digits.replace(/[.,]/, decimalMark);
    return createFailure(
      'AMBIGUOUS',
      `This could be ${parts.whole} or ${asDecimal}. Type one of those`,
    );
  }
  if (countDecimals(parts.fraction) > scale) {
    const advice = scale === 0 ? 'use a whole number' : `use at most ${scale}`;
    return createFailure('TOO_MANY_DECIMALS', `Too many decimals: ${advice}`);
  }
  const mills = Number(parts.whole + parts.fraction.padEnd(3, '0').slice(0, 3));
  if (!Number.isSafeInteger(mills)) return createFailure('TOO_LARGE', 'This number is too large');
  return { ok: true, mills: signed.isNegative && mills > 0 ? -mills : mills };
}

/** Checks `mills` against the limits of a typed amount. */
export function checkAmountRange(mills: Mills): ParsedAmount {
  if (mills <= 0) return createFailure('NOT_POSITIVE', 'The amount must be more than zero');
  if (mills > LIMITS.amountMills)
    return createFailure('TOO_LARGE', 'The amount can be at most 1,000,000');
  return { ok: true, mills };
}

/** Parses the amount of a transaction, schedule, goal, job or request. */
export function parseAmount(text: string, syntax: AmountSyntax): ParsedAmount {
  const parsed = parseSignedAmount(text, syntax);
  return parsed.ok ? checkAmountRange(parsed.mills) : parsed;
}
