import { LIMITS } from '@bank/domain/limits';
import { pushResponseSchema } from '@bank/domain/protocol/sync';
import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { OutboxEntry, RefusedChange } from './outboxEntry';
import { pullDelta } from './pullDelta';
import type { Replica } from './Replica';
import { splitIntoBatches } from './splitIntoBatches';

/** These 4xx statuses say nothing about the body, so the same batch is sent again later. */
const RETRYABLE_STATUSES = [401, 408, 425, 429];

const rejectionSchema = pushResponseSchema.shape.rejected.element;

/** The contract lets a server add reasons. An unknown one is still a verdict, with its message. */
const verdictsSchema = pushResponseSchema.extend({
  rejected: rejectionSchema
    .extend({ reason: rejectionSchema.shape.reason.catch('INVALID') })
    .array(),
});

function isBodyRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    !RETRYABLE_STATUSES.includes(error.status ?? 0)
  );
}

/** Records the refusals in `batch`, and returns its accepted entries. */
async function pushBatch(
  api: ApiClient,
  replica: Replica,
  batch: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const body = { upserts: batch.map((entry) => entry.change) };
  const response = await api.request({
    method: 'POST',
    path: '/sync',
    body,
    schema: verdictsSchema,
  });
  const acceptedIds = new Set(response.accepted.map((verdict) => verdict.changeId));
  const rejectionsById = new Map(response.rejected.map((verdict) => [verdict.changeId, verdict]));

  const accepted = batch.filter((entry) => acceptedIds.has(entry.change.changeId));
  const refusals = batch.flatMap((entry): RefusedChange[] => {
    const rejection = rejectionsById.get(entry.change.changeId);
    if (!rejection) return [];
    const { reason, message, field } = rejection;
    return [{ ...entry, refusal: { reason, message, field } }];
  });
  if (refusals.length > 0) await replica.markRefused(refusals);
  if (accepted.length + refusals.length < batch.length) throw new ApiError('unreachable');
  return accepted;
}

/** Bisects a batch that is refused as a whole, until the change at fault is refused alone. */
async function pushOrBisect(
  api: ApiClient,
  replica: Replica,
  batch: OutboxEntry[],
): Promise<OutboxEntry[]> {
  try {
    return await pushBatch(api, replica, batch);
  } catch (error) {
    if (!isBodyRefusal(error)) throw error;
    if (batch.length > 1) return pushEntries(api, replica, batch, Math.ceil(batch.length / 2));
    // A proxy or captive portal that refuses everything fails this pull too, and the change stays queued.
    await pullDelta(api, replica.clock, replica.getCursor());
    const refusal = {
      reason: error.status === 403 ? 'FORBIDDEN' : 'INVALID',
      message: error.message,
    } as const;
    await replica.markRefused(batch.map((entry) => ({ ...entry, refusal })));
    return [];
  }
}

async function pushEntries(
  api: ApiClient,
  replica: Replica,
  entries: OutboxEntry[],
  batchSize: number,
): Promise<OutboxEntry[]> {
  const accepted: OutboxEntry[] = [];
  for (const batch of splitIntoBatches(entries, batchSize)) {
    accepted.push(...(await pushOrBisect(api, replica, batch)));
  }
  return accepted;
}

/** Sends the outbox in order, then pulls. It may be interrupted anywhere and run again. */
export async function syncReplica(api: ApiClient, replica: Replica): Promise<void> {
  const accepted = await pushEntries(api, replica, replica.listQueued(), LIMITS.changesPerBatch);
  const pull = await pullDelta(api, replica.clock, replica.getCursor());
  // The restore may have undone what was just accepted, so those changes are sent again.
  await replica.applyPull(pull, pull.wasReset ? [] : accepted);
  if (pull.wasReset && accepted.length > 0) await syncReplica(api, replica);
}
