import assert from 'node:assert/strict';
import type { Edit } from '@bank/domain/changes/createChange';
import { type Client, createClient } from '../../app/src/session/createClient';
import { createEmitter } from '../../app/test/support/createEmitter';
import type { StorageOperation } from '../../app/test/support/createMemoryStorage';
import { createTestDevice, type TestDevice } from '../../app/test/support/createTestDevice';
import type { World } from './World';

export interface DeviceProfile {
  name: string;
  /** Null for the child's device. */
  email: string | null;
  tabCount: number;
}

/** A change that a form accepted. */
interface SavedChange {
  changeId: string;
  edit: Edit;
}

/** The real engine on an in-memory disk that can fail, with a record of what its user saved. */
export class SimulatedDevice {
  readonly hardware: TestDevice;
  readonly nudges = createEmitter();
  readonly savedChanges: SavedChange[] = [];
  /** The refusals that the user discarded or retried. */
  readonly dismissedChangeIds = new Set<string>();
  tabs: Client[] = [];
  isSigningIn = false;
  /** From the kill until `restart`, no storage operation or request takes effect. */
  isKilled = false;
  writesUntilKill = Infinity;
  operationsUntilFailure = Infinity;
  private lastQueuedChangeId: string | undefined;

  constructor(
    readonly profile: DeviceProfile,
    private readonly world: World,
  ) {
    const handleRequest = async (request) => {
      if (this.isKilled) throw new Error('The process is killed');
      return world.network.sendRequest(profile.name, request);
    };
    this.hardware = createTestDevice(
      { clock: { now: () => world.getNowMs() }, handleRequest, nudges: this.nudges },
      { createId: () => world.random.createId() },
    );
    this.hardware.interceptStorage = (operation, key) => this.interceptStorage(operation, key);
  }

  stop(): void {
    for (const tab of this.tabs) tab.stop();
    this.world.network.abandonMessages(this.profile.name);
  }

  restart(): void {
    this.stop();
    this.isKilled = false;
    this.isSigningIn = false;
    this.tabs = Array.from({ length: this.profile.tabCount }, () =>
      createClient(this.hardware.createPorts()),
    );
    for (const tab of this.tabs) void tab.start();
  }

  async signIn(tab: Client): Promise<void> {
    const { server, pairedChildId } = this.world;
    const { email } = this.profile;
    this.isSigningIn = true;
    const attempt =
      email === null
        ? tab.session.signInWithPairingCode(await server.createPairingCode(pairedChildId))
        : this.signInByEmail(tab, email);
    // Its requests move in later steps.
    void attempt.then(() => (this.isSigningIn = false));
  }

  /** Submits `edit` as a form does, and returns whether it was accepted. */
  async saveEdit(tab: Client, edit: Edit, replacesChangeId?: string): Promise<boolean> {
    this.lastQueuedChangeId = undefined;
    const result = await tab.bank.submitEdit(edit, { replacesChangeId });
    if (!result.ok) return false;
    assert.ok(this.lastQueuedChangeId, 'submitEdit succeeded before the change was on disk');
    this.savedChanges.push({ changeId: this.lastQueuedChangeId, edit });
    if (replacesChangeId) this.dismissedChangeIds.add(replacesChangeId);
    return true;
  }

  /** Returns the disk key of a queued or refused change. */
  findStoredKey(changeId: string): string | undefined {
    return [...this.hardware.disk.keys()].find((key) => key.endsWith(changeId));
  }

  private async signInByEmail(tab: Client, email: string): Promise<void> {
    const { ok } = await tab.session.requestCode(email);
    if (ok) await tab.session.signIn(email, await this.world.server.readCode(email));
  }

  private interceptStorage(operation: StorageOperation, key: string): void {
    if (operation === 'write' || operation === 'remove') this.writesUntilKill -= 1;
    if (this.writesUntilKill < 0) {
      this.writesUntilKill = Infinity;
      this.isKilled = true;
      this.world.recordEvent('kill', `${this.profile.name} before ${operation}`);
    }
    if (this.isKilled) throw new Error('The process is killed');

    this.operationsUntilFailure -= 1;
    if (this.operationsUntilFailure < 0) {
      this.operationsUntilFailure = Infinity;
      this.world.recordEvent(`failStorage:${operation}`, this.profile.name);
      throw new Error('Injected storage failure');
    }
    if (operation === 'write' && key.includes('/outbox/'))
      this.lastQueuedChangeId = key.split('/').pop();
  }
}
