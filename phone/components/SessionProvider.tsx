import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { useIsAppActive } from '@mantel/common/hooks/useIsAppActive';
import { LocaleContext, useDeviceLocale } from '@mantel/common/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import type { PhoneSession } from '@/sync/phoneSession';

/** The queries read the device, not the network, and are discarded with the session. */
const QUERY_DEFAULTS = { retry: false, gcTime: Infinity, networkMode: 'always' } as const;

export function SessionProvider({
  session,
  children,
}: {
  session: PhoneSession;
  children: ReactNode;
}) {
  const { sync } = session;
  const isAppActive = useIsAppActive();
  const config = useStore(sync.settingsStore, (settings) => settings.config ?? DEFAULT_CONFIG);
  const locale = useDeviceLocale(useServices().getLocaleSettings, config);
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS } }),
  );

  useEffect(() => {
    if (!isAppActive) return;
    sync.setAppActive(true);
    // Permissions and calendars can change while the user is in another app.
    void queryClient.invalidateQueries();
    return () => sync.setAppActive(false);
  }, [isAppActive, sync, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <LocaleContext value={locale}>{children}</LocaleContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
