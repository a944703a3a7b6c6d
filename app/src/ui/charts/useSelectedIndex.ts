import type { Day } from '@bank/domain/calendar/day';
import { useState } from 'react';

/** Holds the selected index into `days`. It returns to the last one when `days` is a new array. */
export function useSelectedIndex(days: readonly Day[]): [number, (index: number) => void] {
  const [selection, setSelection] = useState({ days, index: days.length - 1 });
  const selectedIndex = selection.days === days ? selection.index : days.length - 1;
  return [selectedIndex, (index) => setSelection({ days, index })];
}
