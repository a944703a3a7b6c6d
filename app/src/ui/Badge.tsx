import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getStatusColours, type StatusTone } from './statusColours';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: StatusTone }) {
  const { fill, accent } = getStatusColours(useAppTheme(), tone);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <AppText variant="secondaryLabel" style={{ color: accent }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    borderRadius: layout.cornerRadius,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
