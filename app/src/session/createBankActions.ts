import { createChange, type Edit } from '@bank/domain/changes/createChange';
import type { Draft } from '@bank/domain/changes/draft';
import { type Refusal, refuseWithReason } from '@bank/domain/changes/refusal';
import { decideEntry } from '../sync/overlay';
import type { Engine } from './Engine';
import { catchStorageError, type NOT_SAVED, type Outcome, SUCCESS } from './outcome';

export type SubmitResult = { ok: true } | Refusal | (typeof NOT_SAVED & { field?: undefined });

export function createBankActions(engine: Engine) {
  const getNowMs = () => (engine.session?.replica.clock ?? engine.ports.clock).now();

  return {
    /** Returns the estimate of the server's time. */
    getNowMs,

    /** Returns what `edit` would write, or its refusal. Nothing is saved. */
    checkEdit(edit: Edit): Draft | Refusal {
      const { bank, actor } = engine.store.getState();
      if (!actor) return refuseWithReason('FORBIDDEN');
      return decideEntry(bank, {
        change: createChange(bank, edit, engine.ports.createId(), getNowMs()),
        actor,
      });
    },

    /** Succeeds once the change is on disk. `replacesChangeId` names the refusal that it retries. */
    async submitEdit(
      edit: Edit,
      options: { replacesChangeId?: string } = {},
    ): Promise<SubmitResult> {
      const { session } = engine;
      const { actor, hasCopy } = engine.store.getState();
      if (!session || !actor || !hasCopy) return refuseWithReason('FORBIDDEN');
      const failure = await catchStorageError(() =>
        session.replica.queueEdit(edit, actor, options.replacesChangeId),
      );
      if (failure) return failure;
      void session.requestSync();
      return SUCCESS;
    },

    discardRefusal(changeId: string): Promise<Outcome> {
      const refused = engine.store
        .getState()
        .refusals.find(({ change }) => change.changeId === changeId);
      return catchStorageError(async () => {
        if (refused) await engine.session?.replica.discardRefusal(refused);
        return SUCCESS;
      });
    },

    /** Sends the outbox and pulls. Resolves to false when either failed. */
    async syncNow(): Promise<boolean> {
      return engine.session?.requestSync() ?? false;
    },

    setPreference(name: string, isOn: boolean): Promise<Outcome> {
      return catchStorageError(async () => {
        await engine.session?.setPreference(name, isOn);
        return SUCCESS;
      });
    },
  };
}
