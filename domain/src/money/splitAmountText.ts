import { isCurrency } from './currencies';

const MINUS_SIGNS = /[\u2010-\u2015\u2212\uFF0D]/g;
// Arabic-Indic, Persian and full-width digits: the low four bits of each code are its value.
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
// The cent sign, "c" and "p" are excluded on purpose: "50c" must not be read as 50.00.
const CURRENCY_SIGN = /^([a-z]{0,3}[$£¥]|[¤֏؋৳฿៛\u20A0-\u20C1﷼￥￦円元원])$/;
const CURRENCY_WORD = /^(kr|zł|kč|ft|lei|лв|r|rs|rm|rp|fr|tl|(euro|dollar|pound)s?)$/;
const AMOUNT_PARTS = /^([^\d.,]*)([\d.,](?:[\d.,\s'’]*[\d.,])?)([^\d.,]*)$/;
// Other apps' exports put an apostrophe before a minus, so that no spreadsheet runs it.
const TEXT_GUARD = /^'/;
const CREDIT_SUFFIX = /([\d\s])cr$/;
const DEBIT_SUFFIX = /([\d\s])dr$/;
const PLAIN_AMOUNT = /^-?[\d.,]+$/;
const VALID_SIGNS = ['', '+', '-', '()'];

function normaliseCharacters(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\u200E\u200F\u061C]/g, '')
    .replace(NON_LATIN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/\u066C/g, ' ')
    .replace(MINUS_SIGNS, '-')
    .replace(/\b(kr|rs|fr)\./, '$1')
    .replace(/(\d)[.,]-/, '$1')
    .trim()
    .replace(TEXT_GUARD, '')
    .replace(CREDIT_SUFFIX, '$1')
    .replace(DEBIT_SUFFIX, '$1-');
}

function isCurrencyAffix(affix: string): boolean {
  const label = affix.replace(/[\s()+-]/g, '');
  return (
    label === '' ||
    CURRENCY_SIGN.test(label) ||
    CURRENCY_WORD.test(label) ||
    isCurrency(label.toUpperCase())
  );
}

/**
 * Separates the sign and the digits (with their separators) of an amount, and drops its currency
 * label. Returns null when `text` holds anything else.
 */
export function splitAmountText(text: string): { isNegative: boolean; digits: string } | null {
  if (text.length > 64) return null;
  // Most cells of a large file need no normalisation.
  if (PLAIN_AMOUNT.test(text)) {
    const isNegative = text.startsWith('-');
    return { isNegative, digits: isNegative ? text.slice(1) : text };
  }
  const match = AMOUNT_PARTS.exec(normaliseCharacters(text));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;

  const sign = (prefix + suffix).replace(/[^()+-]/g, '');
  if (!VALID_SIGNS.includes(sign) || !isCurrencyAffix(prefix) || !isCurrencyAffix(suffix))
    return null;
  return { isNegative: sign === '-' || sign === '()', digits: digits.replace(/[\s'’]/g, ' ') };
}
