import { MINUTE_MS } from '@bank/domain/calendar/durations';
import {
  type Pairing,
  PAIRING_LIFETIME_MINUTES,
  pairingResponseSchema,
} from '@bank/domain/protocol/pairings';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useClock } from './deviceHooks';
import { useSignedInDevices } from './signedInDeviceHooks';
import { useApi } from './useApi';

const LIFETIME_MS = PAIRING_LIFETIME_MINUTES * MINUTE_MS;
const POLL_INTERVAL_MS = 2_000;

/** Issues a code on mount, and a new one on `refetch`. */
export function usePairing(childId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['pairing', childId],
    queryFn: () =>
      api.request({
        method: 'POST',
        path: '/pairings',
        body: { childId },
        schema: pairingResponseSchema,
      }),
    // An automatic refetch would invalidate a code that the child is typing.
    staleTime: 'static',
  });
}

export function usePairingStatus(pairing: Pairing, childId: string): 'unused' | 'used' | 'expired' {
  const clock = useClock();
  const [expiredCode, setExpiredCode] = useState<string>();
  const isExpired = expiredCode === pairing.code;
  const { data: devices = [] } = useSignedInDevices(isExpired ? undefined : POLL_INTERVAL_MS);

  useEffect(
    () => clock.setTimer(() => setExpiredCode(pairing.code), LIFETIME_MS),
    [clock, pairing.code],
  );

  const isUsed = devices.some(
    ({ actor, createdAt }) => actor.id === childId && createdAt >= pairing.issuedAt,
  );
  if (isUsed) return 'used';
  return isExpired ? 'expired' : 'unused';
}
