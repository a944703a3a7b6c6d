import type { Mills } from '@bank/domain/money/mills';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { useFormat } from '../FormatContext';
import { layout, spacing, textStyles } from '../theme/tokens';
import type { ChartData } from './ChartSeries';
import { ChartTableButton } from './ChartTableButton';

const MAX_HERO_LENGTH = 10;

interface ChartHeadlineProps {
  caption: string;
  mills: Mills;
  data: ChartData;
}

export function ChartHeadline({ caption, mills, data }: ChartHeadlineProps) {
  const isLong = useFormat().formatMoney(mills).length > MAX_HERO_LENGTH;
  return (
    <View style={styles.container}>
      <AppText tone="muted" style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.tableButton}>
        <ChartTableButton {...data} />
      </View>
      <AmountText
        testID="chart-amount"
        mills={mills}
        size={isLong ? 'large' : 'hero'}
        style={styles.amount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The container covers the button, because Android ignores touches outside a parent's bounds.
  container: { margin: -spacing.md, marginBottom: 0, padding: spacing.md, paddingBottom: 0 },
  caption: { marginEnd: layout.touchTarget },
  tableButton: { position: 'absolute', top: 0, end: 0 },
  // One line height for both sizes, so that nothing moves under a dragging finger.
  amount: {
    lineHeight: textStyles.heroAmount.lineHeight,
    alignSelf: 'flex-start',
  },
});
