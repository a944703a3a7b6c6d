import { compareByCreation } from '@bank/domain/bank/order';
import { createApprovalEdit } from '@bank/domain/requests/requestEdits';
import { useMemo, useState } from 'react';
import { useBank, useToday } from '../../state/bankHooks';
import { useClock } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { useSnackbar } from '../../ui/SnackbarProvider';

const APPROVED_DISPLAY_MS = 1_200;

/**
 * Returns the waiting requests, oldest first. An approved one stays listed for a moment, so that
 * the second press of a double tap cannot approve the request that takes its position.
 */
export function useRequestQueue() {
  const allRequests = useBank().requests;
  const today = useToday();
  const clock = useClock();
  const { submitEdit } = useEdits();
  const showSnackbar = useSnackbar();
  const [retainedIds, setRetainedIds] = useState<readonly string[]>([]);

  const requests = useMemo(
    () =>
      allRequests
        .listLive()
        .filter(({ id, status }) => status === 'WAITING' || retainedIds.includes(id))
        .sort(compareByCreation),
    [allRequests, retainedIds],
  );

  async function approveRequest(requestId: string) {
    setRetainedIds((ids) => [...ids, requestId]);
    const result = await submitEdit(createApprovalEdit(requestId, today));
    if (!result.ok) showSnackbar({ message: result.message });
    const releaseRequest = () => setRetainedIds((ids) => ids.filter((id) => id !== requestId));
    clock.setTimer(releaseRequest, APPROVED_DISPLAY_MS);
  }

  return { requests, approveRequest };
}
