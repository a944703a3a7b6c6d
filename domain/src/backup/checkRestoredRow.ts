import type { RowOf, TableName } from '../bank/tables';
import type { Day } from '../calendar/day';
import { getMonth, type Month } from '../calendar/month';
import { isManualKind } from '../ledger/transaction';
import { LIMITS } from '../limits';
import { getCurrencyScale } from '../money/currencies';
import { type Amount, getAmountMills, type Scale, toMills } from '../money/mills';
import { getPaydayAfter } from '../schedules/paydays';
import { BACKUP_LIMITS } from './backupFormat';

export interface RowCheckContext {
  /** Whether an earlier row of the backup has this id. */
  hasRow(table: TableName, id: string): boolean;
  latestDay: Day;
}

type RowCheck<Row> = (row: Row, context: RowCheckContext) => boolean;

const STORED_TIMESTAMP = /^(19[7-9]|2\d\d)\d-.{14}\.\d{3}Z$/;

const isTypedAmount = (amount: Amount) => getAmountMills(amount) <= LIMITS.amountMills;

const isBalance = (minor: number | null, scale: Scale) =>
  Math.abs(toMills(minor ?? 0, scale)) <= BACKUP_LIMITS.balanceMills;

const isPast = (month: Month | null, { latestDay }: RowCheckContext) =>
  month === null || month < getMonth(latestDay);

const ROW_CHECKS: { [Table in TableName]: RowCheck<RowOf<Table>> } = {
  families: (family, context) =>
    !family.deleted &&
    family.finestScale >= getCurrencyScale(family.currency) &&
    isPast(family.autoInterestThrough, context),
  members: () => true,
  children: (child) =>
    !child.deleted &&
    (child.teachingRate === null) === (child.teachingFrom === null) &&
    isTypedAmount({ amountMinor: child.teachingCapMinor ?? 0, scale: child.scale }),
  accounts: (account, context) =>
    !account.deleted &&
    account.balanceMinor >= 0 &&
    context.hasRow('children', account.childId) &&
    isPast(account.interestPaidThrough, context),
  imports: (record, context) =>
    record.rowCount <= LIMITS.familyRowCount &&
    record.accounts.length <= 2 * LIMITS.childCount &&
    record.accounts.every(
      ({ accountId, interestPaidThrough }) =>
        context.hasRow('accounts', accountId) && isPast(interestPaidThrough, context),
    ),
  interestRuns: (run, context) =>
    !run.deleted &&
    context.hasRow('accounts', run.accountId) &&
    isPast(run.month, context) &&
    [run.openingMinor, run.closingBeforeMinor, run.capMinor].every((minor) =>
      isBalance(minor, run.scale),
    ),
  transactions: (row, { hasRow, latestDay }) =>
    hasRow('accounts', row.accountId) &&
    (row.importId === null || hasRow('imports', row.importId)) &&
    (row.interestRunId === null || hasRow('interestRuns', row.interestRunId)) &&
    (row.counterpartId === null || isManualKind(row.kind)) &&
    row.date <= latestDay &&
    (isManualKind(row.kind) ? isTypedAmount(row) : isBalance(row.amountMinor, row.scale)),
  schedules: (schedule, { hasRow, latestDay }) =>
    hasRow('children', schedule.childId) &&
    isTypedAmount(schedule) &&
    (schedule.paidThrough ?? latestDay) <= latestDay &&
    schedule.nextPayday ===
      (schedule.paused ? null : getPaydayAfter(schedule, schedule.paidThrough)),
  goals: (goal, { hasRow }) => hasRow('children', goal.childId) && isTypedAmount(goal),
  jobs: (job, { hasRow }) =>
    (job.childId === null || hasRow('children', job.childId)) && isTypedAmount(job),
  requests: (request, { hasRow }) =>
    hasRow('children', request.childId) &&
    (request.jobId === null || hasRow('jobs', request.jobId)) &&
    isTypedAmount(request),
};

/** Checks the references and limits that a row's schema cannot express. */
export function isRestorableRow<Table extends TableName>(
  table: Table,
  row: RowOf<Table>,
  context: RowCheckContext,
): boolean {
  return (
    STORED_TIMESTAMP.test(row.createdAt) &&
    STORED_TIMESTAMP.test(row.updatedAt) &&
    (!('postedAt' in row) || STORED_TIMESTAMP.test(row.postedAt)) &&
    !context.hasRow(table, row.id) &&
    ROW_CHECKS[table](row, context)
  );
}
