import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { SessionGrant, User } from '@unfurl/contract';
import type { Device, Unsubscribe } from '../types/device';
import { fetchCurrentUser } from './currentUser';
import type { HttpClient } from './httpClient';
import { attachOfflineCache } from './offlineCache';
import { persistedQueryKeys } from './persistedQueryKeys';
import { createQueryClient } from './queryClient';
import { createSessionTokens } from './sessionTokens';
import { createStore, type ReadonlyStore } from './store';
import { clearUserStorage, openUserStorage, type UserStorage } from './userStorage';

/** Identifies the owner of the stored token, so that a cold start needs no request. */
const USER_ID_KEY = 'session/userId';

interface UserCache {
  queryClient: QueryClient;
  storage: UserStorage;
}

/**
 * Each session has its own `queryClient`, so a late response cannot reach the next user's cache.
 * `restoreFailed` means that a token exists but its user is neither cached nor fetchable.
 */
export type SessionState =
  | { status: 'restoring' | 'signedOut'; queryClient: QueryClient }
  | { status: 'restoreFailed'; queryClient: QueryClient; error: unknown }
  | ({ status: 'signedIn' } & SessionGrant & UserCache);

export interface SessionManager extends ReadonlyStore<SessionState> {
  getToken(): string | null;
  restoreSession(): Promise<void>;
  signIn(grant: SessionGrant): Promise<void>;
  /** Replaces the signed-in user with a newer version from the server. */
  setUser(user: User): void;
  /** Clears the session at once. Offline, the token's revocation stays pending. */
  signOut(): Promise<void>;
  sendPendingRevocations(): void;
  /** Removes the token and all of the user's data from the phone. */
  clearSession(): Promise<void>;
}

export function createSessionManager(device: Device, api: HttpClient): SessionManager {
  const store = createStore<SessionState>({
    status: 'restoring',
    queryClient: createQueryClient(),
  });
  const tokens = createSessionTokens(device.tokenStore, api, reportFailure);
  let currentToken: string | null = null;
  let stopObservingUser: Unsubscribe | undefined;

  /** A keychain or storage failure is reported, and does not block sign-in or sign-out. */
  function reportFailure(error: Error): null {
    device.crashReporter.reportError(error);
    return null;
  }

  async function openUserCache(userId: string): Promise<UserCache> {
    const storage = await openUserStorage(device, userId);
    const queryClient = createQueryClient();
    await attachOfflineCache(queryClient, storage);
    return { queryClient, storage };
  }

  function activateSession(grant: SessionGrant, cache: UserCache): void {
    currentToken = grant.token;
    device.crashReporter.setUserId(grant.user.id);
    store.setState({ status: 'signedIn', ...grant, ...cache });

    const userObserver = new QueryObserver(cache.queryClient, {
      queryKey: persistedQueryKeys.me,
      queryFn: ({ signal }) => fetchCurrentUser(api, signal),
      notifyOnChangeProps: ['data'],
    });
    stopObservingUser?.();
    stopObservingUser = userObserver.subscribe(({ data: user }) => {
      if (user) store.setState({ status: 'signedIn', token: grant.token, user, ...cache });
    });
  }

  async function signIn(grant: SessionGrant): Promise<void> {
    await device.storage.setItem(USER_ID_KEY, grant.user.id).catch(reportFailure);
    tokens.sendPendingRevocations();
    await tokens.writeToken(grant.token);
    const cache = await openUserCache(grant.user.id);
    cache.queryClient.setQueryData(persistedQueryKeys.me, grant.user);
    activateSession(grant, cache);
  }

  async function clearUserData(): Promise<void> {
    const previousState = store.getState();
    currentToken = null;
    stopObservingUser?.();
    if (previousState.status === 'signedIn') previousState.storage.close();
    store.setState({ status: 'signedOut', queryClient: createQueryClient() });
    previousState.queryClient.clear();
    device.crashReporter.setUserId(null);

    const removals = [
      device.storage.removeItem(USER_ID_KEY),
      clearUserStorage(device.storage),
      device.notifications.clearNotifications(),
    ];
    await Promise.all(removals.map(removal => removal.catch(reportFailure)));
  }

  async function clearSession(): Promise<void> {
    await Promise.all([tokens.writeToken(null), clearUserData()]);
  }

  async function resumeSession(token: string): Promise<void> {
    const userId = await device.storage.getItem(USER_ID_KEY).catch(reportFailure);
    const cache = userId === null ? null : await openUserCache(userId);
    const cachedUser = cache?.queryClient.getQueryData<User>(persistedQueryKeys.me);
    if (cache && cachedUser) activateSession({ token, user: cachedUser }, cache);
    else await signIn({ token, user: await fetchCurrentUser(api) });
  }

  async function restoreSession(): Promise<void> {
    const { queryClient } = store.getState();
    store.setState({ status: 'restoring', queryClient });
    currentToken = await tokens.readToken();
    if (currentToken === null) {
      store.setState({ status: 'signedOut', queryClient });
      return;
    }
    try {
      await resumeSession(currentToken);
    } catch (error) {
      // After a 401 the state is already `signedOut`.
      if (store.getState().status === 'restoring') {
        store.setState({ status: 'restoreFailed', queryClient, error });
      }
    }
  }

  function setUser(user: User): void {
    const state = store.getState();
    if (state.status !== 'signedIn' || state.user.id !== user.id) return;
    // A request that started earlier would overwrite `user` with older data.
    void state.queryClient.cancelQueries({ queryKey: persistedQueryKeys.me, exact: true });
    state.queryClient.setQueryData(persistedQueryKeys.me, user);
  }

  async function signOut(): Promise<void> {
    if (currentToken === null) return;
    await Promise.all([tokens.revokeToken(currentToken), clearUserData()]);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getToken: () => currentToken,
    restoreSession,
    signIn,
    setUser,
    signOut,
    sendPendingRevocations: tokens.sendPendingRevocations,
    clearSession,
  };
}
