import { useShallow } from 'zustand/react/shallow';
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

export function useRefusals(): readonly RefusedChange[] {
  return useEngineState(useShallow((state) => state.refusals));
}

export function useDiscardRefusal(): (changeId: string) => Promise<Outcome> {
  return useClient().bank.discardRefusal;
}
