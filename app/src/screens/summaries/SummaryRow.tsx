import type { MonthlySummary } from '@bank/domain/ledger/summaries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText, type TextTone } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { useFormat } from '../../ui/FormatContext';
import { useAppTheme } from '../../ui/theme/theme';
import { layout, spacing } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';
import { useIsWide } from '../../ui/useIsWide';

interface FigureProps {
  label: string;
  mills: number;
  /** Marks the figure as a movement, which has a sign. Without it, the figure is a balance. */
  tone?: TextTone;
}

function Figure({ label, mills, tone }: FigureProps) {
  const isMovement = tone !== undefined;
  return (
    <View accessible>
      <AppText variant="secondary">{label}</AppText>
      <AmountText
        signed={isMovement}
        mills={mills}
        tone={isMovement && mills === 0 ? 'muted' : tone}
      />
    </View>
  );
}

function StatusBadge({ calculated, outOfDate }: MonthlySummary) {
  if (outOfDate) return <Badge tone="warning" label="Out of date" />;
  return calculated ? <Badge tone="success" label="Calculated" /> : <Badge label="Not yet" />;
}

interface SummaryRowProps {
  summary: MonthlySummary;
  /** A control at the end of the heading's line. */
  headerAction?: ReactNode;
  /** A control below the figures. */
  children?: ReactNode;
}

export function SummaryRow({ summary, headerAction, children }: SummaryRowProps) {
  const { colors } = useAppTheme();
  const fontScale = Math.max(1, useFontScale());
  const columnCount = Math.max(1, Math.floor((useIsWide() ? 6 : 3) / fontScale));
  const cellStyle = [styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` as const }];
  const monthName = useFormat().formatMonth(summary.month);
  const figures: FigureProps[] = [
    { label: 'Opening', mills: summary.openingMills },
    { label: 'Lodgements', mills: summary.lodgementsMills, tone: 'moneyIn' },
    { label: 'Withdrawals', mills: -summary.withdrawalsMills, tone: 'moneyOut' },
    { label: 'Interest', mills: summary.interestMills, tone: 'interest' },
    { label: 'Bonus', mills: summary.bonusMills, tone: 'interest' },
    { label: 'Closing', mills: summary.closingMills },
  ];
  return (
    <View
      role="group"
      aria-label={monthName}
      style={[styles.row, { borderBottomColor: colors.outlineVariant }]}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label" role="heading" aria-level={2}>
            {monthName}
          </AppText>
          <StatusBadge {...summary} />
        </View>
        {headerAction}
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.label} style={cellStyle}>
            <Figure {...figure} />
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: layout.touchTarget,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  cell: { flexGrow: 1, paddingEnd: spacing.sm },
});
