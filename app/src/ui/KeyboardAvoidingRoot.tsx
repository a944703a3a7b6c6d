import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from './theme/theme';

/**
 * Keeps every screen above the keyboard. It wraps the whole app because a `KeyboardAvoidingView`
 * that mounts while the keyboard is already open receives no event, and adds no padding.
 */
export function KeyboardAvoidingRoot({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window, so it needs `padding` as iOS does.
      behavior="padding"
      // Screens add the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      testID="keyboard-avoiding-root"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
