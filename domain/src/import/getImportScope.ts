import type { Bank } from '../bank/bank';
import { addDays } from '../calendar/day';
import { type BankScope, EMPTY_SCOPE } from '../changes/scope';
import { findChildByName } from '../family/childName';
import { type FileEntry, getEarliestDay } from './fileEntry';

/** The live rows that `decideImport` reads. `bank` holds the resident tables. */
export function getImportScope(
  bank: Bank,
  entries: readonly FileEntry[],
  accountId: string | undefined,
): BankScope {
  if (entries.length === 0) return EMPTY_SCOPE;
  const names = [...new Set(entries.map(({ childName }) => childName))];
  const childIds = new Set(names.map((name) => findChildByName(bank, name)?.id));
  if (accountId) childIds.add(bank.accounts.get(accountId)?.childId);

  const accounts = bank.accounts.listLive().filter(({ childId }) => childIds.has(childId));
  const afterDay = addDays(getEarliestDay(entries), -1);
  return {
    ...EMPTY_SCOPE,
    liveTables: ['schedules', 'imports'],
    ledgers: [{ accountIds: accounts.map(({ id }) => id), afterDay }],
  };
}
