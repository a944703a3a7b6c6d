import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../api/ApiError';
import type { Outcome } from '../session/outcome';
import type { RefusedChange } from '../sync/outboxEntry';
import { useClient, useEngineState } from './StateProvider';

/** False when the device has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useEngineState((state) => state.isOnline);
}

export function useUnsentCount(): number {
  return useEngineState((state) => state.unsentCount);
}

/** The number of stored changes that failed validation. They stay on disk. */
export function useUnreadableCount(): number {
  return useEngineState((state) => state.unreadableCount);
}

export function useSyncNow(): () => Promise<boolean> {
  return useClient().bank.syncNow;
}

/** Like `useSyncNow`, but the function rejects with an `ApiError` when the sync fails. */
export function useSyncOrThrow(): () => Promise<void> {
  const syncNow = useSyncNow();
  return async () => {
    const isSynced = await syncNow();
    if (!isSynced) throw new ApiError('unreachable');
  };
}

/** The number of unsent and refused changes, which exist only on this device. */
export function useLocalChangeCount(): number {
  return useEngineState((state) => state.unsentCount + state.refusals.length);
}

export function useRefusals(): readonly RefusedChange[] {
  return useEngineState(useShallow((state) => state.refusals));
}

export function useDiscardRefusal(): (changeId: string) => Promise<Outcome> {
  return useClient().bank.discardRefusal;
}
