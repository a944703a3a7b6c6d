import type { RouteDefinitions } from '../RouteDefinition';

export type SimulatorParams = Record<never, never>;

export const simulatorRoutes: RouteDefinitions<SimulatorParams> = {};
