import { require as requireWithTsx } from 'tsx/cjs/api';

// The app workspace is CommonJS and imports the ESM domain, a mix that Playwright cannot load.
export const { getRoutes } = requireWithTsx('../../app/src/navigation/routeTable', import.meta.url);
