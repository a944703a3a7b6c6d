import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Plant } from './Plant';
import { spacing } from './theme/tokens';

interface EmptyStateProps {
  title: string;
  /** What the user can do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Plant progress={0} size={128} />
      <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { textAlign: 'center' },
});
