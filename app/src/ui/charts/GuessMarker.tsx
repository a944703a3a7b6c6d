import type { Mills } from '@bank/domain/money/mills';
import type { ChartLayout } from '@bank/domain/simulator/chartLayout';
import { mdiHelp } from '@mdi/js';
import { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';

/** A question mark at the right edge of the plot. */
export function GuessMarker({ layout, mills }: { layout: ChartLayout; mills: Mills }) {
  const { colors } = useAppTheme();
  return (
    <G transform={`translate(${layout.plot.right} ${layout.getY(mills)})`}>
      <Circle r={10} fill={colors.onSurface} />
      <Path d={mdiHelp} transform="scale(0.55) translate(-12 -12)" fill={colors.surface} />
    </G>
  );
}
