import type { Mills } from '@bank/domain/money/mills';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { useFormat } from '../FormatContext';
import { spacing, textStyles } from '../theme/tokens';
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
    <View>
      <View style={styles.captionRow}>
        <AppText tone="muted" style={styles.caption}>
          {caption}
        </AppText>
        <View style={styles.tableButton}>
          <ChartTableButton {...data} />
        </View>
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
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
  },
  caption: { flex: 1 },
  tableButton: { marginEnd: -spacing.md },
  // One line height for both sizes, so that nothing moves under a dragging finger.
  amount: {
    lineHeight: textStyles.heroAmount.lineHeight,
    marginTop: -spacing.md,
    alignSelf: 'flex-start',
  },
});
