import { formatDay, formatMonth } from '@bank/domain/calendar/formatDate';
import {
  formatMoney,
  formatSignedMoney,
  getCurrencySymbol,
  type MoneyFormat,
} from '@bank/domain/money/formatMoney';
import type { Mills } from '@bank/domain/money/mills';
import { createContext, useContext, useMemo, type ReactNode } from 'react';

function createFormat(moneyFormat: MoneyFormat) {
  return {
    ...moneyFormat,
    currencySymbol: getCurrencySymbol(moneyFormat),
    formatMoney: (mills: Mills) => formatMoney(mills, moneyFormat),
    formatSignedMoney: (mills: Mills) => formatSignedMoney(mills, moneyFormat),
    formatDay,
    formatMonth,
  };
}

export type Format = ReturnType<typeof createFormat>;

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({
  locale,
  currency,
  children,
}: MoneyFormat & { children: ReactNode }) {
  const format = useMemo(() => createFormat({ locale, currency }), [locale, currency]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Formatters for the device's locale and the family's currency. The result is a `MoneyFormat`. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (format === null) {
    throw new Error('useFormat requires a FormatProvider ancestor');
  }
  return format;
}
