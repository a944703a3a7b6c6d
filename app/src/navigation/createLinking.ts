import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Audience } from './RouteDefinition';
import { getInitialRoute, getRoutes } from './routeTable';

/** Maps browser paths to the routes of `audience`. Any other path opens its first screen. */
export function createLinking(audience: Audience): LinkingOptions<ParamListBase> {
  const initialRouteName = getInitialRoute(audience).name;
  const screens = Object.fromEntries(getRoutes(audience).map(({ name, path }) => [name, path]));
  return {
    // The phone apps register no URL scheme.
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { initialRouteName, screens },
    getStateFromPath: (path, config) =>
      getStateFromPath(path, config) ?? { routes: [{ name: initialRouteName }] },
  };
}
