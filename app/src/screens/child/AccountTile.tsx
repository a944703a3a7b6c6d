import { getMonth } from '@bank/domain/calendar/month';
import { describeBaseRate } from '@bank/domain/interest/describeBaseRate';
import { getCurrentTerms } from '@bank/domain/interest/terms';
import { ACCOUNT_NAMES, getBalanceMills, type Account } from '@bank/domain/ledger/account';
import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';

export function AccountTile({ account, onPress }: { account: Account; onPress: () => void }) {
  const { colors } = useAppTheme();
  const terms = getCurrentTerms(useBank(), account, getMonth(useToday()));
  return (
    <LeafCard style={styles.tile} onPress={onPress}>
      <View style={styles.header}>
        <AppText variant="label" tone="primary">
          {ACCOUNT_NAMES[account.type]}
        </AppText>
        <Icon path={mdiChevronRight} color={colors.primary} />
      </View>
      <AmountText mills={getBalanceMills(account)} size="large" />
      <AppText variant="secondary">{describeBaseRate(terms)}</AppText>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
