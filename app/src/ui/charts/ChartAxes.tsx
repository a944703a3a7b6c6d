import type { ChartLayout } from '@bank/domain/simulator/chartLayout';
import { Fragment, memo } from 'react';
import { Platform } from 'react-native';
import { G, Line, Text } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';

export const AXIS_LABEL_GAP = 6;

const TICK_LENGTH = 4;
// SVG text uses the system font on phones, but a serif font in browsers.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif',
});

// Most redraws, as when a slider moves, leave the axes as they are.
const AxisLine = memo(Line);
const AxisLabel = memo(Text);

interface ChartAxesProps {
  layout: ChartLayout;
  fontSize: number;
  formatMoneyLabel: (mills: number) => string;
}

/** Ticks are keyed by index, so that a change of scale updates their elements without remounting. */
export function ChartAxes({ layout, fontSize, formatMoneyLabel }: ChartAxesProps) {
  const { colors } = useAppTheme();
  const { left, right, bottom } = layout.plot;
  const textProps = { fontSize, fontFamily: FONT_FAMILY, fill: colors.onSurfaceVariant };
  return (
    <G>
      {layout.moneyTicks.map(({ mills, y }, index) => (
        <Fragment key={index}>
          <AxisLine x1={left} x2={right} y1={y} y2={y} stroke={colors.outlineVariant} />
          <AxisLabel {...textProps} x={left - AXIS_LABEL_GAP} y={y + fontSize / 3} textAnchor="end">
            {formatMoneyLabel(mills)}
          </AxisLabel>
        </Fragment>
      ))}
      {layout.dateTicks.map(({ label, x }, index) => (
        <Fragment key={index}>
          <AxisLine x1={x} x2={x} y1={bottom} y2={bottom + TICK_LENGTH} stroke={colors.outline} />
          <AxisLabel
            {...textProps}
            x={x}
            y={bottom + AXIS_LABEL_GAP + fontSize}
            textAnchor={right - x < fontSize ? 'end' : 'middle'}
          >
            {label}
          </AxisLabel>
        </Fragment>
      ))}
    </G>
  );
}
