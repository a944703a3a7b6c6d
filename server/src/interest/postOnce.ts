import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { claimReceipts, type ReceiptScope, saveReceipts } from '../bank/receipts';
import type { LockedFamily } from '../bank/withFamilyLock';
import type { InterestRefusal, InterestResult } from './postInterest';

type InterestVerdict = { ok: true; runIds: string[] } | InterestRefusal;

function toVerdict(result: InterestResult): InterestVerdict {
  return result.ok ? { ok: true, runIds: result.runs.map(({ id }) => id) } : result;
}

async function loadResult(family: LockedFamily, verdict: InterestVerdict): Promise<InterestResult> {
  if (!verdict.ok) return verdict;
  const bank = await family.loadBank({ ...EMPTY_SCOPE, ids: { interestRuns: verdict.runIds } });
  return { ok: true, runs: verdict.runIds.flatMap((id) => bank.interestRuns.get(id) ?? []) };
}

/** Calls `post`, unless `requestId` was answered before: then it gets its first verdict again. */
export async function postOnce(
  family: LockedFamily,
  { actorId, requestId }: { actorId: string; requestId: string | undefined },
  post: () => Promise<InterestResult>,
): Promise<InterestResult> {
  if (requestId === undefined) return post();

  const scope: ReceiptScope = { actorId, kind: 'INTEREST' };
  const receipts = await claimReceipts<InterestVerdict>(family, scope, [requestId]);
  const verdict = receipts.get(requestId);
  if (verdict) return loadResult(family, verdict);

  const result = await post();
  await saveReceipts(family, scope, new Map([[requestId, toVerdict(result)]]));
  return result;
}
