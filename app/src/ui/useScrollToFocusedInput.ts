import { useRef, type RefAttributes, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from './theme/tokens';

/** Room below the input for its hint or error. */
const MESSAGE_HEIGHT = spacing.xxl;

/** Returns `ScrollView` props that keep the focused input visible when the keyboard shrinks it. */
export function useScrollToFocusedInput(): ScrollViewProps & RefAttributes<ScrollView> {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedInput(viewportHeight: number) {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    // The callback does not run for an input of another screen.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + MESSAGE_HEIGHT - viewportHeight;
      if (minOffset > offsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout: (event) => scrollToFocusedInput(event.nativeEvent.layout.height),
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
