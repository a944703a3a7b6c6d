import type { Ports } from '../ports';
import { createBankActions } from './createBankActions';
import { createGuardedApi } from './createGuardedApi';
import { createInterestActions } from './createInterestActions';
import { createLockActions } from './createLockActions';
import { createSessionActions } from './createSessionActions';
import { Engine } from './Engine';

/** The state and the actions that the hooks expose. The token and the unfiltered bank stay inside. */
export function createClient(ports: Ports) {
  const engine = new Engine(ports);
  return {
    ports,
    store: engine.store,
    start: () => engine.start(),
    stop: () => engine.stop(),
    api: createGuardedApi(engine),
    session: createSessionActions(engine),
    bank: createBankActions(engine),
    interest: createInterestActions(engine),
    childLock: createLockActions(engine),
  };
}

export type Client = ReturnType<typeof createClient>;
