import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile, SignInResponse } from '../api/schema';

type SessionState = {
  isRestored: boolean;
  /** In memory only. The token storage adapter holds the copy that survives a restart. */
  token: string | null;
  /** Outlives an expired token, to identify whose drafts and outbox are stored. */
  profile: Profile | null;
};

const initialState: SessionState = { isRestored: false, token: null, profile: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload: token }: PayloadAction<string | null>) {
      state.isRestored = true;
      // The iOS keychain outlives the app, so a token without a profile is from an earlier install.
      state.token = state.profile ? token : null;
    },
    signedIn(state, { payload }: PayloadAction<SignInResponse>) {
      state.token = payload.token;
      state.profile = payload.user;
    },
    profileUpdated(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    sessionExpired(state) {
      state.token = null;
    },
    signedOut(state) {
      state.token = null;
      state.profile = null;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectToken: (state) => state.token,
    selectProfile: (state) => state.profile,
  },
});

export const { sessionRestored, signedIn, profileUpdated, sessionExpired, signedOut } =
  sessionSlice.actions;
export const { selectIsRestored, selectToken, selectProfile } = sessionSlice.selectors;
