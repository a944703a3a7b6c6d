import { findFamily } from '@bank/domain/bank/queries';
import { MINUTE_MS } from '@bank/domain/calendar/durations';
import { getDayInZone } from '@bank/domain/calendar/timeZone';
import { ApiError } from '../api/ApiError';
import { type ApiClient, type ApiRequest, createApiClient } from '../api/createApiClient';
import type { Ports, Unsubscribe } from '../ports';
import { LiveConnection } from '../sync/LiveConnection';
import { Replica, type ReplicaView } from '../sync/Replica';
import { ScopedStorage } from '../sync/ScopedStorage';
import { SyncLoop } from '../sync/SyncLoop';
import { syncReplica } from '../sync/syncReplica';
import type { SessionData } from './engineState';
import { readPreferences, writePreference } from './preferences';
import type { Identity } from './sessionRecord';
import { getUserPrefix } from './sessionStorage';

interface Credentials {
  serverUrl: string;
  identity: Identity;
  accessToken: string;
}

interface SessionListener {
  onData(data: Partial<SessionData>): void;
  onUnauthorized(): Promise<unknown>;
}

/** Everything that runs for one sign-in: its replica, API client, sync loop and socket. */
export class ActiveSession implements ApiClient {
  readonly replica: Replica;
  private readonly storage: ScopedStorage;
  private readonly api: ApiClient;
  private readonly syncLoop: SyncLoop;
  private readonly live: LiveConnection;
  private timeZone: string;
  private cancelMinuteTimer: Unsubscribe | null = null;
  private isClosed = false;

  constructor(
    private readonly ports: Ports,
    readonly credentials: Credentials,
    private readonly listener: SessionListener,
  ) {
    const { serverUrl, identity, accessToken } = credentials;
    this.timeZone = ports.device.timeZone;
    this.storage = new ScopedStorage(ports.storage, getUserPrefix(serverUrl, identity.actor.id));
    this.replica = new Replica(this.storage, ports, (view) => this.reportView(view));
    this.api = createApiClient(ports, serverUrl, accessToken);
    const syncApi: ApiClient = { request: (request) => this.sendSyncRequest(request) };
    this.syncLoop = new SyncLoop(ports.clock, () => syncReplica(syncApi, this.replica));
    this.live = new LiveConnection(ports, credentials, () => this.requestSync());
  }

  async readStorage(): Promise<void> {
    const [preferences] = await Promise.all([
      readPreferences(this.storage),
      this.replica.clock.loadOffset(),
    ]);
    this.report({ preferences });
    await this.replica.readStorage();
  }

  /** Call at the start, on returning to the foreground and when the network changes. */
  resume(): void {
    if (this.isClosed) return;
    void this.requestSync();
    this.live.connect();
    this.trackToday();
  }

  requestSync(): Promise<boolean> {
    return this.syncLoop.requestSync();
  }

  /** One route can fail alone, as when mail is down, so a sync decides whether the app is offline. */
  request<Result>(request: ApiRequest<Result>): Promise<Result> {
    return this.sendRequest(request, () => void this.requestSync());
  }

  async setPreference(name: string, isOn: boolean): Promise<void> {
    await writePreference(this.storage, name, isOn);
    this.ports.storageSignal.publish();
    this.report({ preferences: await readPreferences(this.storage) });
  }

  close(): void {
    this.isClosed = true;
    this.storage.close();
    this.syncLoop.stop();
    this.live.disconnect();
    this.cancelMinuteTimer?.();
  }

  private sendSyncRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    return this.sendRequest(request, () => this.report({ isOnline: false }));
  }

  private async sendRequest<Result>(
    request: ApiRequest<Result>,
    onUnreachable: () => void,
  ): Promise<Result> {
    if (this.isClosed) throw new ApiError('unreachable');
    try {
      const result = await this.api.request(request);
      this.report({ isOnline: true });
      return result;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'refused') await this.handleRefusal(error);
      else onUnreachable();
      throw error;
    }
  }

  private async handleRefusal({ status }: ApiError): Promise<void> {
    this.report({ isOnline: true });
    if (status === 401 && !this.isClosed) await this.listener.onUnauthorized();
  }

  /** Midnight falls on a whole minute in every time zone. */
  private trackToday(): void {
    this.report({});
    this.cancelMinuteTimer?.();
    const delayMs = MINUTE_MS - (this.replica.clock.now() % MINUTE_MS);
    this.cancelMinuteTimer = this.ports.clock.setTimer(() => this.trackToday(), delayMs);
  }

  private reportView(view: ReplicaView): void {
    this.timeZone = findFamily(view.bank)?.timeZone ?? this.timeZone;
    this.report({ view });
  }

  private report(data: Partial<SessionData>): void {
    if (this.isClosed) return;
    this.listener.onData({ ...data, today: getDayInZone(this.replica.clock.now(), this.timeZone) });
  }
}
