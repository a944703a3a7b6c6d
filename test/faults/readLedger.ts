import type { ApiClient } from '../../dev/api/apiClient';
import { pullPage } from '../support/changes';

/** Returns the ids of the family's transactions, and the sum of its accounts' balances. */
export async function readLedger(client: ApiClient) {
  const { accounts, transactions } = await pullPage(client);
  return {
    transactionIds: transactions.map(({ id }) => id),
    balanceMinor: accounts.reduce((sum, account) => sum + account.balanceMinor, 0),
  };
}
