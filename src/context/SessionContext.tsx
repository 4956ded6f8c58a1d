import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import type { Profile, SignInResponse } from '../api/schema';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectProfile, selectToken, signedIn, signedOut } from '../reducers/session';
import { useAdapters } from './AdaptersContext';

type Session = {
  /** Null while signed out. */
  profile: Profile | null;
  signIn(response: SignInResponse): Promise<void>;
  signOut(): void;
};

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStorage } = useAdapters();
  const dispatch = useAppDispatch();
  const storedProfile = useAppSelector(selectProfile);
  const isSignedIn = useAppSelector(selectToken) !== null;

  const session = useMemo<Session>(
    () => ({
      profile: isSignedIn ? storedProfile : null,
      async signIn(response) {
        // An expired session leaves its drafts and outbox, which only the same user may inherit.
        if (storedProfile && storedProfile.id !== response.user.id) dispatch(signedOut());
        await tokenStorage.writeToken(response.token);
        dispatch(signedIn(response));
      },
      signOut() {
        dispatch(signedOut());
      },
    }),
    [dispatch, isSignedIn, storedProfile, tokenStorage],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
