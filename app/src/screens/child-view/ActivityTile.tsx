import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';

interface ActivityTileProps {
  icon: string;
  label: string;
  onPress: () => void;
}

export function ActivityTile({ icon, label, onPress }: ActivityTileProps) {
  const { colors } = useAppTheme();
  return (
    <LeafCard onPress={onPress} style={[styles.tile, { backgroundColor: colors.primary }]}>
      <Icon path={icon} size={32} color={colors.onPrimary} />
      <AppText variant="label" style={[styles.label, { color: colors.onPrimary }]}>
        {label}
      </AppText>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { textAlign: 'center' },
});
