import { EMPTY_BANK } from '@bank/domain/bank/bank';
import type { Change } from '@bank/domain/changes/change';
import { decideChange } from '@bank/domain/changes/decideChange';
import { getDependentScope, getDirectScope } from '@bank/domain/changes/scope';
import { claimReceipts, type ReceiptScope, saveReceipts } from '../bank/receipts';
import { type LockedFamily, withMemberLock } from '../bank/withFamilyLock';
import { AlreadyMemberError, FamilyIdTakenError, withNewFamily } from '../bank/withNewFamily';
import { UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { findSession, type Session } from '../sessions/findSession';
import { type BatchDecision, type ChangeVerdict, decideBatch } from './decideBatch';

async function applyToFamily(
  context: ServerContext,
  family: LockedFamily,
  session: Session,
  changes: Change[],
): Promise<BatchDecision> {
  const nowMs = context.clock.now().getTime();
  const receiptScope: ReceiptScope = { actorId: session.actor.id, kind: 'CHANGE' };
  const changeIds = changes.map(({ changeId }) => changeId);
  const [receipts, directBank] = await Promise.all([
    claimReceipts<ChangeVerdict>(family, receiptScope, changeIds),
    family.loadBank(getDirectScope(changes)),
  ]);
  const newChanges = changes.filter(({ changeId }) => !receipts.has(changeId));

  const bank = await family.loadBank(getDependentScope(directBank, changes, nowMs), directBank);
  const decision = decideBatch(bank, newChanges, { ...session, familyId: family.familyId }, nowMs);

  await family.writeRows(decision.rows);
  const refusals = [...decision.verdicts].filter(([, verdict]) => !verdict.ok);
  await saveReceipts(family, receiptScope, new Map(refusals));
  return { ...decision, verdicts: new Map([...receipts, ...decision.verdicts]) };
}

/** Creates the family of the first valid Setup with an unused id, or else refuses everything. */
async function applyBeforeSetup(
  context: ServerContext,
  session: Session,
  changes: Change[],
): Promise<BatchDecision> {
  const { actor } = session;
  const nowMs = context.clock.now().getTime();
  const setups = changes.filter((change) => decideChange(EMPTY_BANK, change, { actor, nowMs }).ok);

  for (const setup of setups) {
    try {
      return await withNewFamily(context, { userId: actor.id, familyId: setup.row.id }, (family) =>
        applyToFamily(context, family, session, changes),
      );
    } catch (error) {
      if (error instanceof AlreadyMemberError) return applyAfterLostRace(context, session, changes);
      if (!(error instanceof FamilyIdTakenError)) throw error;
    }
  }
  return decideBatch(EMPTY_BANK, changes, session, nowMs);
}

/** Another device of the user set up or joined a family after `staleSession` was resolved. */
async function applyAfterLostRace(
  context: ServerContext,
  staleSession: Session,
  changes: Change[],
): Promise<BatchDecision> {
  const session = await findSession(context, { sid: staleSession.id, sub: staleSession.actor.id });
  if (!session) throw new UnauthorizedError();
  return applyChanges(context, session, changes);
}

/** Decides and writes `changes`, with their receipts, in one transaction. */
export function applyChanges(
  context: ServerContext,
  session: Session,
  changes: Change[],
): Promise<BatchDecision> {
  const { familyId, actor } = session;
  if (familyId === null) return applyBeforeSetup(context, session, changes);
  return withMemberLock(context, { familyId, actor }, (family) =>
    applyToFamily(context, family, session, changes),
  );
}
