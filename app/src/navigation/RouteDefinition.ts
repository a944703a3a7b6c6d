import type { FunctionComponent } from 'react';

/** Who is using the device. `child` covers a locked parent device and a child's own device. */
export type Audience = 'signedOut' | 'noFamily' | 'parent' | 'child';

export interface RouteDefinition {
  /**
   * The browser path, such as `child/:childId`. Other parameters go in the query string. The empty
   * path marks an audience's first screen. The first segment must not be one of the API's.
   */
  path: string;
  /** The browser tab's title. */
  title: string;
  /** The route does not exist for any other audience. */
  audiences: readonly Audience[];
  load: () => Promise<FunctionComponent<never>>;
}

export type RouteDefinitions<Params> = Record<keyof Params, RouteDefinition>;
