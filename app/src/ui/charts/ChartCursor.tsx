import type { Mills } from '@bank/domain/money/mills';
import type { ChartLayout } from '@bank/domain/simulator/chartLayout';
import { Circle, G, Line } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';

interface ChartCursorProps {
  layout: ChartLayout;
  index: number;
  mills: Mills;
}

export function ChartCursor({ layout, index, mills }: ChartCursorProps) {
  const { colors } = useAppTheme();
  const x = layout.xPositions[index];
  const y = layout.getY(mills);
  return (
    <G stroke={colors.onSurface}>
      <Line x1={x} x2={x} y1={y} y2={layout.plot.bottom} />
      <Circle cx={x} cy={y} r={5.5} fill={colors.surface} strokeWidth={2.5} />
    </G>
  );
}
