import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/**
 * Returns a value that animates from 0 to 1 after mounting. It goes to 1 at once when the user has
 * asked the system to reduce motion.
 */
export function useEntrance(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((reducesMotion) => {
      if (!isMounted) return;
      if (reducesMotion) progress.setValue(1);
      else animation.start();
    });
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [progress, durationMs]);

  return progress;
}
