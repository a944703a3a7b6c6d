import type { Bank } from '@bank/domain/bank/bank';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { settleSchedules } from '@bank/domain/schedules/settleSchedules';
import type { LockedFamily } from '../bank/withFamilyLock';

/** Posts the pocket money that is due by `nowMs`, and returns the resident tables afterwards. */
export async function payPocketMoney(family: LockedFamily, nowMs: number): Promise<Bank> {
  const bank = await family.loadBank({ ...EMPTY_SCOPE, liveTables: ['schedules'] });
  const settlement = settleSchedules(bank, nowMs);
  await family.writeRows(settlement.rows);
  return settlement.bank;
}
