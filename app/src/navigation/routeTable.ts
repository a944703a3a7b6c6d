import { createLazyModule } from '../ui/lazyModule';
import type { Audience, RouteDefinition } from './RouteDefinition';
import { bankRoutes } from './routes/bankRoutes';
import { dataRoutes } from './routes/dataRoutes';
import { familyRoutes } from './routes/familyRoutes';
import { ledgerRoutes } from './routes/ledgerRoutes';
import { simulatorRoutes } from './routes/simulatorRoutes';

const definitionsByName: Record<string, RouteDefinition> = {
  ...bankRoutes,
  ...ledgerRoutes,
  ...simulatorRoutes,
  ...familyRoutes,
  ...dataRoutes,
};

const routes = Object.entries(definitionsByName).map(([name, { load, ...definition }]) => ({
  ...definition,
  name,
  screen: createLazyModule(load),
}));

export type Route = (typeof routes)[number];

export function getRoutes(audience: Audience): Route[] {
  return routes.filter((route) => route.audiences.includes(audience));
}

export function getInitialRoute(audience: Audience): Route {
  const initialRoute = getRoutes(audience).find((route) => route.path === '');
  if (initialRoute === undefined) {
    throw new Error(`No route with an empty path exists for audience "${audience}"`);
  }
  return initialRoute;
}

export function loadAllScreens(): void {
  for (const route of routes) {
    void route.screen.load();
  }
}
