import type { Mills } from '@bank/domain/money/mills';
import { createAxisMoneyFormatter } from '@bank/domain/simulator/axisMoney';
import {
  type ChartLayout,
  createChartLayout,
  listMoneyTicks,
} from '@bank/domain/simulator/chartLayout';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { findNearestIndex } from '../findNearestIndex';
import { type Format, useFormat } from '../FormatContext';
import { getAdjustableProps } from '../getAdjustableProps';
import { useFontScale } from '../useFontScale';
import { useIsWide } from '../useIsWide';
import { useScrubGesture } from '../useScrubGesture';
import { AXIS_LABEL_GAP, ChartAxes } from './ChartAxes';
import type { ChartData } from './ChartSeries';

const NARROW_HEIGHT = 200;
const WIDE_HEIGHT = 320;
const AXIS_FONT_SIZE = 12;
const MAX_AXIS_FONT_SCALE = 1.4;
const CHARACTER_WIDTH_EM = 0.62;
const DATE_LABEL_WIDTH_EM = 4.2;
const MARKER_CLEARANCE = 10;

interface MoneyChartProps extends ChartData {
  /** The accessible name. */
  label: string;
  maxMills: Mills;
  /** Limits the segments of each path. Only for series without spikes. */
  maxSegmentCount?: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Makes a touch report the amount at its height instead of selecting a day. */
  onTouchAmount?: (mills: number) => void;
  /** Draws the series as SVG elements. */
  children: (layout: ChartLayout) => ReactNode;
}

function describePoint({ days, series }: ChartData, index: number, format: Format): string {
  const values = series.map(
    (item) => `${item.name} ${format.formatMoney(item.values[index] ?? 0)}`,
  );
  return `${format.formatDay(days[index] ?? '')}: ${values.join(', ')}`;
}

/** Axes, and the selection of one day by touch, keyboard or screen reader. */
export function MoneyChart(props: MoneyChartProps) {
  const { label, days, maxMills, selectedIndex, onSelect, onTouchAmount, children } = props;
  const format = useFormat();
  const formatMoneyLabel = useMemo(() => createAxisMoneyFormatter(format), [format]);
  const fontSize = AXIS_FONT_SIZE * Math.min(useFontScale(), MAX_AXIS_FONT_SCALE);
  const height = useIsWide() ? WIDE_HEIGHT : NARROW_HEIGHT;
  const [width, setWidth] = useState(0);

  const labelLengths = listMoneyTicks(maxMills).map((mills) => formatMoneyLabel(mills).length);
  const layout = createChartLayout({
    days,
    maxMills,
    maxSegmentCount: props.maxSegmentCount,
    dateLabelWidth: DATE_LABEL_WIDTH_EM * fontSize,
    plot: {
      left: Math.max(...labelLengths) * CHARACTER_WIDTH_EM * fontSize + AXIS_LABEL_GAP,
      top: MARKER_CLEARANCE,
      right: width - MARKER_CLEARANCE,
      bottom: height - fontSize - 2 * AXIS_LABEL_GAP,
    },
  });
  const touchHandlers = useScrubGesture((x, y) => {
    if (onTouchAmount) onTouchAmount(layout.getMills(y));
    else onSelect(findNearestIndex(layout.xPositions, x));
  });
  const adjustableProps = getAdjustableProps({
    label,
    valueText: describePoint(props, selectedIndex, format),
    index: selectedIndex,
    maxIndex: days.length - 1,
    onChange: onSelect,
  });

  return (
    <View
      {...adjustableProps}
      {...touchHandlers}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            <ChartAxes layout={layout} fontSize={fontSize} formatMoneyLabel={formatMoneyLabel} />
            {children(layout)}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's `locationX` is relative to its target, so the drawing must never be the target.
  drawing: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
