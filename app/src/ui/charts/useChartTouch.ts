import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const TAP_SLOP = 8;

/**
 * Reports the x coordinate of a tap or a horizontal drag. It ignores a vertical drag, and lets the
 * enclosing `ScrollView` take it over.
 */
export function useChartTouch(onTouch: (x: number) => void): GestureResponderHandlers {
  const gestureRef = useRef({ locationX: 0, pageX: 0, pageY: 0, isHorizontal: false });

  function measureDrag({ nativeEvent }: GestureResponderEvent) {
    const { locationX, pageX, pageY } = gestureRef.current;
    const deltaX = nativeEvent.pageX - pageX;
    return {
      x: locationX + deltaX,
      horizontalDistance: Math.abs(deltaX),
      verticalDistance: Math.abs(nativeEvent.pageY - pageY),
    };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !gestureRef.current.isHorizontal,
    onResponderGrant({ nativeEvent: { locationX, pageX, pageY } }) {
      gestureRef.current = { locationX, pageX, pageY, isHorizontal: false };
    },
    onResponderMove(event) {
      const { x, horizontalDistance, verticalDistance } = measureDrag(event);
      gestureRef.current.isHorizontal ||= horizontalDistance > Math.max(TAP_SLOP, verticalDistance);
      if (gestureRef.current.isHorizontal) onTouch(x);
    },
    onResponderRelease(event) {
      const { x, verticalDistance } = measureDrag(event);
      if (verticalDistance <= TAP_SLOP) onTouch(x);
    },
  };
}
