import type { RouteDefinitions } from '../RouteDefinition';

export type DataParams = {
  /** Without `accountId`, the file names each row's child, or the screen asks for an account. */
  Import: { accountId?: string } | undefined;
  Export: { accountId?: string } | undefined;
  Restore: undefined;
  Statement: { childId: string };
};

export const dataRoutes: RouteDefinitions<DataParams> = {
  Import: {
    path: 'data/import',
    title: 'Import',
    audiences: ['parent'],
    load: async () => (await import('../../screens/import/ImportScreen')).ImportScreen,
  },
  Export: {
    path: 'data/export',
    title: 'Export and backup',
    audiences: ['parent'],
    load: async () => (await import('../../screens/export/ExportScreen')).ExportScreen,
  },
  Restore: {
    path: 'data/restore',
    title: 'Restore a backup',
    audiences: ['noFamily'],
    load: async () => (await import('../../screens/restore/RestoreScreen')).RestoreScreen,
  },
  Statement: {
    path: 'child/:childId/statement',
    title: 'Statement',
    audiences: ['parent'],
    load: async () => (await import('../../screens/statement/StatementScreen')).StatementScreen,
  },
};
