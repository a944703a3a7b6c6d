import type { Month } from '@bank/domain/calendar/month';
import type { ManualKind } from '@bank/domain/ledger/transaction';

export type LedgerParams = {
  Account: { accountId: string; month?: Month };
  NewTransaction: { accountId: string; kind: ManualKind };
  /** `accountId` is the account that the money leaves. */
  Transfer: { accountId: string };
  EditTransaction: { transactionId: string };
  /** `changeId` names a refused change to the `transactions` table. */
  RetryTransaction: { changeId: string };
  /** `changeId` names a change that was refused with MONTH_CLOSED. */
  Correction: { changeId: string };
  Search: { accountId: string };
  Summaries: { accountId: string };
  Interest: undefined;
  PocketMoney: { childId: string };
};

export const ledgerRoutes = {};
