import { EMPTY_BANK, putRows } from '@bank/domain/bank/bank';
import { createChange, type Edit } from '@bank/domain/changes/createChange';
import type { Refusal } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import type { KeyValueStorage, Ports } from '../ports';
import { type Copy, CopyStore, type Delta } from './CopyStore';
import { createMutex } from './createMutex';
import { Outbox } from './Outbox';
import type { OutboxEntry, RefusedChange } from './outboxEntry';
import { decideEntry, extendOverlay, type Overlay, replayOutbox } from './overlay';
import type { Pull } from './pullDelta';
import { START_CURSOR } from './segments';
import { ServerClock } from './ServerClock';

export interface ReplicaView extends Overlay {
  /** False until the first complete pull. */
  hasCopy: boolean;
  unsentCount: number;
  unreadableCount: number;
  refusals: readonly RefusedChange[];
}

const EMPTY_OVERLAY: Overlay = { bank: EMPTY_BANK, waitingIds: new Set() };

export const EMPTY_VIEW: ReplicaView = {
  ...EMPTY_OVERLAY,
  hasCopy: false,
  unsentCount: 0,
  unreadableCount: 0,
  refusals: [],
};

/** One user's data on this device: the copy of the server's rows, the outbox, and the view of both. */
export class Replica {
  readonly clock: ServerClock;
  private readonly outbox: Outbox;
  private readonly copyStore: CopyStore;
  private readonly runExclusive = createMutex();
  private copy: Copy | null = null;
  private overlay = EMPTY_OVERLAY;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly ports: Ports,
    private readonly onViewChange: (view: ReplicaView) => void,
  ) {
    this.clock = new ServerClock(storage, ports.clock);
    this.outbox = new Outbox(storage);
    this.copyStore = new CopyStore(storage, ports.createId);
  }

  /** Takes in what is on disk: at the start, and after another tab has written. */
  readStorage(): Promise<void> {
    return this.runExclusive(async () => {
      // One listing serves both reads, so an entry that another tab removed comes with its rows.
      const keys = await this.storage.getAllKeys();
      const records = await this.outbox.readRecords(keys);
      this.copy = await this.copyStore.readNewer(this.copy, keys);
      this.outbox.replaceRecords(records);
      this.replay();
    });
  }

  /** Resolves to null once the change is on disk. Rejects when the storage fails. */
  queueEdit(edit: Edit, actor: Actor, replacesChangeId?: string): Promise<Refusal | null> {
    return this.runExclusive(async () => {
      const change = createChange(this.overlay.bank, edit, this.ports.createId(), this.clock.now());
      const draft = decideEntry(this.overlay.bank, { change, actor });
      if (!draft.ok) return draft;
      await this.outbox.append({ change, actor, replacesChangeId });
      this.setOverlay(extendOverlay(this.overlay, draft));
      this.ports.storageSignal.publish();
      return null;
    });
  }

  listQueued(): OutboxEntry[] {
    return this.outbox.listQueued();
  }

  getCursor(): string {
    return this.copy?.cursor ?? START_CURSOR;
  }

  /** Shows a complete pull, stores it, and only then removes the entries `accepted` before it. */
  async applyPull({ delta, wasReset }: Pull, accepted: readonly OutboxEntry[]): Promise<void> {
    const hasAdvanced = delta.to !== delta.from;
    const copy = await this.runExclusive(async () => {
      if (wasReset) await this.copyStore.clear();
      return this.advanceCopy(wasReset ? null : this.copy, delta);
    });
    await this.clock.storeOffset();
    // A later cursor in memory was read from disk, where another tab had stored it.
    if (copy.cursor === delta.to) await this.copyStore.write(delta, copy.bank);

    if (accepted.length > 0) await this.changeOutbox(() => this.outbox.removeQueued(accepted));
    else if (hasAdvanced) this.ports.storageSignal.publish();
    if (hasAdvanced) await this.copyStore.compact();
  }

  markRefused(refusals: readonly RefusedChange[]): Promise<void> {
    return this.changeOutbox(async () => {
      for (const refused of refusals) await this.outbox.markRefused(refused);
    });
  }

  discardRefusal(refused: RefusedChange): Promise<void> {
    return this.changeOutbox(() => this.outbox.removeRefused(refused));
  }

  private advanceCopy(base: Copy | null, { to, rows }: Delta): Copy {
    if (base && base.cursor >= to) return base;
    this.copy = { bank: putRows(base?.bank ?? EMPTY_BANK, rows), cursor: to };
    this.replay();
    return this.copy;
  }

  private changeOutbox(write: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      try {
        await write();
      } finally {
        this.replay();
        this.ports.storageSignal.publish();
      }
    });
  }

  private replay(): void {
    this.setOverlay(this.copy ? replayOutbox(this.copy.bank, this.listQueued()) : EMPTY_OVERLAY);
  }

  private setOverlay(overlay: Overlay): void {
    this.overlay = overlay;
    this.onViewChange({
      ...overlay,
      hasCopy: this.copy !== null,
      unsentCount: this.listQueued().length,
      unreadableCount: this.outbox.countUnreadable(),
      refusals: this.outbox.listRefused(),
    });
  }
}
