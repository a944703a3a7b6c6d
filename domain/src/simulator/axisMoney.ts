import type { MoneyFormat } from '../money/formatMoney';
import type { Mills } from '../money/mills';

// Hermes on iOS has no compact notation.
const ABBREVIATIONS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Returns a formatter of short axis labels, such as "€50", "€1.5k" and "€2.5M". */
export function createAxisMoneyFormatter({ currency, locale }: MoneyFormat) {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 1 };
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
  const numberFormatter = new Intl.NumberFormat(locale, digits);
  return (mills: Mills): string => {
    const units = mills / 1000;
    const abbreviation = ABBREVIATIONS.find(({ divisor }) => units >= divisor);
    if (!abbreviation) return formatter.format(units);
    const { divisor, suffix } = abbreviation;
    const number = numberFormatter.format(units / divisor);
    return formatter.format(units / divisor).replace(number, number + suffix);
  };
}
