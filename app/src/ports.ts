import type { AxiosRequestConfig, AxiosResponse } from 'axios';

export type Unsubscribe = () => void;

/** Each value is written atomically. A call with several keys need not be atomic as a whole. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret, in the platform's most protected store. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  /** Epoch milliseconds by the device's own clock, which may be wrong. */
  now(): number;
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Signal {
  subscribe(listener: () => void): Unsubscribe;
}

export interface Connectivity extends Signal {
  hasNetwork(): Promise<boolean>;
}

/** Tells the other instances that share the storage (browser tabs) that it has changed. */
export interface StorageSignal extends Signal {
  publish(): void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface DeviceInfo {
  /** Shown in the list of signed-in devices. */
  name: string;
  locale: string;
  timeZone: string;
  currency: string | null;
}

export interface ServerPolicy {
  defaultUrl: string;
  isEditable: boolean;
  allowsPlainHttp: boolean;
}

export interface PickedFile {
  name: string;
  /** Null when the platform does not report it. */
  sizeBytes: number | null;
  readBytes(): Promise<ArrayBuffer>;
}

export interface Files {
  /** Files and pages leave through the share sheet, not as downloads and printouts. */
  usesShareSheet: boolean;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  saveFile(file: { name: string; mimeType: string; bytes: ArrayBuffer }): Promise<void>;
  /** `html` is a whole, self-contained document. `name` has no extension. */
  printPage(page: { name: string; html: string }): Promise<void>;
}

/** Everything that the app needs from its platform. Each entry point builds its own. */
export interface Ports {
  storage: KeyValueStorage;
  storageSignal: StorageSignal;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  /** Fires when the app returns to the foreground. */
  foreground: Signal;
  clock: Clock;
  createId: () => string;
  sendHttpRequest: (config: AxiosRequestConfig & { signal: AbortSignal }) => Promise<AxiosResponse>;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  files: Files;
  device: DeviceInfo;
  server: ServerPolicy;
}
