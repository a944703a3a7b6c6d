import { LIVE_NUDGE } from '@bank/domain/protocol/live';
import axios from 'axios';
import { v7 as createUuid } from 'uuid';
import type { DeviceInfo, Ports, Signal, SocketHandlers } from '../../src/ports';
import { createEmitter } from './createEmitter';
import { createHttpAdapter, type HttpHandler, type HttpRequest } from './createHttpAdapter';
import { createManualClock } from './createManualClock';
import { createMemoryFiles } from './createMemoryFiles';
import { createMemoryStorage, type StorageInterceptor } from './createMemoryStorage';

interface DeviceBackend {
  clock: { now(): number };
  handleRequest: HttpHandler;
  nudges: Signal;
}

export interface TestDeviceOptions extends Partial<DeviceInfo> {
  clockErrorMs?: number;
  createId?: () => string;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** One device in memory. Each `createPorts` serves one launch of the app, or one tab, on its disk. */
export function createTestDevice(backend: DeviceBackend, options: TestDeviceOptions = {}) {
  const { clockErrorMs = 0, createId = () => createUuid(), ...deviceInfo } = options;
  const networkChanges = createEmitter();
  const storageListeners = new Map<Ports, () => void>();
  let isOnline = true;

  async function sendRequest(request: HttpRequest) {
    if (!isOnline) throw new Error('The device is offline');
    return device.handleRequest(request);
  }

  function openSocket(_url: string, handlers: SocketHandlers) {
    const close = backend.nudges.subscribe(() => {
      if (isOnline) handlers.onMessage(LIVE_NUDGE);
    });
    return { send: () => undefined, close };
  }

  function createPorts(): Ports {
    const ports: Ports = {
      ...createMemoryStorage(device.disk, (operation, key) =>
        device.interceptStorage(operation, key),
      ),
      storageSignal: {
        publish() {
          for (const [owner, listener] of storageListeners) if (owner !== ports) listener();
        },
        subscribe(listener) {
          storageListeners.set(ports, listener);
          return () => storageListeners.delete(ports);
        },
      },
      connectivity: { hasNetwork: async () => isOnline, subscribe: networkChanges.subscribe },
      foreground: device.foreground,
      clock: device.clock,
      createId,
      sendHttpRequest: (config) =>
        axios.request({ ...config, adapter: createHttpAdapter(sendRequest) }),
      openSocket,
      files: device.files,
      device: {
        name: 'Test device',
        locale: 'en-IE',
        timeZone: 'Europe/Dublin',
        currency: 'EUR',
        ...deviceInfo,
      },
      server: { defaultUrl: 'https://bank.example.com', isEditable: true, allowsPlainHttp: false },
    };
    return ports;
  }

  const device = {
    disk: new Map<string, string>(),
    clock: createManualClock(backend.clock.now() + clockErrorMs),
    foreground: createEmitter(),
    files: createMemoryFiles(),
    /** Replace it to inject network faults. */
    handleRequest: ((request) => backend.handleRequest(request)) as HttpHandler,
    /** Replace it to inject storage faults. */
    interceptStorage: (() => undefined) as StorageInterceptor,
    createPorts,
    setOnline(value: boolean) {
      isOnline = value;
      networkChanges.emit();
    },
  };
  return device;
}
