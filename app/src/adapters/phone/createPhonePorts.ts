import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState, Platform } from 'react-native';
import type { Connectivity, Ports, ServerPolicy, Signal, StorageSignal } from '../../ports';
import { createSharedPorts } from '../createSharedPorts';
import { keychainTokenStore } from './keychainTokenStore';
import { phoneFiles } from './phoneFiles';

const foreground: Signal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

/** A phone runs one instance of the app, so this signal has no subscribers. */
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
    storage: createAsyncStorage('children-savings'),
    sendHttpRequest: (config) => axios.request(config),
    tokenStore: keychainTokenStore,
    storageSignal,
    foreground,
    files: phoneFiles,
    connectivity: createConnectivity(),
    server,
  };
}
