import type { Day } from '../calendar/day';
import type { Edit } from '../changes/createChange';

/** A resumption carries `today`, so that paydays that pass while it is queued are still paid. */
export function createPauseEdit(scheduleId: string, paused: boolean, today: Day): Edit {
  const fields = paused ? { paused } : { paused, resumedOn: today };
  return { table: 'schedules', row: { id: scheduleId, ...fields } };
}
