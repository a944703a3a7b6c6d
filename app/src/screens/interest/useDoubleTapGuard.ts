import { useEffect, useState } from 'react';
import { useClock } from '../../state/deviceHooks';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Returns true while a press may be the second of a double tap that opened this screen. */
export function useDoubleTapGuard(): boolean {
  const clock = useClock();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => clock.setTimer(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS), [clock]);
  return isActive;
}
