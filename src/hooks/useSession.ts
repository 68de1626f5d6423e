import type { User } from '@unfurl/contract';
import { createContext, useContext } from 'react';
import type { SessionManager, SessionState } from '../services/sessionManager';
import { useAppServices } from './useAppServices';

export const SessionStateContext = createContext<SessionState | null>(null);

interface Session extends Pick<SessionManager, 'signIn' | 'setUser' | 'signOut'> {
  /** Null while nobody is signed in. */
  user: User | null;
}

export function useSessionState(): SessionState {
  const state = useContext(SessionStateContext);
  if (!state) throw new Error('useSessionState requires an AppServicesProvider ancestor.');
  return state;
}

export function useSession(): Session {
  const { signIn, setUser, signOut } = useAppServices().sessionManager;
  const state = useSessionState();
  return { user: state.status === 'signedIn' ? state.user : null, signIn, setUser, signOut };
}

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser requires a signed-in session.');
  return user;
}
