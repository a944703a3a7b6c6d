import * as isoCurrencies from 'dinero.js/currencies';
import type { Scale } from './mills';

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'XAD'];

// dinero.js models MGA and MRU as base 5 with exponent 1; ISO 4217 gives both two decimals.
const scalesByCode = new Map<string, Scale>(
  Object.values(isoCurrencies)
    .filter(({ code }) => !FUND_CODES.includes(code))
    .map(({ code, exponent }) => [code, exponent === 0 || exponent === 3 ? exponent : 2]),
);

export const CURRENCY_CODES = [...scalesByCode.keys()];

export function isCurrency(code: string): boolean {
  return scalesByCode.has(code);
}

export function getCurrencyScale(code: string): Scale {
  const scale = scalesByCode.get(code);
  if (scale === undefined) throw new RangeError(`Unsupported currency code=${code}`);
  return scale;
}

/** Returns the English name, such as "US dollar". Hermes has no `Intl.DisplayNames`. */
export function getCurrencyName(currency: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'name' } as const;
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const oneUnit = new Intl.NumberFormat('en', { ...options, ...digits }).format(1);
  const name = oneUnit.replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
