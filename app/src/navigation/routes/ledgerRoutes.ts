import type { RouteDefinitions } from '../RouteDefinition';

export type LedgerParams = Record<never, never>;

export const ledgerRoutes: RouteDefinitions<LedgerParams> = {};
