import { createContext, useContext } from 'react';

/** Formatting in the device's locale and the family's currency. */
interface Format {
  locale: string;
  currency: string;
  currencySymbol: string;
  formatMoney: (mills: number) => string;
  formatDay: (day: string) => string;
  formatMonth: (month: string) => string;
}

const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (format === null) {
    throw new Error('useFormat requires a FormatProvider ancestor');
  }
  return format;
}
