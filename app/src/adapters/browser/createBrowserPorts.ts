import type {
  Connectivity,
  KeyValueStorage,
  Ports,
  Signal,
  StorageSignal,
  TokenStore,
  Unsubscribe,
} from '../../ports';
import { createSharedPorts } from '../createSharedPorts';
import { browserFiles } from './browserFiles';
import { createBrowserStorage } from './createBrowserStorage';
import { createLazyHttpSender } from './createLazyHttpSender';
import { describeBrowser } from './describeBrowser';
import { withPersistenceRequest } from './withPersistenceRequest';

const TOKEN_KEY = 'token';

function addListener(target: EventTarget, types: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const type of types) target.addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}

/** A browser has no keychain. The Content-Security-Policy keeps foreign scripts from the token. */
function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    read: async () => (await storage.getMany([TOKEN_KEY]))[TOKEN_KEY] ?? null,
    write: (secret) => storage.setMany({ [TOKEN_KEY]: secret }),
    clear: () => storage.removeMany([TOKEN_KEY]),
  };
}

function createStorageSignal(): StorageSignal {
  const channel = new BroadcastChannel('children-savings');
  return {
    publish: () => channel.postMessage(null),
    subscribe: (listener) => addListener(channel, ['message'], listener),
  };
}

const connectivity: Connectivity = {
  hasNetwork: async () => navigator.onLine,
  subscribe: (listener) => addListener(window, ['online', 'offline'], listener),
};

const foreground: Signal = {
  subscribe: (listener) =>
    addListener(document, ['visibilitychange'], () => {
      if (document.visibilityState === 'visible') listener();
    }),
};

/** Uses no API that needs a secure context, so the app also runs on a plain-HTTP LAN address. */
export function createBrowserPorts(): Ports {
  const storage = createBrowserStorage('children-savings');
  return {
    ...createSharedPorts(describeBrowser(navigator.userAgent)),
    storage,
    sendHttpRequest: createLazyHttpSender(),
    tokenStore: withPersistenceRequest(createTokenStore(storage)),
    storageSignal: createStorageSignal(),
    connectivity,
    foreground,
    files: browserFiles,
    server: { defaultUrl: location.origin, isEditable: false, allowsPlainHttp: true },
  };
}
