import type { Bank } from '../bank/bank';
import { getFamilyScale, getLedger } from '../bank/queries';
import { toAmount } from '../money/mills';
import type {
  ImportFailure,
  ImportOutcome,
  ImportProblem,
  ImportReading,
} from '../protocol/imports';
import { IMPORT_LIMITS } from './importLimits';
import type { AccountPlan } from './planAccountImport';
import { getExcerpt, type SheetRow } from './sheet';

const { listedCount } = IMPORT_LIMITS;

function describeAccount(plan: AccountPlan, before: Bank, after: Bank) {
  const { account } = getLedger(after, plan.accountId);
  return {
    accountId: account.id,
    childName: after.children.get(account.childId)?.name ?? '',
    type: account.type,
    isNewChild: !before.children.get(account.childId),
    newCount: plan.newEntries.length,
    closingBalanceMinor: account.balanceMinor,
    scale: account.scale,
    lastInterestMonth: plan.lastInterestMonth,
    interestPaidThrough: plan.interestPaidThrough,
  };
}

export function describeOutcome(
  plans: readonly AccountPlan[],
  skippedRows: readonly SheetRow[],
  { before, after }: { before: Bank; after: Bank },
): ImportOutcome {
  const newEntries = plans.flatMap((plan) => plan.newEntries);
  const duplicates = plans.flatMap((plan) => plan.duplicates);
  const listed = newEntries.concat(duplicates).slice(0, listedCount);
  return {
    newCount: newEntries.length,
    duplicateCount: duplicates.length,
    accounts: plans.map((plan) => describeAccount(plan, before, after)),
    rows: listed.map(({ line, accountId, date, kind, mills, note, isDuplicate }) => {
      const amount = toAmount(Math.abs(mills), getFamilyScale(after));
      return { line, accountId, date, kind, ...amount, note, isDuplicate };
    }),
    skippedCount: skippedRows.length,
    skippedRows: skippedRows.slice(0, listedCount).map(({ line, cells }) => ({
      line,
      text: getExcerpt(cells.filter((cell) => cell !== '').join(' · ')),
    })),
  };
}

function formatProblem({ line, message }: ImportProblem): string {
  return line === null ? message : `Line ${line}: ${message}`;
}

export function describeFailure(
  problems: readonly ImportProblem[],
  reading: ImportReading | null,
): ImportFailure {
  const sorted = [...problems].sort((left, right) => (left.line ?? 0) - (right.line ?? 0));
  return {
    message: sorted[0] ? formatProblem(sorted[0]) : '',
    problemCount: problems.length,
    problems: sorted.slice(0, listedCount),
    reading,
  };
}
