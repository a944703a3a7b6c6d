import { getRunTotalMills } from '@bank/domain/interest/interestRun';
import { ACCOUNT_NAMES, getBalanceMills } from '@bank/domain/ledger/account';
import { mdiArrowRight } from '@mdi/js';
import { SectionList, StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/FormatContext';
import { Icon } from '../../ui/Icon';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';
import type { AccountCorrection, CorrectionState } from './useCorrection';

interface ChangeRowProps {
  label: string;
  beforeMills: number;
  afterMills: number;
}

function ChangeRow({ label, beforeMills, afterMills }: ChangeRowProps) {
  const { colors } = useAppTheme();
  const { formatMoney } = useFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatMoney(beforeMills)} before, ${formatMoney(afterMills)} after`}
      style={[styles.row, { borderBottomColor: colors.outlineVariant }]}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.amounts}>
        <AppText variant="secondary">{formatMoney(beforeMills)}</AppText>
        <Icon path={mdiArrowRight} size={16} color={colors.onSurfaceVariant} />
        <AmountText mills={afterMills} tone={afterMills === beforeMills ? 'muted' : 'default'} />
      </View>
    </View>
  );
}

function AccountHeader({ account, balanceBeforeMills, runChanges }: AccountCorrection) {
  return (
    <View style={styles.accountHeader}>
      <ChangeRow
        label={`${ACCOUNT_NAMES[account.type]} balance`}
        beforeMills={balanceBeforeMills}
        afterMills={getBalanceMills(account)}
      />
      <AppText variant="secondaryLabel" tone="muted">
        {runChanges.length > 0 ? 'Interest, before and after' : 'Interest stays the same.'}
      </AppText>
    </View>
  );
}

/** Lists each affected account's balance and monthly interest, before and after the correction. */
export function CorrectionPreview({ state }: { state: CorrectionState }) {
  const { formatMonth } = useFormat();
  if (state.status === 'syncing') {
    return <LoadingState label="Checking for new entries" />;
  }
  if (state.status === 'blocked') {
    return (
      <Notice tone="error" message={state.message}>
        {state.retry && <Button variant="outlined" label="Try again" onPress={state.retry} />}
      </Notice>
    );
  }
  return (
    <SectionList
      tabIndex={0}
      stickySectionHeadersEnabled={false}
      sections={state.accounts.map((correction) => ({ correction, data: correction.runChanges }))}
      keyExtractor={({ after }) => after.month}
      renderSectionHeader={({ section }) => <AccountHeader {...section.correction} />}
      renderItem={({ item: { before, after } }) => (
        <ChangeRow
          label={formatMonth(after.month)}
          beforeMills={before ? getRunTotalMills(before) : 0}
          afterMills={getRunTotalMills(after)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  accountHeader: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
