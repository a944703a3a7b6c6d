import type * as z from 'zod';
import type { Bank } from '../bank/bank';
import { deriveId } from '../bank/deriveId';
import { createRowFields, daySchema, markDeleted } from '../bank/fields';
import { getFamilyToday, listSchedules } from '../bank/queries';
import { mergeRows, type Rows } from '../bank/tables';
import { addDays, type Day } from '../calendar/day';
import {
  checkReference,
  checkUnchanged,
  requireFields,
  resolveAmount,
} from '../changes/fieldChecks';
import {
  isRefusal,
  type Refusal,
  refuseWithReason,
  refuseAtLimit,
  refuseInvalid,
} from '../changes/refusal';
import type { RuleContext, TableRule } from '../changes/tableRule';
import { checkMonthsOpen } from '../ledger/postEntry';
import { LIMITS } from '../limits';
import { type Schedule, scheduleSchema } from './schedule';
import { settleSchedule } from './settleSchedules';

const patchSchema = scheduleSchema
  .pick({
    childId: true,
    amountMinor: true,
    scale: true,
    every: true,
    startDate: true,
    savingsPercent: true,
    paused: true,
  })
  .extend({ resumedOn: daySchema })
  .partial();

/** Two parents who each set up a child's pocket money offline get one schedule, not two. */
export function getNewScheduleId(bank: Bank, childId: string): string {
  const earlier = bank.schedules.listAll().filter((schedule) => schedule.childId === childId);
  return deriveId('schedule', childId, String(earlier.length));
}

function saveWithBackPay(saved: Schedule, { bank, nowMs }: RuleContext): Rows | Refusal {
  const { schedule, payments } = settleSchedule(bank, saved, nowMs);
  if (checkMonthsOpen(payments, { bank, isCorrection: false })) {
    const refusal = refuseWithReason('MONTH_CLOSED', 'startDate');
    return { ...refusal, message: `${refusal.message}. Start after the last calculated month` };
  }
  return { schedules: [schedule], transactions: payments };
}

/** Once a schedule has started, new terms and a resumption apply from `fromDay` on. */
function getPaidThroughAfterEdit({ startDate, paidThrough }: Schedule, fromDay: Day): Day | null {
  if (paidThrough === null && startDate >= fromDay) return null;
  const previousDay = addDays(fromDay, -1);
  return paidThrough !== null && paidThrough > previousDay ? paidThrough : previousDay;
}

export const scheduleRule: TableRule<Schedule, z.infer<typeof patchSchema>> = {
  patchSchema,

  create(id, { resumedOn, ...patch }, context) {
    const { bank, timestamp } = context;
    const fields = requireFields(patch, ['childId', 'every', 'startDate']);
    if (isRefusal(fields)) return fields;
    if (resumedOn) return refuseInvalid('resumedOn', 'resumedOn needs an existing schedule');
    const amount =
      checkReference(bank.children.get(fields.childId), 'childId') ?? resolveAmount(bank, patch);
    if (isRefusal(amount)) return amount;
    if (listSchedules(bank, fields.childId).length >= LIMITS.schedulesPerChild) {
      return refuseAtLimit(`A child can have up to ${LIMITS.schedulesPerChild} pocket money plans`);
    }
    const defaults = { savingsPercent: 0, paused: false, paidThrough: null, nextPayday: null };
    return saveWithBackPay(
      { ...createRowFields(id, timestamp), ...defaults, ...fields, ...amount },
      context,
    );
  },

  update(current, { resumedOn, ...patch }, context) {
    const { bank, nowMs, timestamp } = context;
    const amount =
      checkUnchanged(current, patch, ['childId']) ?? resolveAmount(bank, patch, current);
    if (isRefusal(amount)) return amount;
    const today = getFamilyToday(bank, nowMs);
    const fromDay = current.paused && resumedOn ? resumedOn : today;
    if (fromDay > today) return refuseWithReason('FUTURE_DATE', 'resumedOn');
    const due = settleSchedule(bank, current, nowMs);
    const paidThrough = getPaidThroughAfterEdit(due.schedule, fromDay);
    const rows = saveWithBackPay(
      { ...current, ...patch, ...amount, paidThrough, updatedAt: timestamp },
      context,
    );
    return isRefusal(rows) ? rows : mergeRows([{ transactions: due.payments }, rows]);
  },

  remove(current, { bank, nowMs, timestamp }) {
    const { schedule, payments } = settleSchedule(bank, current, nowMs);
    return { schedules: [markDeleted(schedule, timestamp)], transactions: payments };
  },
};
