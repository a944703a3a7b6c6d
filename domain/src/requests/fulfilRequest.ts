import { deriveId } from '../bank/deriveId';
import { getChildLedger } from '../bank/queries';
import type { Rows } from '../bank/tables';
import { type Day, getWeekStart } from '../calendar/day';
import { isRefusal, type Refusal, refuseWithReason } from '../changes/refusal';
import type { RuleContext } from '../changes/tableRule';
import { DEFAULT_GOAL_EMOJI } from '../goals/goal';
import { goalRule } from '../goals/goalRule';
import { getJobPaymentId } from '../jobs/job';
import { postEntry } from '../ledger/postEntry';
import type { ChildRequest } from './request';

function getEntryFields(request: ChildRequest, date: Day, { bank }: RuleContext) {
  const accountId = getChildLedger(bank, request.childId, 'EVERYDAY').account.id;
  const { amountMinor, scale, note } = request;
  return { id: deriveId('request-entry', request.id), accountId, amountMinor, scale, note, date };
}

function payJob(request: ChildRequest, date: Day, context: RuleContext): Rows | Refusal {
  const { bank } = context;
  const { jobId, week } = request;
  const job = jobId === null ? undefined : bank.jobs.get(jobId);
  if (!job || week === null) return refuseWithReason('NOT_FOUND', 'jobId');
  const id = getJobPaymentId(job, week);
  if (bank.transactions.get(id)) return refuseWithReason('ALREADY_PAID');

  const payment = postEntry(
    { ...getEntryFields(request, date, context), id, kind: 'LODGEMENT' },
    context,
  );
  const latestWeek = job.paidWeek !== null && job.paidWeek > week ? job.paidWeek : week;
  const paidWeek = job.repeat === 'ONCE' ? getWeekStart(date) : latestWeek;
  return isRefusal(payment) ? payment : { ...payment, jobs: [{ ...job, paidWeek }] };
}

/** Returns the rows that approving `request` on `date` writes, apart from the request itself. */
export function fulfilRequest(
  request: ChildRequest,
  date: Day,
  context: RuleContext,
): Rows | Refusal {
  const entry = getEntryFields(request, date, context);
  switch (request.kind) {
    case 'SPEND':
      return postEntry({ ...entry, kind: 'WITHDRAWAL' }, context);
    case 'SAVE': {
      const counterpartId = deriveId('request-counterpart', request.id);
      return postEntry({ ...entry, kind: 'WITHDRAWAL', counterpartId }, context);
    }
    case 'GOAL': {
      const { childId, amountMinor, scale, note, emoji } = request;
      const goal = { childId, amountMinor, scale, name: note, emoji: emoji ?? DEFAULT_GOAL_EMOJI };
      return goalRule.create(deriveId('request-goal', request.id), goal, context);
    }
    case 'JOB':
      return payJob(request, date, context);
  }
}
