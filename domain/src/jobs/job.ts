import * as z from 'zod';
import { deriveId } from '../bank/deriveId';
import { amountFields, daySchema, idSchema, rowFields } from '../bank/fields';
import { createNameSchema } from '../bank/text';
import type { Day } from '../calendar/day';
import { LIMITS } from '../limits';

export const jobSchema = z.object({
  ...rowFields,
  childId: idSchema.nullable().describe('Null when any child may do it'),
  title: createNameSchema(LIMITS.titleLength, 'Say what the job is'),
  ...amountFields,
  repeat: z.enum(['ONCE', 'WEEKLY']),
  paidWeek: daySchema.nullable().describe('The Monday of the latest week that was paid'),
});

export type Job = z.infer<typeof jobSchema>;

/** A job pays once in each period, whoever does it. */
function getPeriod(job: Pick<Job, 'repeat'>, week: Day): string {
  return job.repeat === 'ONCE' ? 'once' : week;
}

/** A child's "Done" and a parent's "Pay" for the same `week` (a Monday) are the same request. */
export function getJobRequestId(
  job: Pick<Job, 'id' | 'repeat'>,
  childId: string,
  week: Day,
): string {
  return deriveId('job-request', job.id, childId, getPeriod(job, week));
}

export function getJobPaymentId(job: Pick<Job, 'id' | 'repeat'>, week: Day): string {
  return deriveId('job-payment', job.id, getPeriod(job, week));
}

export function isJobOfferedTo(job: Job, childId: string): boolean {
  return job.childId === null || job.childId === childId;
}

export function isJobFinished(job: Job): boolean {
  return job.repeat === 'ONCE' && job.paidWeek !== null;
}

export function isJobPaid(job: Job, week: Day): boolean {
  return isJobFinished(job) || job.paidWeek === week;
}
