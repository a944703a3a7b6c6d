import type { Bank } from '@bank/domain/bank/bank';
import type { Change } from '@bank/domain/changes/change';
import { isRefusal, type Refusal, refuseWithReason } from '@bank/domain/changes/refusal';
import {
  EMPTY_SCOPE,
  getCorrectionScope,
  getDirectScope,
  getInterestScope,
} from '@bank/domain/changes/scope';
import type { ChangeContext } from '@bank/domain/changes/tableRule';
import { decideInterestCommand } from '@bank/domain/interest/decideInterestCommand';
import type { AccountsCommand, InterestCommand } from '@bank/domain/interest/interestCommand';
import type { InterestRun } from '@bank/domain/interest/interestRun';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';
import type { LockedFamily } from '../bank/withFamilyLock';

/** `accountIds` lists the accounts that caused an ALREADY_CALCULATED refusal. */
export type InterestRefusal = Refusal & { accountIds?: string[] };
export type InterestResult = { ok: true; runs: InterestRun[] } | InterestRefusal;

async function decideAndWrite(
  family: LockedFamily,
  bank: Bank,
  command: InterestCommand,
  context: ChangeContext,
): Promise<InterestResult> {
  const decision = decideInterestCommand(bank, command, { ...context, createId });
  if (isRefusal(decision)) return decision;
  await family.writeRows(decision.rows);
  return { ok: true, runs: decision.runChanges.map(({ after }) => after) };
}

/** Loads one account at a time, so memory is bounded by the largest account, not by the family. */
async function postEachAccount(
  family: LockedFamily,
  command: AccountsCommand,
  context: ChangeContext,
): Promise<InterestResult> {
  const runs: InterestRun[] = [];
  const calculatedAccountIds: string[] = [];
  // Posting to one account changes no row that another account's calculation reads.
  const residentBank = await family.loadBank(EMPTY_SCOPE);
  for (const accountId of new Set(command.accountIds)) {
    const accountCommand = { ...command, accountIds: [accountId] };
    const bank = await family.loadBank(getInterestScope(accountCommand), residentBank);
    const result = await decideAndWrite(family, bank, accountCommand, context);
    if (result.ok) runs.push(...result.runs);
    else if (result.reason === 'ALREADY_CALCULATED') calculatedAccountIds.push(accountId);
    else return result;
  }
  if (calculatedAccountIds.length === 0) return { ok: true, runs };
  return { ...refuseWithReason('ALREADY_CALCULATED'), accountIds: calculatedAccountIds };
}

/** Posts `command` for all of its accounts, or for none when any of them refuses it. */
export async function postInterest(
  family: LockedFamily,
  command: AccountsCommand,
  context: ChangeContext,
): Promise<InterestResult> {
  await sql`savepoint before_interest`.execute(family.db);
  const result = await postEachAccount(family, command, context);
  if (!result.ok) await sql`rollback to savepoint before_interest`.execute(family.db);
  return result;
}

/** Applies `change`, in a closed month too, and recalculates the months that it affects. */
export async function postCorrection(
  family: LockedFamily,
  change: Change,
  context: ChangeContext,
): Promise<InterestResult> {
  const directBank = await family.loadBank(getDirectScope([change]));
  const scope = getCorrectionScope(directBank, change, context.nowMs);
  const bank = await family.loadBank(scope, directBank);
  return decideAndWrite(family, bank, { type: 'CORRECT', change }, context);
}
