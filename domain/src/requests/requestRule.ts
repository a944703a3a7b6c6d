import { getFamilyToday, listChildWaitingRequests } from '../bank/queries';
import type { Rows } from '../bank/tables';
import { checkUnchanged } from '../changes/fieldChecks';
import {
  isRefusal,
  type Refusal,
  refuseWithReason,
  refuseAtLimit,
  refuseInvalid,
} from '../changes/refusal';
import type { RuleContext, TableRule } from '../changes/tableRule';
import type { Actor } from '../family/actor';
import { LIMITS } from '../limits';
import { createRequest, type RequestPatch, requestPatchSchema } from './createRequest';
import { fulfilRequest } from './fulfilRequest';
import type { ChildRequest } from './request';

function isForbidden(actor: Actor, childId: string | undefined, patch: RequestPatch): boolean {
  const isDecision =
    (patch.status ?? 'WAITING') !== 'WAITING' || Boolean(patch.reply || patch.decidedOn);
  return actor.role === 'CHILD' && (childId !== actor.id || isDecision);
}

function saveAsWaiting(request: ChildRequest, { bank, timestamp }: RuleContext): Rows | Refusal {
  const waiting = listChildWaitingRequests(bank, request.childId);
  if (waiting.length >= LIMITS.waitingRequestsPerChild) {
    return refuseAtLimit('Too many requests are waiting. Ask a grown-up to answer them first');
  }
  return {
    requests: [{ ...request, status: 'WAITING', reply: '', decidedOn: null, updatedAt: timestamp }],
  };
}

function applyStatus(
  request: ChildRequest,
  patch: RequestPatch,
  context: RuleContext,
): Rows | Refusal {
  const { status = 'WAITING', reply = '' } = patch;
  if (status === 'WAITING') return saveAsWaiting(request, context);
  const today = getFamilyToday(context.bank, context.nowMs);
  const decidedOn = patch.decidedOn ?? today;
  if (decidedOn > today) return refuseWithReason('FUTURE_DATE', 'decidedOn');
  const rows = status === 'APPROVED' ? fulfilRequest(request, decidedOn, context) : {};
  if (isRefusal(rows)) return rows;
  return {
    ...rows,
    requests: [{ ...request, status, reply, decidedOn, updatedAt: context.timestamp }],
  };
}

/** A job that is done again after a decline is checked and priced as it is now. */
function reopenJobRequest(
  { id, childId, kind, jobId, week }: ChildRequest,
  patch: RequestPatch,
  context: RuleContext,
): Rows | Refusal {
  const request = createRequest(id, { childId, kind, jobId, week: patch.week ?? week }, context);
  return isRefusal(request) ? request : applyStatus(request, patch, context);
}

/**
 * The status orders concurrent changes, not `updatedAt`: any decision beats WAITING, an approval is
 * final, and a repeated decision writes nothing. What a child asked for never changes.
 */
export const requestRule: TableRule<ChildRequest, RequestPatch> = {
  patchSchema: requestPatchSchema,
  resolvesConflicts: true,

  create(id, patch, context) {
    if (isForbidden(context.actor, patch.childId, patch)) return refuseWithReason('FORBIDDEN');
    const request = createRequest(id, patch, context);
    return isRefusal(request) ? request : applyStatus(request, patch, context);
  },

  update(current, patch, context) {
    if (isForbidden(context.actor, current.childId, patch)) return refuseWithReason('FORBIDDEN');
    const contentFields = [
      'childId',
      'kind',
      'amountMinor',
      'scale',
      'note',
      'emoji',
      'jobId',
    ] as const;
    const refusal = checkUnchanged(current, patch, contentFields);
    if (refusal) return refusal;

    const { status = 'WAITING' } = patch;
    if (status === current.status) return {};
    if (current.status === 'WAITING') return applyStatus(current, patch, context);

    const followsDecline = current.status === 'DECLINED' && !context.isStale;
    if (followsDecline && current.kind === 'JOB') return reopenJobRequest(current, patch, context);
    if (status === 'WAITING') return {};
    return followsDecline
      ? applyStatus(current, patch, context)
      : refuseWithReason('ALREADY_DECIDED');
  },

  remove: () => refuseInvalid('deleted', 'A request is declined, not deleted'),
};
