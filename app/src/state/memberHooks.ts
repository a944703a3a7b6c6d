import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';
import type { ApiClient } from '../api/createApiClient';
import { useActor } from './bankHooks';
import { useSessionActions } from './sessionHooks';
import { useSyncNow } from './syncHooks';
import { useApi } from './useApi';

function deleteMember(api: ApiClient, id: string) {
  return api.request({ method: 'DELETE', path: `/members/${id}`, schema: z.unknown() });
}

export function useRemoveMember() {
  const api = useApi();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (id: string) => deleteMember(api, id),
    onSuccess: () => syncNow(),
  });
}

export function useLeaveFamily() {
  const api = useApi();
  const actor = useActor();
  const { signOut } = useSessionActions();
  return useMutation({
    mutationFn: () => deleteMember(api, actor.id),
    onSuccess: () => signOut(),
  });
}
