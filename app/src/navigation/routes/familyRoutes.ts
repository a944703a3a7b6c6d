import type { RouteDefinitions } from '../RouteDefinition';

export type FamilyParams = Record<never, never>;

export const familyRoutes: RouteDefinitions<FamilyParams> = {};
