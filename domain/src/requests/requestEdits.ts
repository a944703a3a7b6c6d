import { type Day, getWeekStart } from '../calendar/day';
import type { Edit } from '../changes/createChange';
import { getJobRequestId, type Job } from '../jobs/job';

/** `today` is sent, so that an approval that is queued offline keeps the date on which it was made. */
export function createApprovalEdit(requestId: string, today: Day): Edit {
  return { table: 'requests', row: { id: requestId, status: 'APPROVED', decidedOn: today } };
}

export function createDeclineEdit(requestId: string, reply: string, today: Day): Edit {
  return { table: 'requests', row: { id: requestId, status: 'DECLINED', reply, decidedOn: today } };
}

function getJobRequestFields(job: Job, childId: string, today: Day) {
  const week = getWeekStart(today);
  const id = getJobRequestId(job, childId, week);
  return { id, kind: 'JOB', childId, jobId: job.id, week } as const;
}

/** A child's "Done". */
export function createJobDoneEdit(job: Job, childId: string, today: Day): Edit {
  const row = { ...getJobRequestFields(job, childId, today), status: 'WAITING' } as const;
  return { table: 'requests', row };
}

/** A parent's "Pay". It approves the child's "Done", or creates that request already approved. */
export function createJobPaymentEdit(job: Job, childId: string, today: Day): Edit {
  const fields = getJobRequestFields(job, childId, today);
  return { table: 'requests', row: { ...fields, status: 'APPROVED', decidedOn: today } };
}
