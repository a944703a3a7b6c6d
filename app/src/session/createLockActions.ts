import { createMutex } from '../sync/createMutex';
import { requestToken, revokeToken, sendCodeRequest } from './authRequests';
import type { Engine } from './Engine';
import { catchStorageError, createFailure, type Outcome } from './outcome';
import { getRetryAtMs, PIN_LENGTH } from './pin';

const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

const PARENTS_ONLY = createFailure('Only a grown-up can do this');
const NO_PIN = createFailure('Choose a PIN first');

/** Keeps the hashing library out of the browser's download before Sign-in. */
const loadHashing = () => import('./hashPin');

async function hashPin(pinText: string, salt: string): Promise<string> {
  return (await loadHashing()).hashPin(pinText, salt);
}

/** Loads the hashing while the connection of the sign-in lasts, so that the lock works offline. */
function preloadHashing({ store }: Engine): void {
  const unsubscribe = store.subscribe(({ status }) => {
    if (status !== 'ready') return;
    unsubscribe();
    loadHashing().catch(() => undefined);
  });
}

export function createLockActions(engine: Engine) {
  const { ports } = engine;
  const getRecord = () => engine.store.getState().record;
  const runExclusive = createMutex();
  preloadHashing(engine);

  async function checkPin(pinText: string): Promise<Outcome> {
    const { pin } = getRecord();
    if (!pin) return NO_PIN;
    const nowMs = ports.clock.now();
    if (nowMs < (getRetryAtMs(pin) ?? 0))
      return createFailure('Too many tries. Wait a little, then try again');
    // The attempt is stored before it is checked, so that killing the app cannot skip the delay.
    const counted = await engine.dispatch({ type: 'pinAttempted', nowMs });
    if (!counted.ok) return counted;
    if ((await hashPin(pinText, pin.salt)) !== pin.hash)
      return createFailure('That PIN is not right');
    return engine.dispatch({ type: 'unlocked' });
  }

  return {
    async setPin(pinText: string): Promise<Outcome> {
      if (!getRecord().identity?.email) return PARENTS_ONLY;
      if (!PIN_PATTERN.test(pinText)) return createFailure(`Enter ${PIN_LENGTH} digits`);
      const salt = ports.createId();
      return catchStorageError(async () =>
        engine.dispatch({ type: 'pinSet', salt, hash: await hashPin(pinText, salt) }),
      );
    },

    async lock(childId: string): Promise<Outcome> {
      return getRecord().pin ? engine.dispatch({ type: 'locked', childId }) : NO_PIN;
    },

    unlock: (pinText: string) => catchStorageError(() => runExclusive(() => checkPin(pinText))),

    /** E-mails a code to the signed-in parent. The address cannot be chosen. */
    async requestPinReset(): Promise<Outcome> {
      const { serverUrl, identity } = getRecord();
      return identity?.email ? sendCodeRequest(ports, serverUrl, identity.email) : PARENTS_ONLY;
    },

    /** Removes the PIN and the lock. The server checks `code` as a sign-in, whose token is not kept. */
    async resetPin(code: string): Promise<Outcome> {
      const { serverUrl, identity } = getRecord();
      if (!identity?.email) return PARENTS_ONLY;
      const response = await requestToken(ports, serverUrl, identity.email, code);
      if (!response.ok) return response;
      revokeToken(ports, serverUrl, response.accessToken);
      return engine.dispatch({ type: 'pinReset' });
    },
  };
}
