import { createContext, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Lets a drag stop the enclosing `ScreenScrollView` from scrolling. Null in a browser. */
export const SetScrollEnabledContext = createContext<((isEnabled: boolean) => void) | null>(null);

export function ScreenScrollView(props: ScrollViewProps) {
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const focusedInputProps = useScrollToFocusedInput();
  return (
    // In a browser, disabling would remove the scrollbar and shift the content under the pointer.
    <SetScrollEnabledContext value={Platform.OS === 'web' ? null : setIsScrollEnabled}>
      <ScrollView
        // Content without a control must still scroll by keyboard.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        // Android and browsers keep the focused input in view by themselves.
        {...(Platform.OS === 'ios' && focusedInputProps)}
        {...props}
      />
    </SetScrollEnabledContext>
  );
}
