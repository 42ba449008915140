import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';

import type { Identity, Permission } from '@/api/schema';
import { hasErrorCode } from '@/api/api-error';

import type { Session } from './session';

const SessionContext = createContext<Session | null>(null);

/** Provides `session` and its cache. Children mount once the cache is restored. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={{
          persister: session.cachePersister,
          maxAge: Infinity,
          buster: Constants.expoConfig?.version,
          dehydrateOptions: {
            // A query whose last refetch failed is still worth reading offline, unless access ended.
            shouldDehydrateQuery: ({ state, meta }) =>
              state.data !== undefined &&
              meta?.isPersisted !== false &&
              !hasErrorCode(state.error, 'not_permitted', 'not_found'),
          },
        }}
      >
        <AfterCacheRestore>{children}</AfterCacheRestore>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

function AfterCacheRestore({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}

export function useIdentity(): Identity {
  const { api, initialIdentity } = useSession();
  const { data } = useQuery({ queryKey: ['user', 'identity'], queryFn: () => api.get('/me') });
  return data ?? initialIdentity;
}

export function useHasPermission(permission: Permission): boolean {
  return useIdentity().permissions.includes(permission);
}
