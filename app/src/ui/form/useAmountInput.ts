import { formatDecimal, getDecimalMark } from '@bank/domain/money/formatMoney';
import type { Mills, Scale } from '@bank/domain/money/mills';
import { parseAmount } from '@bank/domain/money/parseAmount';
import { useMemo } from 'react';
import { useFormat } from '../FormatContext';

/** Converts between mills and the text of an `AmountField` that accepts `scale` decimals. */
export function useAmountInput(scale: Scale) {
  const { locale } = useFormat();
  return useMemo(() => {
    const syntax = { scale, decimalMark: getDecimalMark(locale) };
    return {
      format: (mills: Mills) => formatDecimal(mills, scale, syntax.decimalMark),
      /** Returns null for invalid text. */
      parse(text: string): Mills | null {
        const parsed = parseAmount(text, syntax);
        return parsed.ok ? parsed.mills : null;
      },
      /** A field validator. */
      validate({ value }: { value: string }): string | undefined {
        const parsed = parseAmount(value, syntax);
        return parsed.ok ? undefined : parsed.message;
      },
    };
  }, [locale, scale]);
}
