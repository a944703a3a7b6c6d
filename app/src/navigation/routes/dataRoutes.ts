import type { RouteDefinitions } from '../RouteDefinition';

export type DataParams = Record<never, never>;

export const dataRoutes: RouteDefinitions<DataParams> = {};
