import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './theme/tokens';

interface SectionProps {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** The space between children: `none` for list rows, `lg` for form fields. */
  gap?: 'none' | 'sm' | 'lg';
  children: ReactNode;
}

export function Section({ title, action, gap = 'sm', children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={{ gap: gap === 'none' ? 0 : spacing[gap] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
});
