import type { Bank } from '@bank/domain/bank/bank';
import { getFamily, getFamilyToday } from '@bank/domain/bank/queries';
import type { Actor } from '@bank/domain/family/actor';
import { getAutoInterestMonth } from '@bank/domain/interest/backlog';
import type { LockedFamily } from '../bank/withFamilyLock';
import { postInterest } from '../interest/postInterest';
import { payPocketMoney } from './payPocketMoney';

async function payAutomaticInterest(
  family: LockedFamily,
  bank: Bank,
  nowMs: number,
): Promise<void> {
  const familyRow = getFamily(bank);
  const month = getAutoInterestMonth(getFamilyToday(bank, nowMs));
  if (!familyRow.autoInterest || (familyRow.autoInterestThrough ?? '') >= month) return;

  const actor: Actor = { id: familyRow.ownerUserId, role: 'OWNER' };
  // An account whose recalculation would overdraw it is refused, and stays waiting for a parent.
  for (const accountId of bank.ledgers.keys()) {
    await postInterest(
      family,
      { type: 'CATCH_UP', accountIds: [accountId], month },
      { actor, nowMs },
    );
  }
  // `updatedAt` stays, so that this write never supersedes a parent's queued edit.
  await family.writeRows({ families: [{ ...familyRow, autoInterestThrough: month }] });
}

/** Posts what is due by `nowMs`. It decides under the lock, so a second call posts nothing. */
export async function settleFamily(family: LockedFamily, nowMs: number): Promise<void> {
  const bank = await payPocketMoney(family, nowMs);
  await payAutomaticInterest(family, bank, nowMs);
}
