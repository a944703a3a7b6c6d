import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type {
  Connectivity,
  Ports,
  ServerPolicy,
  Signal,
  StorageSignal,
  TokenStore,
} from '../../ports';
import { createSharedPorts } from '../createSharedPorts';
import { phoneFiles } from './phoneFiles';

const service = 'app.childrensavings.session';

const tokenStore: TokenStore = {
  async read() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    // THIS_DEVICE_ONLY keeps the token out of backups.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await Keychain.setGenericPassword('session', secret, { service, accessible });
    if (!result) throw new Error(`setGenericPassword failed for service=${service}`);
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};

const foreground: Signal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

/** A phone runs one instance of the app, so there is nobody to tell. */
const storageSignal: StorageSignal = {
  publish: () => undefined,
  subscribe: () => () => undefined,
};

function createConnectivity(): Connectivity {
  // NetInfo's own reachability check calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    hasNetwork: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) => NetInfo.addEventListener(() => listener()),
  };
}

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhonePorts(server: ServerPolicy): Ports {
  return {
    ...createSharedPorts(getDeviceName()),
    sendHttpRequest: (config) => axios.request(config),
    tokenStore,
    storageSignal,
    foreground,
    files: phoneFiles,
    connectivity: createConnectivity(),
    server,
  };
}
