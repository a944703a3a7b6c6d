import type { Bank } from '../bank/bank';
import { createRowFields } from '../bank/fields';
import { getLedger } from '../bank/queries';
import type { Rows } from '../bank/tables';
import { truncateText } from '../bank/text';
import { checkDraft, createDraft, type Draft, stageRows } from '../changes/draft';
import { isRefusal } from '../changes/refusal';
import { groupBy } from '../groupBy';
import type { Account } from '../ledger/account';
import { LIMITS } from '../limits';
import type { ImportOptions, ImportOutcome, ImportProblem } from '../protocol/imports';
import { settleSchedules } from '../schedules/settleSchedules';
import { findBalanceProblem } from './checkAgainstLedger';
import { createImportedTransactions } from './createImportedTransactions';
import { describeOutcome } from './describeOutcome';
import { type AccountPlan, planAccountImport } from './planAccountImport';
import type { ReadEntries } from './readEntries';
import { type ImportContext, routeEntries } from './routeEntries';

export type ImportDecision =
  | (Draft & { importId: string | null; outcome: ImportOutcome })
  | { ok: false; problems: ImportProblem[] };

function closeMonths(bank: Bank, { accountId, interestPaidThrough }: AccountPlan): Account {
  const { account } = getLedger(bank, accountId);
  const isLater = (interestPaidThrough ?? '') > (account.interestPaidThrough ?? '');
  return isLater ? { ...account, interestPaidThrough } : account;
}

function createImportRows(
  bank: Bank,
  plans: readonly AccountPlan[],
  { importId, fileName }: { importId: string; fileName: string },
  context: ImportContext,
): Rows {
  const entries = plans.flatMap((plan) => plan.newEntries);
  const record = {
    ...createRowFields(importId, new Date(context.nowMs).toISOString()),
    fileName: truncateText(fileName, LIMITS.noteLength),
    rowCount: entries.length,
    accounts: plans.map(({ accountId, interestPaidThrough }) => ({
      accountId,
      interestPaidThrough,
    })),
  };
  return {
    imports: [record],
    accounts: plans.map((plan) => closeMonths(bank, plan)),
    transactions: createImportedTransactions(bank, entries, importId, context),
  };
}

/**
 * Returns the rows that importing `file` writes together, or every problem that prevents it. `bank`
 * needs its live schedules and imports, every transaction of those imports, and the ledgers
 * of the file's accounts from its first day on.
 */
export function decideImport(
  bank: Bank,
  file: ReadEntries,
  options: ImportOptions,
  context: ImportContext,
): ImportDecision {
  if (file.problems.length > 0) return { ok: false, problems: file.problems };
  // Pocket money that is due must be posted before the import closes its month.
  const settled = settleSchedules(bank, context.nowMs);
  const chosen = options.accountId ? getLedger(bank, options.accountId).account : undefined;
  const routing = routeEntries(settled.bank, file.entries, chosen, context);
  if (!routing.ok) return { ok: false, problems: [routing.problem] };
  const prepared = stageRows(settled, routing.draft.rows);

  const importId = context.createId();
  const deletedImports = bank.transactions
    .listAll()
    .filter((row) => row.deleted && row.importId !== null && bank.imports.getLive(row.importId));
  const { nowMs } = context;
  const planContext = { bank: prepared.bank, options, importId, nowMs, deletedImports };
  const plans = [...groupBy(routing.entries, (entry) => entry.accountId)].map(
    ([accountId, entries]) => planAccountImport(accountId, entries, planContext),
  );
  const planProblems = plans.flatMap((plan) => plan.problems);
  if (planProblems.length > 0) return { ok: false, problems: planProblems };

  const describeImport = (after: Bank) =>
    describeOutcome(plans, file.skippedRows, { before: bank, after });
  const changing = plans.filter((plan) => plan.newEntries.length > 0);
  if (changing.length === 0) {
    return { ...createDraft(bank), importId: null, outcome: describeImport(prepared.bank) };
  }

  const identity = { importId, fileName: options.fileName ?? '' };
  const draft = stageRows(prepared, createImportRows(prepared.bank, changing, identity, context));
  const problems = changing.flatMap(
    (plan) => findBalanceProblem(getLedger(draft.bank, plan.accountId), plan.newEntries) ?? [],
  );
  if (problems.length > 0) return { ok: false, problems };
  const checked = checkDraft(bank, draft);
  if (isRefusal(checked))
    return { ok: false, problems: [{ line: null, message: checked.message }] };
  return { ...draft, importId, outcome: describeImport(draft.bank) };
}
