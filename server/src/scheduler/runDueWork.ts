import { withFamilyLock } from '../bank/withFamilyLock';
import { UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { getIdleCutoff } from '../sessions/findSession';
import { listDueFamilyIds } from './listDueFamilyIds';
import { settleFamily } from './settleFamily';

/** Leaves most of the default connection pool to requests. */
const WORKER_COUNT = 4;

async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', getIdleCutoff(now)).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('pairings').where('expiresAt', '<=', now).execute();
}

async function settleOrLogFailure(context: ServerContext, familyId: string): Promise<void> {
  try {
    await withFamilyLock(context, familyId, (family) =>
      settleFamily(family, context.clock.now().getTime()),
    );
  } catch (error) {
    const wasDeleted = error instanceof UnauthorizedError;
    if (!wasDeleted) context.log.error({ err: error, familyId }, 'Settling a family failed');
  }
}

/**
 * One pass of the scheduler: pocket money, automatic interest and expired rows. A family that fails
 * stays due for the next pass. After `signal` aborts, no further family is started.
 */
export async function runDueWork(context: ServerContext, signal?: AbortSignal): Promise<void> {
  // All workers take ids from this one iterator.
  const dueFamilyIds = (await listDueFamilyIds(context)).values();

  async function runWorker(): Promise<void> {
    for (const familyId of dueFamilyIds) {
      if (signal?.aborted) return;
      await settleOrLogFailure(context, familyId);
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await deleteExpiredRows(context);
}
