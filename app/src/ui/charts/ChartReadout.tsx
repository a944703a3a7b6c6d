import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { spacing, wrappingItem } from '../theme/tokens';
import { useFontScale } from '../useFontScale';
import type { ChartSeries } from './ChartSeries';
import { SeriesSwatch } from './SeriesSwatch';

const MIN_NAME_WIDTH = 110;

/** The legend, with each series' value at `index`. */
export function ChartReadout({ series, index }: { series: readonly ChartSeries[]; index: number }) {
  const fontScale = useFontScale();
  const nameStyle = useMemo(
    () => [wrappingItem, { flexBasis: MIN_NAME_WIDTH * fontScale }],
    [fontScale],
  );
  return (
    <View role="list" style={styles.list}>
      {series.map(({ name, colour, pattern, values }) => (
        <View key={name} accessible role="listitem" style={styles.row}>
          <SeriesSwatch colour={colour} pattern={pattern} />
          <AppText style={nameStyle}>{name}</AppText>
          <AmountText mills={values[index] ?? 0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
