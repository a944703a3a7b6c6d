import { useEffect, useState } from 'react';
import { useClock } from '../../state/deviceHooks';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/doubleTap';

/** Returns true while a press may be the second of a double tap that opened this screen. */
export function useDoubleTapGuard(): boolean {
  const clock = useClock();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => clock.setTimer(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS), [clock]);
  return isActive;
}
