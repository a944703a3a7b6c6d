import { useContext, useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { SetScrollEnabledContext } from './ScreenScrollView';

const TAP_SLOP = 8;

type GestureKind = 'tap' | 'horizontal' | 'vertical';

function classifyGesture(deltaX: number, deltaY: number): GestureKind {
  if (Math.hypot(deltaX, deltaY) <= TAP_SLOP) return 'tap';
  return Math.abs(deltaX) > Math.abs(deltaY) ? 'horizontal' : 'vertical';
}

/**
 * Reports the position of a tap or a horizontal drag. A drag keeps the direction in which it starts,
 * and a vertical one is left to the enclosing `ScrollView`.
 */
export function useScrubGesture(onTouch: (x: number, y: number) => void): GestureResponderHandlers {
  const startRef = useRef({ locationX: 0, locationY: 0, pageX: 0, pageY: 0 });
  const kindRef = useRef<GestureKind>('tap');
  const setScrollEnabled = useContext(SetScrollEnabledContext);

  function trackTouch({ nativeEvent }: GestureResponderEvent, reportedKind: GestureKind) {
    const start = startRef.current;
    const deltaX = nativeEvent.pageX - start.pageX;
    const deltaY = nativeEvent.pageY - start.pageY;
    if (kindRef.current === 'tap') kindRef.current = classifyGesture(deltaX, deltaY);
    if (kindRef.current === reportedKind) {
      onTouch(start.locationX + deltaX, start.locationY + deltaY);
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => kindRef.current !== 'horizontal',
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      startRef.current = { locationX, locationY, pageX, pageY };
      kindRef.current = 'tap';
    },
    onResponderMove(event) {
      trackTouch(event, 'horizontal');
      // A native scroll view takes a touch that drifts vertically, without a termination request.
      if (kindRef.current === 'horizontal') setScrollEnabled?.(false);
    },
    onResponderRelease(event) {
      trackTouch(event, 'tap');
      setScrollEnabled?.(true);
    },
    onResponderTerminate: () => setScrollEnabled?.(true),
  };
}
