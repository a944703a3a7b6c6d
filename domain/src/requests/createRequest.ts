import type * as z from 'zod';
import { createRowFields } from '../bank/fields';
import { getFamilyToday } from '../bank/queries';
import { getWeekStart } from '../calendar/day';
import { checkReference, requireFields, resolveAmount } from '../changes/fieldChecks';
import {
  isRefusal,
  type Refusal,
  refuseWithReason,
  refuseInvalid,
  refuseSchemaError,
} from '../changes/refusal';
import type { RuleContext } from '../changes/tableRule';
import { goalSchema } from '../goals/goal';
import { getJobRequestId, isJobOfferedTo, isJobPaid } from '../jobs/job';
import { type ChildRequest, requestSchema } from './request';

export const requestPatchSchema = requestSchema
  .omit({ id: true, createdAt: true, updatedAt: true, deleted: true })
  .partial();

export type RequestPatch = z.infer<typeof requestPatchSchema>;

type Content = Pick<ChildRequest, 'amountMinor' | 'scale' | 'note' | 'emoji' | 'jobId' | 'week'>;

/** The pay and the title come from the job, never from the client. */
function resolveJobContent(
  id: string,
  { childId, jobId, week }: RequestPatch & { childId: string },
  { bank, nowMs }: RuleContext,
): Content | Refusal {
  if (!jobId) return refuseInvalid('jobId', 'jobId is required');
  if (!week || week !== getWeekStart(week)) return refuseInvalid('week', 'week must be a Monday');
  if (week > getFamilyToday(bank, nowMs)) return refuseWithReason('FUTURE_DATE', 'week');
  const job = bank.jobs.get(jobId);
  if (!job || !isJobOfferedTo(job, childId)) return refuseWithReason('NOT_FOUND', 'jobId');
  if (job.deleted) return refuseWithReason('DELETED', 'jobId');
  if (id !== getJobRequestId(job, childId, week)) {
    return refuseInvalid('id', 'id must be derived from jobId, childId and week');
  }
  if (isJobPaid(job, week)) return refuseWithReason('ALREADY_PAID');
  return {
    amountMinor: job.amountMinor,
    scale: job.scale,
    note: job.title,
    emoji: null,
    jobId,
    week,
  };
}

function resolveFormContent(patch: RequestPatch, { bank }: RuleContext): Content | Refusal {
  const { kind, note = '', emoji = null } = patch;
  if (patch.jobId || patch.week) return refuseInvalid('jobId', 'jobId and week need kind JOB');
  const goalNameError = kind === 'GOAL' ? goalSchema.shape.name.safeParse(note).error : undefined;
  if (goalNameError) return { ...refuseSchemaError(goalNameError), field: 'note' };
  const amount = resolveAmount(bank, patch);
  return isRefusal(amount) ? amount : { ...amount, note, emoji, jobId: null, week: null };
}

/** Builds a WAITING request from a client's patch. */
export function createRequest(
  id: string,
  patch: RequestPatch,
  context: RuleContext,
): ChildRequest | Refusal {
  const fields = requireFields(patch, ['childId', 'kind']);
  if (isRefusal(fields)) return fields;
  const { childId, kind } = fields;
  const childRefusal = checkReference(context.bank.children.get(childId), 'childId');
  if (childRefusal) return childRefusal;
  const content =
    kind === 'JOB' ? resolveJobContent(id, fields, context) : resolveFormContent(fields, context);
  if (isRefusal(content)) return content;
  const undecided = { status: 'WAITING', reply: '', decidedOn: null } as const;
  return { ...createRowFields(id, context.timestamp), childId, kind, ...content, ...undecided };
}
