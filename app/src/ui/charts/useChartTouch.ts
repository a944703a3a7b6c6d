import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const TAP_SLOP = 8;

/**
 * Reports the position of a tap or a horizontal drag. It ignores a vertical drag, and lets the
 * enclosing `ScrollView` take it over.
 */
export function useChartTouch(onTouch: (x: number, y: number) => void): GestureResponderHandlers {
  const gestureRef = useRef({
    locationX: 0,
    locationY: 0,
    pageX: 0,
    pageY: 0,
    isHorizontal: false,
  });

  function measureDrag({ nativeEvent }: GestureResponderEvent) {
    const { locationX, locationY, pageX, pageY } = gestureRef.current;
    const deltaX = nativeEvent.pageX - pageX;
    const deltaY = nativeEvent.pageY - pageY;
    return {
      x: locationX + deltaX,
      y: locationY + deltaY,
      horizontalDistance: Math.abs(deltaX),
      verticalDistance: Math.abs(deltaY),
    };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !gestureRef.current.isHorizontal,
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      gestureRef.current = { locationX, locationY, pageX, pageY, isHorizontal: false };
    },
    onResponderMove(event) {
      const { x, y, horizontalDistance, verticalDistance } = measureDrag(event);
      gestureRef.current.isHorizontal ||= horizontalDistance > Math.max(TAP_SLOP, verticalDistance);
      if (gestureRef.current.isHorizontal) onTouch(x, y);
    },
    onResponderRelease(event) {
      const { x, y, verticalDistance } = measureDrag(event);
      if (verticalDistance <= TAP_SLOP) onTouch(x, y);
    },
  };
}
