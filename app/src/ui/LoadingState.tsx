import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useAppTheme } from './theme/theme';
import { spacing } from './theme/tokens';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText tone="muted" aria-hidden>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
});
