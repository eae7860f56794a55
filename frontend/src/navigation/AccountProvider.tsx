import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Account } from '../services/account/openAccount';
import { AccountContext } from '../store/appContext';

// A request must fail visibly when offline. By default it would wait, and the screen would load forever.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false } as const;

/** Provides the account, and a cache of its server data that refreshes with each sync. */
export function AccountProvider({ account, children }: { account: Account | null; children: ReactNode }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(() => {
    if (!account) return;
    const refreshFleetData = () => {
      if (account.profile.store.getState().fleetRole === 'manager') void queryClient.invalidateQueries();
    };
    const subscriptions = [
      account.sync.status.subscribe((status, previous) => {
        if (status.lastSyncedAt !== previous.lastSyncedAt) refreshFleetData();
      }),
      account.device.network.onChange(refreshFleetData),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
