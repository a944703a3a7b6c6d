import { StyleSheet, View } from 'react-native';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { spacing } from '../theme/tokens';
import type { ChartSeries } from './ChartSeries';
import { SeriesSwatch } from './SeriesSwatch';

/** The legend, with each series' value at `index`. */
export function ChartReadout({ series, index }: { series: readonly ChartSeries[]; index: number }) {
  return (
    <View role="list" style={styles.list}>
      {series.map(({ name, colour, pattern, values }) => (
        <View key={name} accessible role="listitem" style={styles.row}>
          <SeriesSwatch colour={colour} pattern={pattern} />
          <AppText style={styles.name}>{name}</AppText>
          <AmountText mills={values[index] ?? 0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
