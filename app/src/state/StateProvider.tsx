import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Client } from '../session/createClient';
import type { EngineState } from '../session/engineState';

const ClientContext = createContext<Client | null>(null);

/** Replaces the client's store for the hooks inside one screen. */
export const StoreContext = createContext<Client['store'] | null>(null);

/** A call that needs a connection fails at once when offline; only the outbox ever waits. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function StateProvider({ client, children }: { client: Client; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void client.start();
    return client.stop;
  }, [client]);

  useEffect(
    () =>
      client.store.subscribe((state, previous) => {
        if (state.actor?.id !== previous.actor?.id) queryClient.getQueryCache().clear();
        if (state.isOnline && !previous.isOnline)
          void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }),
    [client, queryClient],
  );

  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (client === null) throw new Error('useClient requires a StateProvider ancestor');
  return client;
}

export function useEngineState<Selection>(selector: (state: EngineState) => Selection): Selection {
  const { store } = useClient();
  return useStore(useContext(StoreContext) ?? store, selector);
}
