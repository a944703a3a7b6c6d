import type { Bank } from '@bank/domain/bank/bank';
import { findFamily } from '@bank/domain/bank/queries';
import { mergeRows, type Rows } from '@bank/domain/bank/tables';
import type { Change } from '@bank/domain/changes/change';
import { decideChange } from '@bank/domain/changes/decideChange';
import { type Draft, stageRows } from '@bank/domain/changes/draft';
import {
  isRefusal,
  type Refusal,
  refuseAtLimit,
  refuseInvalid,
} from '@bank/domain/changes/refusal';
import { createMember } from '@bank/domain/family/member';
import { LIMITS } from '@bank/domain/limits';
import { countBackPayDays } from '@bank/domain/schedules/countBackPayDays';
import type { Session } from '../sessions/findSession';

const TOO_MUCH_BACK_PAY = refuseAtLimit('That is too much back pay to save at once');

export type ChangeVerdict = { ok: true } | Refusal;

export interface BatchDecision {
  bank: Bank;
  rows: Rows;
  /** By `changeId`. */
  verdicts: Map<string, ChangeVerdict>;
}

/** A first Setup must use the id reserved in `session.familyId`, and makes its user the owner. */
function completeSetup(draft: Draft, { familyId, user }: Session): Draft | Refusal {
  const family = findFamily(draft.bank);
  if (!user || family?.id !== familyId) return refuseInvalid('id', 'id is already in use');
  return stageRows(draft, { members: [createMember(user, 'OWNER', family.createdAt)] });
}

function decideOneChange(
  bank: Bank,
  change: Change,
  session: Session,
  nowMs: number,
): Draft | Refusal {
  const decision = decideChange(bank, change, { actor: session.actor, nowMs });
  return isRefusal(decision) || findFamily(bank) ? decision : completeSetup(decision, session);
}

/** Decides `changes` in order, each on the result of those before it. A repeated id is skipped. */
export function decideBatch(
  initialBank: Bank,
  changes: Change[],
  session: Session,
  nowMs: number,
): BatchDecision {
  const verdicts = new Map<string, ChangeVerdict>();
  const batches: Rows[] = [];
  let bank = initialBank;
  // One small change can create thousands of rows, so the number of changes does not bound the work.
  let remainingBackPayDays: number = LIMITS.backPayDaysPerBatch;
  for (const change of changes) {
    if (verdicts.has(change.changeId)) continue;
    const backPayDays = countBackPayDays(bank, change, nowMs);
    if (backPayDays > remainingBackPayDays) {
      verdicts.set(change.changeId, TOO_MUCH_BACK_PAY);
      continue;
    }
    remainingBackPayDays -= backPayDays;
    const decision = decideOneChange(bank, change, session, nowMs);
    if (isRefusal(decision)) {
      verdicts.set(change.changeId, decision);
    } else {
      verdicts.set(change.changeId, { ok: true });
      batches.push(decision.rows);
      bank = decision.bank;
    }
  }
  return { bank, rows: mergeRows(batches), verdicts };
}
