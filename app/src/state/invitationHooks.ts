import {
  receivedInvitationsResponseSchema,
  sentInvitationSchema,
  sentInvitationsResponseSchema,
} from '@bank/domain/protocol/invitations';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { useBank } from './bankHooks';
import { useSyncNow } from './syncHooks';
import { useApi } from './useApi';

const INVITATIONS_KEY = 'invitations';

function useRefreshInvitations() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [INVITATIONS_KEY] });
}

export function useSentInvitations() {
  const api = useApi();
  // An accepted invitation arrives as a new member row, which changes the key and so refetches.
  const memberRowCount = useBank().members.listAll().length;
  return useQuery({
    queryKey: [INVITATIONS_KEY, 'sent', memberRowCount],
    queryFn: () =>
      api.request({ method: 'GET', path: '/invitations', schema: sentInvitationsResponseSchema }),
    select: (response) => response.invitations,
    placeholderData: keepPreviousData,
  });
}

export function useSendInvitation() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.request({
        method: 'POST',
        path: '/invitations',
        body: { email },
        schema: sentInvitationSchema,
      }),
    onSuccess: useRefreshInvitations(),
  });
}

export function useWithdrawInvitation() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      api.request({ method: 'DELETE', path: `/invitations/${id}`, schema: z.unknown() }),
    onSettled: useRefreshInvitations(),
  });
}

export function useReceivedInvitations(pollIntervalMs: number) {
  const api = useApi();
  return useQuery({
    queryKey: [INVITATIONS_KEY, 'received'],
    queryFn: () =>
      api.request({
        method: 'GET',
        path: '/invitations/received',
        schema: receivedInvitationsResponseSchema,
      }),
    select: (response) => response.invitations,
    refetchInterval: pollIntervalMs,
  });
}

export function useAnswerInvitation() {
  const api = useApi();
  const syncNow = useSyncNow();
  const refreshInvitations = useRefreshInvitations();
  return useMutation({
    mutationFn: ({ id, answer }: { id: string; answer: 'accept' | 'decline' }) =>
      api.request({ method: 'POST', path: `/invitations/${id}/${answer}`, schema: z.unknown() }),
    // Pulling first keeps Setup from appearing between the invitation and the joined bank.
    async onSettled() {
      await syncNow();
      await refreshInvitations();
    },
  });
}
