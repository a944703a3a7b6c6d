import type { Month } from '@bank/domain/calendar/month';
import type { ManualKind } from '@bank/domain/ledger/transaction';
import type { RouteDefinitions } from '../RouteDefinition';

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
  /** Without `scheduleId` it opens the child's first schedule, or a new one. */
  PocketMoney: { childId: string; scheduleId?: string };
};

export const ledgerRoutes: RouteDefinitions<LedgerParams> = {
  Account: {
    path: 'account/:accountId',
    title: 'Account',
    audiences: ['parent'],
    load: async () => (await import('../../screens/account/AccountScreen')).AccountScreen,
  },
  NewTransaction: {
    path: 'account/:accountId/new',
    title: 'New entry',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/transaction-form/transactionScreens')).NewTransactionScreen,
  },
  Transfer: {
    path: 'account/:accountId/move',
    title: 'Move money',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/transaction-form/transactionScreens')).TransferScreen,
  },
  EditTransaction: {
    path: 'entry/:transactionId',
    title: 'Edit entry',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/transaction-form/transactionScreens')).EditTransactionScreen,
  },
  RetryTransaction: {
    path: 'refused/:changeId/edit',
    title: 'Edit and try again',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/transaction-form/transactionScreens')).RetryTransactionScreen,
  },
  Correction: {
    path: 'refused/:changeId/correct',
    title: 'Correction',
    audiences: ['parent'],
    load: async () => (await import('../../screens/correction/CorrectionScreen')).CorrectionScreen,
  },
  Search: {
    path: 'account/:accountId/search',
    title: 'Search',
    audiences: ['parent'],
    load: async () => (await import('../../screens/search/SearchScreen')).SearchScreen,
  },
  Summaries: {
    path: 'account/:accountId/summaries',
    title: 'Monthly summaries',
    audiences: ['parent'],
    load: async () => (await import('../../screens/summaries/SummariesScreen')).SummariesScreen,
  },
  Interest: {
    path: 'interest',
    title: 'Run monthly interest',
    audiences: ['parent'],
    load: async () => (await import('../../screens/interest/InterestScreen')).InterestScreen,
  },
  PocketMoney: {
    path: 'child/:childId/pocket-money',
    title: 'Pocket money',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/pocket-money/PocketMoneyScreen')).PocketMoneyScreen,
  },
};
