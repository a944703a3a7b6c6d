import { getCurrencyScale } from './currencies';
import { getExactScale, type Mills, type Scale } from './mills';

export interface MoneyFormat {
  currency: string;
  locale: string;
}

export type DecimalMark = '.' | ',';

// Constructing an Intl formatter is far slower than calling one.
const formattersByKey = new Map<string, Intl.NumberFormat>();

function getFormatter({ currency, locale }: MoneyFormat, scale: Scale): Intl.NumberFormat {
  const key = `${locale} ${currency} ${scale}`;
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    // Intl's default digits differ from ISO 4217 for HUF, IDR, COP and others.
    const digits = { minimumFractionDigits: scale, maximumFractionDigits: scale };
    formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
    formattersByKey.set(key, formatter);
  }
  return formatter;
}

/**
 * Formats with the currency's decimals, or more where `mills` needs them. Balances have at most 15
 * significant digits, so the division survives the round trip through a double.
 */
export function formatMoney(mills: Mills, format: MoneyFormat): string {
  const scale = getExactScale(mills, getCurrencyScale(format.currency));
  const text = getFormatter(format, scale).format(Math.abs(mills) / 1000);
  return mills < 0 ? `−${text}` : text;
}

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(mills: Mills, format: MoneyFormat): string {
  return `${mills > 0 ? '+' : ''}${formatMoney(mills, format)}`;
}

/** Formats without symbol or grouping, for an input field or an exported file. */
export function formatDecimal(mills: Mills, minimumScale: Scale, decimalMark: DecimalMark): string {
  return (mills / 1000).toFixed(getExactScale(mills, minimumScale)).replace('.', decimalMark);
}

/** Hermes on iOS has no `formatToParts`, so the symbol is what remains of a formatted zero. */
export function getCurrencySymbol(format: MoneyFormat): string {
  const zero = new Intl.NumberFormat(format.locale).format(0);
  return getFormatter(format, 0).format(0).replace(zero, '').trim();
}

export function getDecimalMark(locale: string): DecimalMark {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}
