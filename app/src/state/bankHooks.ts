import type { Bank } from '@bank/domain/bank/bank';
import { findFamily, getFamily } from '@bank/domain/bank/queries';
import type { Day } from '@bank/domain/calendar/day';
import type { Actor } from '@bank/domain/family/actor';
import type { Family } from '@bank/domain/family/family';
import { useShallow } from 'zustand/react/shallow';
import { useEngineState } from './StateProvider';

/** The server's rows with the outbox applied. Under the child lock, only that child's. */
export function useBank(): Bank {
  return useEngineState((state) => state.bank);
}

/** Requires the session status `ready`. */
export function useFamily(): Family {
  return useEngineState((state) => getFamily(state.bank));
}

/** Returns undefined before Setup. */
export function useCurrency(): string | undefined {
  return useEngineState((state) => findFamily(state.bank)?.currency);
}

/** Requires a session. Under the child lock it returns the child. */
export function useActor(): Actor {
  const actor = useEngineState(useShallow((state) => state.actor));
  if (actor === null) throw new Error('useActor requires a session');
  return actor;
}

/** Today in the family's time zone. It changes at midnight. */
export function useToday(): Day {
  return useEngineState((state) => state.today);
}

/** The ids of the rows that the server has not confirmed yet. */
export function useWaitingIds(): ReadonlySet<string> {
  return useEngineState((state) => state.waitingIds);
}
