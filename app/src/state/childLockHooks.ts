import { useShallow } from 'zustand/react/shallow';
import { getRetryAtMs } from '../session/pin';
import { useClient, useEngineState } from './StateProvider';

export { PIN_LENGTH } from '../session/pin';

/** The child whose view is shown, on a locked parent's device or on the child's own. */
export function useViewedChildId(): string | null {
  return useEngineState(({ actor }) => (actor?.role === 'CHILD' ? actor.id : null));
}

export function useChildLock() {
  const { childLock } = useClient();
  const lockState = useEngineState(
    useShallow(({ record: { pin, lockedChildId } }) => ({
      isLocked: lockedChildId !== null,
      hasPin: pin !== null,
      retryAtMs: pin && getRetryAtMs(pin),
    })),
  );
  return { ...lockState, ...childLock };
}
