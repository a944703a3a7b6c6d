import { useEffect, useState } from 'react';
import { useClock } from '../../state/deviceHooks';

const SECOND_MS = 1000;

/** Counts down to `deadlineMs` on the device's clock. Returns 0 for null or a past deadline. */
export function useRemainingSeconds(deadlineMs: number | null): number {
  const clock = useClock();
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = Math.max(0, (deadlineMs ?? 0) - clock.now());
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    return clock.setTimer(() => setTickCount(tickCount + 1), SECOND_MS);
  }, [clock, isRunning, tickCount]);

  return Math.ceil(remainingMs / SECOND_MS);
}
