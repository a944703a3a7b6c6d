import { useShallow } from 'zustand/react/shallow';
import type { Client } from '../session/createClient';
import { useClient, useEngineState } from './StateProvider';

export function useSession() {
  const { isEditable } = useClient().ports.server;
  return useEngineState(
    useShallow(({ status, record }) => ({
      status,
      email: record.identity?.email ?? null,
      isExpired: record.isExpired,
      serverUrl: record.serverUrl,
      canChangeServer: isEditable && record.lockedChildId === null,
    })),
  );
}

export function useSessionActions(): Client['session'] {
  return useClient().session;
}
