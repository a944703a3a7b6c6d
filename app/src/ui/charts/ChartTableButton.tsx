import { mdiFormatListBulleted } from '@mdi/js';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useFormat } from '../FormatContext';
import { IconButton } from '../IconButton';
import { spacing } from '../theme/tokens';
import { ChartReadout } from './ChartReadout';
import type { ChartData } from './ChartSeries';

const MAX_ROW_COUNT = 13;
const ROW_STEPS = [1, 3, 6];
const LARGEST_ROW_STEP = 12;

function ChartRows({ days, series }: ChartData) {
  const { formatDay } = useFormat();
  const step = ROW_STEPS.find((size) => days.length <= size * MAX_ROW_COUNT) ?? LARGEST_ROW_STEP;
  const rows = [...days.entries()].filter(([index]) => (days.length - 1 - index) % step === 0);
  return (
    // A browser scrolls by keyboard only when the content can take the focus.
    <View tabIndex={0} style={styles.rows}>
      {rows.map(([index, day]) => (
        <View key={index} style={styles.row}>
          <AppText variant="label" role="heading" aria-level={3}>
            {formatDay(day)}
          </AppText>
          <ChartReadout series={series} index={index} />
        </View>
      ))}
    </View>
  );
}

/** Opens a chart's text equivalent: evenly spaced points that end with the last one. */
export function ChartTableButton(data: ChartData) {
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = useCallback(() => setIsOpen(true), []);
  return (
    <>
      <IconButton icon={mdiFormatListBulleted} label="Show the numbers" onPress={openDialog} />
      <Dialog
        visible={isOpen}
        title="The chart in numbers"
        onDismiss={() => setIsOpen(false)}
        actions={<Button label="Close" onPress={() => setIsOpen(false)} />}
      >
        <ChartRows {...data} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { gap: spacing.xs },
});
