import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './Notice';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

export interface ScreenContentProps {
  title: string;
  subtitle?: string;
  width?: 'form' | 'wide';
  headerActions?: ReactNode;
  /** The bottom bar's content, stacked. Use `ButtonRow` for buttons side by side. */
  actions?: ReactNode;
  /** Why the main action failed. It is shown in the bottom bar, so it cannot scroll out of view. */
  errorMessage?: string;
  /** Pass `false` when `children` scroll by themselves. They then get no padding. */
  scrollable?: boolean;
  children?: ReactNode;
}

interface ScreenLayoutProps extends ScreenContentProps {
  onBack?: () => void;
  banner?: ReactNode;
  /** Drawn over the bottom of the content, above `actions`. */
  overlay?: ReactNode;
}

/** The frame of `Screen`, usable outside a navigator. */
export function ScreenLayout({
  title,
  subtitle,
  width = 'wide',
  headerActions,
  actions,
  errorMessage,
  scrollable = true,
  onBack,
  banner,
  overlay,
  children,
}: ScreenLayoutProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const column = width === 'form' ? styles.formColumn : styles.wideColumn;
  const hasBottomBar = Boolean(actions) || errorMessage !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View role="main" style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      {banner}
      <View style={column}>
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} actions={headerActions} />
      </View>
      <View style={styles.fill}>
        {scrollable ? (
          <ScreenScrollView contentContainerStyle={[column, styles.content]}>
            {children}
          </ScreenScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {overlay}
      </View>
      {hasBottomBar && (
        <View style={[styles.actionBar, { borderTopColor: colors.outlineVariant }]}>
          <View style={[styles.formColumn, styles.actions]}>
            {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
            {actions}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  formColumn: { width: '100%', maxWidth: layout.formMaxWidth, alignSelf: 'center' },
  wideColumn: { width: '100%', maxWidth: layout.contentMaxWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  actionBar: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
