import type { Bank } from '../bank/bank';
import { compareByCreation } from '../bank/order';
import type { Day } from '../calendar/day';
import type { ChildRequest } from '../requests/request';
import { getJobRequestId, isJobFinished, isJobPaid, type Job } from './job';

export type JobStatus = 'OPEN' | 'PAID_TO_SIBLING' | ChildRequest['status'];

/** Lists the jobs to show in `week` (a Monday). A one-off job is listed until its paid week ends. */
export function listCurrentJobs(bank: Bank, week: Day): Job[] {
  return bank.jobs
    .listLive()
    .filter((job) => !isJobFinished(job) || job.paidWeek === week)
    .sort(compareByCreation);
}

export function countOpenJobs(bank: Bank): number {
  return bank.jobs.listLive().filter((job) => !isJobFinished(job)).length;
}

export function findJobRequest(
  bank: Bank,
  job: Job,
  childId: string,
  week: Day,
): ChildRequest | undefined {
  return bank.requests.get(getJobRequestId(job, childId, week));
}

export function getJobStatus(bank: Bank, job: Job, childId: string, week: Day): JobStatus {
  const status = findJobRequest(bank, job, childId, week)?.status ?? 'OPEN';
  return status !== 'APPROVED' && isJobPaid(job, week) ? 'PAID_TO_SIBLING' : status;
}
