import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { useAppTheme } from '../theme/theme';
import type { ChartSeries, LinePattern } from './ChartSeries';

export function useWhatIfSeries({
  curves,
}: WhatIf): Record<keyof WhatIf['curves'], ChartSeries<LinePattern>> {
  const { colors } = useAppTheme();
  return {
    withInterest: {
      name: 'With interest',
      colour: colors.primary,
      pattern: 'solid',
      values: curves.withInterest,
    },
    lateStart: {
      name: 'Starting a year later',
      colour: colors.moneyOut,
      pattern: 'dotted',
      values: curves.lateStart,
    },
    withoutInterest: {
      name: 'In a jar, no interest',
      colour: colors.onSurfaceVariant,
      pattern: 'dashed',
      values: curves.withoutInterest,
    },
  };
}
