import type { Day } from '@bank/domain/calendar/day';
import type { Mills } from '@bank/domain/money/mills';

export type LinePattern = 'solid' | 'dashed' | 'dotted';

export interface ChartSeries<Pattern = LinePattern | 'filled' | 'hatched'> {
  name: string;
  colour: string;
  pattern: Pattern;
  /** One value for each of the chart's days. */
  values: readonly Mills[];
}

export interface ChartData {
  days: readonly Day[];
  series: readonly ChartSeries[];
}
