import { authApi } from '@loquat/domain/auth/auth.api';
import { useEffect } from 'react';
import { callApi } from '@/shared/api/callApi';
import { SLOW_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';
import { endSession, updateSession } from '@/shared/session/sessionStore';

/** Keeps the stored roles, settings, invites and clinic day current. */
export function useSessionSync(): void {
  // The session store holds the offline copy, which an older cached one must not replace.
  const { data } = useApiQuery(
    authApi.getSession,
    {},
    { refetchInterval: SLOW_POLL_INTERVAL_MS, skipOfflineCache: true },
  );
  useEffect(() => {
    if (data) void updateSession(data);
  }, [data]);
}

/** Does not wait for the server, so that a shared tablet can be handed over while offline. */
export async function signOut(): Promise<void> {
  callApi(authApi.signOut, {}).catch(() => undefined);
  await endSession();
}
