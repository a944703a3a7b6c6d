import type { Bank } from '../bank/bank';
import { deriveId } from '../bank/deriveId';
import { getFamilyToday, listChildLedgers } from '../bank/queries';
import type { Day } from '../calendar/day';
import { createDraft, type Draft, stageRows } from '../changes/draft';
import { createTransaction, type Transaction } from '../ledger/transaction';
import { getPaydayAfter, listPaydays, splitPayment } from './paydays';
import type { Schedule } from './schedule';

/** The rows take the schedule's `updatedAt`, so they never supersede a queued edit of back pay. */
function createPayment(bank: Bank, schedule: Schedule, date: Day): Transaction[] {
  const shares = splitPayment(schedule);
  return listChildLedgers(bank, schedule.childId)
    .filter(({ account }) => shares[account.type] > 0)
    .map(({ account }) => {
      const id = deriveId('pocket-money', schedule.id, date, account.type);
      const amount = { amountMinor: shares[account.type], scale: schedule.scale };
      const fields = { id, accountId: account.id, date, note: 'Pocket money', ...amount };
      return createTransaction({ ...fields, kind: 'LODGEMENT' }, schedule.updatedAt);
    });
}

/** Returns the lodgements due by `nowMs`, and `schedule` advanced past them. */
export function settleSchedule(
  bank: Bank,
  schedule: Schedule,
  nowMs: number,
): { schedule: Schedule; payments: Transaction[] } {
  if (schedule.paused) return { schedule: { ...schedule, nextPayday: null }, payments: [] };
  const paydays = listPaydays(schedule, schedule.paidThrough, getFamilyToday(bank, nowMs));
  const paidThrough = paydays[paydays.length - 1] ?? schedule.paidThrough;
  return {
    // `updatedAt` stays, so that a payday never supersedes a parent's queued edit.
    schedule: { ...schedule, paidThrough, nextPayday: getPaydayAfter(schedule, paidThrough) },
    payments: paydays.flatMap((date) => createPayment(bank, schedule, date)),
  };
}

/** Posts all pocket money that is due. `bank` needs its live schedules, but no transactions. */
export function settleSchedules(bank: Bank, nowMs: number): Draft {
  const settlements = bank.schedules
    .listLive()
    .map((schedule) => settleSchedule(bank, schedule, nowMs))
    .filter(({ payments }) => payments.length > 0);
  return stageRows(createDraft(bank), {
    schedules: settlements.map(({ schedule }) => schedule),
    transactions: settlements.flatMap(({ payments }) => payments),
  });
}
