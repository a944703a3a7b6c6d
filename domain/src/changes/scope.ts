import { type Bank, getTable } from '../bank/bank';
import { daySchema, idSchema } from '../bank/fields';
import { findFamily, getFamilyToday } from '../bank/queries';
import type { TableName } from '../bank/tables';
import { addDays, type Day } from '../calendar/day';
import { getFirstDay, getMonth, type Month } from '../calendar/month';
import { TIME_ZONE_MARGIN_DAYS } from '../calendar/timeZone';
import type { AccountsCommand } from '../interest/interestCommand';
import { getJobPaymentId } from '../jobs/job';
import { LIMITS } from '../limits';
import type { Change } from './change';

/** Every operation needs all rows of these small tables, deleted ones included. */
export const RESIDENT_TABLES = ['families', 'children', 'accounts'] as const;

/** For these accounts: live transactions after `afterDay`, and live runs from its month on. */
export interface LedgerScope {
  accountIds: string[];
  afterDay: Day;
}

/** The rows, beyond RESIDENT_TABLES, that the server loads so that a rule sees all it reads. */
export interface BankScope {
  /** Rows by id, deleted or not. */
  ids: Partial<Record<TableName, string[]>>;
  /** Tables of which every live row is needed. */
  liveTables: TableName[];
  waitingRequests: boolean;
  ledgers: LedgerScope[];
}

export const EMPTY_SCOPE: BankScope = {
  ids: {},
  liveTables: [],
  waitingRequests: false,
  ledgers: [],
};

/** As `afterDay`, selects an account's whole history. */
const BEFORE_ALL_DAYS = addDays(LIMITS.earliestDay, -1);

const DAY_FIELDS = ['date', 'boughtOn', 'decidedOn', 'resumedOn', 'nextPayday'];

const LIVE_TABLES: Partial<Record<TableName, TableName[]>> = {
  schedules: ['schedules'],
  goals: ['goals'],
  jobs: ['jobs'],
  requests: ['goals'],
  imports: ['imports'],
};

function listLiveTables({ table, row }: Change): TableName[] {
  if (table === 'children' && row.deleted) return ['schedules', 'goals', 'jobs', 'requests'];
  return LIVE_TABLES[table] ?? [];
}

/** The usual batch is one entry. Unless it is a transfer, it names the only ledger that it reads. */
function findSingleEntryScope([change, ...others]: readonly Change[]): LedgerScope | undefined {
  const isSingleTransaction = change?.table === 'transactions' && others.length === 0;
  if (!isSingleTransaction || change.row.counterpartId) return undefined;
  const accountId = idSchema.safeParse(change.row.accountId).data;
  const afterDay = daySchema.safeParse(change.row.date).data;
  return accountId && afterDay ? { accountIds: [accountId], afterDay } : undefined;
}

/** The first of two loads for a batch of changes: what the changes name directly. */
export function getDirectScope(changes: readonly Change[]): BankScope {
  const ids: BankScope['ids'] = {};
  for (const { table, row } of changes) (ids[table] ??= []).push(row.id);
  const liveTables = [...new Set(changes.flatMap(listLiveTables))];
  const entryScope = findSingleEntryScope(changes);
  return {
    ids,
    liveTables,
    waitingRequests: 'requests' in ids,
    ledgers: entryScope ? [entryScope] : [],
  };
}

/** Lists the values of `field` in a change and in the stored row that it addresses. */
function listValues(bank: Bank, { table, row }: Change, field: string): unknown[] {
  const stored: Record<string, unknown> | undefined = getTable(bank, table).get(row.id);
  return [row[field], stored?.[field]].filter((value) => value !== undefined && value !== null);
}

const keepIds = (values: unknown[]) =>
  values.flatMap((value) => idSchema.safeParse(value).data ?? []);
const keepDays = (values: unknown[]) =>
  values.flatMap((value) => daySchema.safeParse(value).data ?? []);

function listAffectedChildIds(bank: Bank, change: Change): string[] {
  if (change.table === 'children') return [change.row.id];
  const imported =
    change.table === 'imports' ? bank.imports.get(change.row.id)?.accounts : undefined;
  const accountIds =
    imported?.map(({ accountId }) => accountId) ?? keepIds(listValues(bank, change, 'accountId'));
  const ownerIds = accountIds.flatMap((id) => bank.accounts.get(id)?.childId ?? []);
  return [...ownerIds, ...keepIds(listValues(bank, change, 'childId'))];
}

function listAffectedDays(bank: Bank, change: Change): Day[] {
  const { table, row } = change;
  if (row.deleted && (table === 'children' || table === 'imports')) return [BEFORE_ALL_DAYS];
  const run = table === 'interestRuns' ? bank.interestRuns.get(row.id) : undefined;
  if (run) return [getFirstDay(run.month)];
  const backPayStart = table === 'schedules' ? [row.startDate] : [];
  return keepDays([
    ...backPayStart,
    ...DAY_FIELDS.flatMap((field) => listValues(bank, change, field)),
  ]);
}

function listDependentIds(bank: Bank, changes: readonly Change[]): BankScope['ids'] {
  const ids: BankScope['ids'] = {};
  const addId = (table: TableName, id: string) => (ids[table] ??= []).push(id);
  for (const change of changes) {
    for (const id of keepIds(listValues(bank, change, 'counterpartId'))) addId('transactions', id);
    for (const id of keepIds(listValues(bank, change, 'copyOfId'))) addId('transactions', id);
    for (const id of keepIds(listValues(bank, change, 'jobId'))) {
      addId('jobs', id);
      // The job is not loaded yet, so the payment id is derived for both values of `repeat`.
      for (const week of keepDays(listValues(bank, change, 'week'))) {
        addId('transactions', getJobPaymentId({ id, repeat: 'ONCE' }, week));
        addId('transactions', getJobPaymentId({ id, repeat: 'WEEKLY' }, week));
      }
    }
  }
  return ids;
}

/** One scope for each affected child, so that an old date loads only that child's history. */
function listLedgerScopes(bank: Bank, changes: readonly Change[], today: Day): LedgerScope[] {
  const effects = changes.map((change) => ({
    childIds: listAffectedChildIds(bank, change),
    days: listAffectedDays(bank, change),
  }));
  const accounts = bank.accounts.listLive();

  return [...new Set(effects.flatMap(({ childIds }) => childIds))].map((childId) => {
    // An edit of a row that the same batch creates names no child, so its days apply to all.
    const afterDay = effects
      .filter(({ childIds }) => childIds.length === 0 || childIds.includes(childId))
      .flatMap(({ days }) => days)
      .reduce((earliest, day) => (day < earliest ? day : earliest), today);
    const accountIds = accounts
      .filter((account) => account.childId === childId)
      .map(({ id }) => id);
    return { accountIds, afterDay };
  });
}

function getAffectedScope(bank: Bank, changes: readonly Change[], nowMs: number): BankScope {
  if (!findFamily(bank)) return EMPTY_SCOPE;
  const movesZone = changes.some(({ row }) => 'timeZone' in row);
  const today = addDays(getFamilyToday(bank, nowMs), movesZone ? -TIME_ZONE_MARGIN_DAYS : 0);
  const ledgers = listLedgerScopes(bank, changes, today);
  return { ...EMPTY_SCOPE, ids: listDependentIds(bank, changes), ledgers };
}

/**
 * The second load: what depends on the stored rows in `bank`. It omits what the first load brought,
 * so `bank` must hold `getDirectScope` of these same `changes`.
 */
export function getDependentScope(
  bank: Bank,
  changes: readonly Change[],
  nowMs: number,
): BankScope {
  const isSingleNewEntry =
    findSingleEntryScope(changes) && changes.every(({ row }) => !bank.transactions.get(row.id));
  if (isSingleNewEntry) return { ...EMPTY_SCOPE, ids: listDependentIds(bank, changes) };
  return getAffectedScope(bank, changes, nowMs);
}

function getDayBeforeMonth(month: Month): Day {
  return addDays(getFirstDay(month), -1);
}

/** The scope of RUN, CATCH_UP and RECALCULATE. It includes the schedules to settle beforehand. */
export function getInterestScope({ type, accountIds, month }: AccountsCommand): BankScope {
  const afterDay = type === 'CATCH_UP' ? BEFORE_ALL_DAYS : getDayBeforeMonth(month);
  return {
    ...EMPTY_SCOPE,
    liveTables: ['schedules'],
    ledgers: [{ accountIds: [...accountIds], afterDay }],
  };
}

/** The second load of a correction: like `getDependentScope`, widened to whole months. */
export function getCorrectionScope(bank: Bank, change: Change, nowMs: number): BankScope {
  const scope = getAffectedScope(bank, [change], nowMs);
  const ledgers = scope.ledgers.map(({ accountIds, afterDay }) => ({
    accountIds,
    afterDay: getDayBeforeMonth(getMonth(afterDay)),
  }));
  return { ...scope, liveTables: ['schedules'], ledgers };
}
