import type { Bank } from '../bank/bank';
import { getFamily, getFamilyToday, getLedger } from '../bank/queries';
import { getLastCompletedMonth, getMonth, type Month } from '../calendar/month';
import { isManualKind, type Transaction } from '../ledger/transaction';
import type { ImportOptions, ImportProblem } from '../protocol/imports';
import { getBalanceBefore, listClosedMonthProblems } from './checkAgainstLedger';
import { checkBalanceColumn } from './checkBalanceColumn';
import { type AccountEntry, getEarliestDay } from './fileEntry';
import { findDuplicates, type IdentifiedEntry } from './findDuplicates';
import { checkPaidThrough } from './interestPaidThrough';
import { isProblem } from './readRow';

/** What an import does to one account. */
export interface AccountPlan {
  accountId: string;
  newEntries: IdentifiedEntry[];
  duplicates: IdentifiedEntry[];
  lastInterestMonth: Month | null;
  interestPaidThrough: Month | null;
  problems: ImportProblem[];
}

interface PlanContext {
  bank: Bank;
  options: ImportOptions;
  importId: string;
  nowMs: number;
  /** The deleted transactions of imports that are not undone. */
  deletedImports: readonly Transaction[];
}

export function planAccountImport(
  accountId: string,
  fileEntries: readonly AccountEntry[],
  { bank, options, importId, nowMs, deletedImports }: PlanContext,
): AccountPlan {
  const ledger = getLedger(bank, accountId);
  const checked = checkBalanceColumn(fileEntries, {
    priorMills: getBalanceBefore(ledger, getEarliestDay(fileEntries)),
    scale: getFamily(bank).finestScale,
    fixes: options.fixes ?? [],
  });
  const deleted = deletedImports.filter((row) => row.accountId === accountId);
  const known = ledger.transactions.concat(deleted);
  const entries = findDuplicates(isProblem(checked) ? fileEntries : checked, known, importId);
  const newEntries = entries.filter((entry) => !entry.isDuplicate);

  const interestEntries = newEntries.filter(({ kind }) => !isManualKind(kind));
  const interestMonths = interestEntries.map(({ date }) => getMonth(date)).sort();
  const lastInterestMonth = interestMonths.pop() ?? null;
  const lastCompletedMonth = getLastCompletedMonth(getFamilyToday(bank, nowMs));
  const isInterestCurrent = lastInterestMonth !== null && lastInterestMonth > lastCompletedMonth;
  // An account that gets no entries is left as it is.
  const requested = newEntries.length > 0 ? options.interestPaidThrough : undefined;

  return {
    accountId,
    newEntries,
    duplicates: entries.filter((entry) => entry.isDuplicate),
    lastInterestMonth,
    interestPaidThrough: requested ?? (isInterestCurrent ? lastCompletedMonth : lastInterestMonth),
    problems: [
      ...(isProblem(checked) ? [checked] : []),
      ...(requested ? checkPaidThrough(requested, lastInterestMonth, lastCompletedMonth) : []),
      ...listClosedMonthProblems(ledger, newEntries),
    ],
  };
}
