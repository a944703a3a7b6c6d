import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called for Escape, Android's Back button and a press on the backdrop. */
  onDismiss: () => void;
  actions?: ReactNode;
  /** Pass `false` when `children` scroll by themselves. They then get no padding. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** Built on React Native's `Modal`, which traps keyboard and screen-reader focus. Paper's does not. */
export function Dialog({
  visible,
  title,
  onDismiss,
  actions,
  scrollable = true,
  children,
}: DialogProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }

  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <TouchableWithoutFeedback accessible={false} focusable={false} onPress={onDismiss}>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
        </TouchableWithoutFeedback>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, margins, { backgroundColor: colors.surface }]}
        >
          <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          {scrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {actions !== undefined && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: layout.cornerRadius,
  },
  title: { paddingHorizontal: spacing.xl },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
