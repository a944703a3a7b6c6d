import { mdiFlower, mdiSeedOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { formatCount } from '../../ui/formatCount';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';

const MAX_ICON_COUNT = 36;
const ICON_SIZE = 30;

export function StreakCard({ monthCount }: { monthCount: number }) {
  const { colors } = useAppTheme();
  return (
    <LeafCard>
      <AppText variant="heading" role="heading" aria-level={2}>
        {monthCount === 0
          ? 'Start a saving streak'
          : `Saving streak: ${formatCount(monthCount, 'month')}`}
      </AppText>
      <View style={styles.icons}>
        {Array.from({ length: Math.min(monthCount, MAX_ICON_COUNT) }, (_, index) => (
          <Icon key={index} path={mdiFlower} size={ICON_SIZE} color={colors.primary} />
        ))}
        <Icon path={mdiSeedOutline} size={ICON_SIZE} color={colors.outline} />
      </View>
      <AppText tone="muted">
        A flower grows for each month in a row that you add to Savings and take nothing out.
      </AppText>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
