import { type Bank, EMPTY_BANK, putRows } from '@bank/domain/bank/bank';
import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { getMonth } from '@bank/domain/calendar/month';
import { type BankScope, type LedgerScope, RESIDENT_TABLES } from '@bank/domain/changes/scope';
import type { Db } from '../database/Tables';
import { type RowSelection, selectRows } from './selectRows';

const RESIDENT_SELECTIONS: RowSelection[] = RESIDENT_TABLES.map((table) => ({
  table,
  where: () => 'true',
}));

function listLedgerSelections({ accountIds, afterDay }: LedgerScope): RowSelection[] {
  return [
    {
      table: 'transactions',
      isIndexed: true,
      where: (bind) =>
        `account_id = any(${bind(accountIds)}) and date > ${bind(afterDay)} and not deleted`,
    },
    {
      table: 'interestRuns',
      isIndexed: true,
      where: (bind) =>
        `account_id = any(${bind(accountIds)}) and month >= ${bind(getMonth(afterDay))} and not deleted`,
    },
  ];
}

function listScopeSelections(scope: BankScope): RowSelection[] {
  const selections = scope.ledgers.flatMap(listLedgerSelections);
  for (const table of TABLE_NAMES) {
    const ids = scope.ids[table];
    if (ids) selections.push({ table, isIndexed: true, where: (bind) => `id = any(${bind(ids)})` });
    if (scope.liveTables.includes(table)) selections.push({ table, where: () => 'not deleted' });
  }
  if (scope.waitingRequests) {
    selections.push({ table: 'requests', where: () => `status = 'WAITING' and not deleted` });
  }
  return selections;
}

/** Loads the resident tables and `scope`, or adds `scope` to the already loaded `base`. */
export async function loadBank(
  db: Db,
  familyId: string,
  scope: BankScope,
  base?: Bank,
): Promise<Bank> {
  const selections = [...(base ? [] : RESIDENT_SELECTIONS), ...listScopeSelections(scope)];
  if (base && selections.length === 0) return base;
  return putRows(base ?? EMPTY_BANK, await selectRows(db, familyId, selections));
}
