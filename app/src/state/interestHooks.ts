import type { Refusal } from '@bank/domain/changes/refusal';
import type { InterestDecision } from '@bank/domain/interest/decideInterestCommand';
import type { InterestRun } from '@bank/domain/interest/interestRun';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { ApiError } from '../api/ApiError';
import type { InterestAction } from '../session/createInterestActions';
import { useActor, useBank, useToday } from './bankHooks';
import { useClient } from './StateProvider';
import { useSyncOrThrow } from './syncHooks';

/** Returns what `action` would post, without a connection. `action` should be memoised. */
export function useInterestPreview(
  action: InterestAction | null,
): InterestDecision | Refusal | null {
  const { previewInterest } = useClient().interest;
  const bank = useBank();
  const actor = useActor();
  const today = useToday();
  return useMemo(
    () => action && previewInterest(bank, actor, action),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- previewInterest reads the clock, so its result changes with `today`.
    [previewInterest, bank, actor, action, today],
  );
}

/** Sends the outbox and pulls, on mount and after reconnecting, so that a preview is current. */
export function useFreshBank() {
  const syncOrThrow = useSyncOrThrow();
  const mountId = useId();
  return useQuery({
    queryKey: ['freshBank', mountId],
    async queryFn() {
      await syncOrThrow();
      return true;
    },
  });
}

/** The mutation settles only after the bank has been refreshed, also when it fails. */
export function usePostInterest() {
  const { postInterest } = useClient().interest;
  return useMutation<InterestRun[], ApiError, InterestAction>({ mutationFn: postInterest });
}
