import { mdiCloudOffOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useUnsentCount } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { formatCount } from '../../ui/formatCount';
import { Icon } from '../../ui/Icon';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';

export function OfflineBanner() {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  if (isOnline) {
    return null;
  }

  const unsentText = ` · ${formatCount(unsentCount, 'change')} saved to send later`;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.interestContainer }]}
    >
      <Icon path={mdiCloudOffOutline} size={18} />
      <AppText variant="secondaryLabel" maxFontSizeMultiplier={1.4} style={styles.text}>
        You're offline{unsentCount > 0 && unsentText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
