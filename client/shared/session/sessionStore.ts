import type { Session } from '@loquat/domain/auth/auth.api';
import { getRoles } from '@loquat/domain/staff/permissions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { setLanguage } from '../i18n/i18n';
import { loadOutbox, unloadOutbox } from '../offline/outboxStore';
import { hideToast } from '../toast';
import { tokenStorage } from './tokenStorage';

/** Everything stored under this prefix is deleted when the session ends. */
export const SESSION_KEY_PREFIX = 'loquat:session:';
const PROFILE_KEY = `${SESSION_KEY_PREFIX}profile`;
const TOKEN_KEY = 'loquat.token';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** The account, its staff record and the clinic's settings. */
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  session: null,
}));

async function activateSession(token: string, session: Session): Promise<void> {
  await loadOutbox(session.user.id);
  if (session.user.language) setLanguage(session.user.language);
  useSessionStore.setState({ token, session });
}

export async function restoreSession(): Promise<void> {
  try {
    const [token, profile] = await Promise.all([
      tokenStorage.getItem(TOKEN_KEY),
      AsyncStorage.getItem(PROFILE_KEY),
    ]);
    if (token && profile) await activateSession(token, JSON.parse(profile) as Session);
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function startSession({ token, ...session }: Session & { token: string }) {
  await tokenStorage.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session));
  await activateSession(token, session);
}

export async function updateSession(session: Session): Promise<void> {
  const previous = useSessionStore.getState().session;
  if (previous?.user.id !== session.user.id) return;
  useSessionStore.setState({ session });

  // Cached records may be ones that the new roles must not see.
  const [previousRoles, roles] = [previous, session].map(
    ({ staff }) => staff && getRoles(staff).join(),
  );
  if (previousRoles && previousRoles !== roles) void queryClient.resetQueries();
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session));
}

/** Deletes the token and every cached record. Unsent notes stay stored for their author. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, session: null });
  unloadOutbox();
  hideToast();
  queryClient.clear();
  await tokenStorage.removeItem(TOKEN_KEY);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove([
    PROFILE_KEY,
    ...keys.filter((key) => key.startsWith(SESSION_KEY_PREFIX)),
  ]);
}
