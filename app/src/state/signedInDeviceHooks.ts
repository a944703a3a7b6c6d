import { devicesResponseSchema } from '@bank/domain/protocol/devices';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { useApi } from './useApi';

const DEVICES_KEY = ['devices'];

export function useSignedInDevices(pollIntervalMs?: number) {
  const api = useApi();
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: () => api.request({ method: 'GET', path: '/devices', schema: devicesResponseSchema }),
    select: (response) => response.devices,
    refetchInterval: pollIntervalMs,
  });
}

export function useSignOutDevice() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.request({ method: 'DELETE', path: `/devices/${id}`, schema: z.unknown() }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
