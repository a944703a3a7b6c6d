import type { Clock } from '../../src/ports';

/** A Sunday. */
const START_TIME = '2025-06-15T12:00:00.000Z';

export interface ManualClock extends Clock {
  /** Moves the time on, then fires the timers that are due, as after a suspension. */
  advanceTime(durationMs: number): void;
  /** Changes the time of day, as a user does in the system settings. Timers keep their delays. */
  setTime(epochMs: number): void;
}

/** A clock that moves only when the test moves it. */
export function createManualClock(startMs = Date.parse(START_TIME)): ManualClock {
  let nowMs = startMs;
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  return {
    now: () => nowMs,
    setTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setTime(epochMs) {
      for (const timer of timers) timer.dueMs += epochMs - nowMs;
      nowMs = epochMs;
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      const dueTimers = [...timers].filter(({ dueMs }) => dueMs <= nowMs);
      for (const timer of dueTimers.sort((left, right) => left.dueMs - right.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}
