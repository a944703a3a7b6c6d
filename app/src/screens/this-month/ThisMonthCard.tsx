import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { useFormat } from '../../ui/FormatContext';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';
import { describeBonus } from './describeBonus';
import { useMonthForecast } from './useMonthForecast';

export function ThisMonthCard({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const { savings, payoutMills, streakMonthCount } = useMonthForecast(childId);
  const bonus = describeBonus(savings, format);
  return (
    <LeafCard onPress={() => navigation.navigate('ThisMonth', { childId })}>
      <View style={styles.header}>
        <AppText variant="heading">This month</AppText>
        <Icon path={mdiChevronRight} color={colors.primary} />
      </View>
      <AppText variant="child">
        If nothing changes, your money earns {format.formatMoney(payoutMills)}.
      </AppText>
      <View style={styles.badges}>
        {bonus !== null && <Badge tone={bonus.tone} label={bonus.title} />}
        {streakMonthCount > 0 && (
          <Badge tone="warning" label={`${streakMonthCount}-month streak`} />
        )}
      </View>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
