import { getDayInZone } from '@bank/domain/calendar/timeZone';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports, Unsubscribe } from '../ports';
import { createMutex } from '../sync/createMutex';
import { EMPTY_VIEW } from '../sync/Replica';
import { ActiveSession } from './ActiveSession';
import { createState, deriveState, type EngineInputs, type EngineState } from './engineState';
import { catchStorageError, LOCKED, type Outcome, SUCCESS } from './outcome';
import {
  createSessionRecord,
  type Identity,
  isBlockedByLock,
  reduceSession,
  type SessionEvent,
  type SessionRecord,
} from './sessionRecord';
import {
  clearUserData,
  NewerFormatError,
  readAccessToken,
  readSessionRecord,
  writeSessionRecord,
} from './sessionStorage';

/**
 * The app without its screens. The stored session record is the source of truth, shared by all
 * tabs; the engine keeps an `ActiveSession` and the state in `store` in line with it.
 */
export class Engine {
  readonly store: StoreApi<EngineState>;
  private readonly runExclusive = createMutex();
  private inputs: EngineInputs;
  private activeSession: ActiveSession | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(readonly ports: Ports) {
    this.inputs = {
      phase: 'loading',
      record: createSessionRecord(ports.server.defaultUrl),
      view: EMPTY_VIEW,
      today: getDayInZone(ports.clock.now(), ports.device.timeZone),
      preferences: new Set(),
      isOnline: true,
    };
    this.store = createStore(() => createState(this.inputs));
  }

  /** Null unless signed in. */
  get session(): ActiveSession | null {
    return this.activeSession;
  }

  async start(): Promise<void> {
    const { storageSignal, foreground, connectivity } = this.ports;
    this.subscriptions = [
      storageSignal.subscribe(() => this.reload()),
      connectivity.subscribe(() => this.resume()),
      // A suspended tab may have missed signals.
      foreground.subscribe(() => this.reload().then(() => this.resume())),
    ];
    await Promise.all([this.resume(), this.reload()]);
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.closeSession('loading');
  }

  /** Reads the storage again. A failure is shown as one, and never as an empty device. */
  reload(): Promise<void> {
    return this.runExclusive(() => this.followRecord(() => readSessionRecord(this.ports)));
  }

  /**
   * Applies `event` to the stored record. `prepare` runs before the record is written, so a kill
   * never leaves a record that claims more than was done.
   */
  dispatch(
    event: SessionEvent,
    prepare?: (record: SessionRecord) => Promise<void>,
  ): Promise<Outcome> {
    return catchStorageError(() =>
      this.runExclusive(async () => {
        const record = await readSessionRecord(this.ports);
        if (isBlockedByLock(record, event)) return LOCKED;
        await prepare?.(record);
        const nextRecord = reduceSession(record, event);
        await writeSessionRecord(this.ports, nextRecord);
        this.ports.storageSignal.publish();
        await this.followRecord(async () => nextRecord);
        return SUCCESS;
      }),
    );
  }

  /** Signs out on this device, and erases the user's local data. */
  async endSession(): Promise<Outcome> {
    const outcome = await this.dispatch({ type: 'signedOut' }, (record) => {
      this.activeSession?.close();
      this.activeSession = null;
      return clearUserData(this.ports, record, 'all');
    });
    if (!outcome.ok) await this.reload();
    return outcome;
  }

  /** Handles a 401: the fetched copy goes, and the outbox stays for the next sign-in. */
  private expireSession(signInId: string): Promise<Outcome> {
    const event = { type: 'expired', signInId } as const;
    return this.dispatch(event, async (record) => {
      if (record.identity?.signInId !== signInId) return;
      this.closeSession('signedOut', reduceSession(record, event));
      await clearUserData(this.ports, record, 'copy');
    });
  }

  private async resume(): Promise<void> {
    const hasNetwork = await this.ports.connectivity.hasNetwork();
    // With a session, only a reply from the server proves that the device is online.
    if (!hasNetwork || !this.activeSession) this.update({ isOnline: hasNetwork });
    if (this.inputs.phase === 'signedIn') this.activeSession?.resume();
  }

  private async followRecord(getRecord: () => Promise<SessionRecord>): Promise<void> {
    try {
      const record = await getRecord();
      const identity = record.isExpired ? null : record.identity;
      if (!identity) {
        this.closeSession('signedOut', record);
      } else if (this.activeSession?.credentials.identity.signInId === identity.signInId) {
        this.update({ record });
        await this.activeSession.readStorage();
      } else {
        await this.openSession(record, identity);
      }
    } catch (error) {
      this.closeSession(error instanceof NewerFormatError ? 'newerData' : 'storageFailed');
    }
  }

  private async openSession(record: SessionRecord, identity: Identity): Promise<void> {
    const accessToken = await readAccessToken(this.ports, identity.signInId);
    if (accessToken === null) return this.closeSession('signedOut', { ...record, isExpired: true });
    const isStopped = this.subscriptions.length === 0;
    if (isStopped) return;
    if (this.activeSession) this.closeSession('loading');

    const session = new ActiveSession(
      this.ports,
      { serverUrl: record.serverUrl, identity, accessToken },
      {
        onData: (data) => this.update(data),
        onUnauthorized: () => this.expireSession(identity.signInId),
      },
    );
    this.activeSession = session;
    this.update({ record });
    await session.readStorage();
    if (this.activeSession !== session) return;
    this.update({ phase: 'signedIn' });
    session.resume();
  }

  private closeSession(phase: EngineInputs['phase'], record = this.inputs.record): void {
    this.activeSession?.close();
    this.activeSession = null;
    this.update({ phase, record, view: EMPTY_VIEW, preferences: new Set() });
  }

  private update(changed: Partial<EngineInputs>): void {
    this.inputs = { ...this.inputs, ...changed };
    this.store.setState(deriveState(this.inputs, changed));
  }
}
