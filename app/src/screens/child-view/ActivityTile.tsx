import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';

const MIN_WIDTH = 88;

interface ActivityTileProps {
  icon: string;
  label: string;
  onPress: () => void;
}

export function ActivityTile({ icon, label, onPress }: ActivityTileProps) {
  const { colors } = useAppTheme();
  const minWidth = MIN_WIDTH * useFontScale();
  return (
    <LeafCard tinted onPress={onPress} style={[styles.tile, { minWidth }]}>
      <Icon path={icon} size={32} color={colors.primary} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { textAlign: 'center' },
});
