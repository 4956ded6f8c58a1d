import { createAction, createSelector, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { connectivitySlice } from './connectivity';
import { draftsSlice } from './drafts';
import { linksSlice, selectInviteCode } from './links';
import { outboxSlice, selectOutbox } from './outbox';
import { preferencesSlice } from './preferences';
import { selectProfile, sessionSlice } from './session';

export const clientReducers = {
  session: sessionSlice.reducer,
  connectivity: connectivitySlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  links: linksSlice.reducer,
};

export type ClientState = StateFromReducersMapObject<typeof clientReducers>;

/** The state that survives a restart. Changing its shape needs a new version and a migration. */
export const selectStoredState = createSelector(
  [
    (state: ClientState) => state.drafts,
    (state: ClientState) => state.preferences,
    selectOutbox,
    selectProfile,
    selectInviteCode,
  ],
  (drafts, preferences, outbox, profile, inviteCode) => ({
    version: 1,
    drafts,
    preferences,
    outbox,
    profile,
    inviteCode,
  }),
);

export type StoredState = ReturnType<typeof selectStoredState>;

export const storedStateLoaded = createAction<StoredState>('storage/storedStateLoaded');

export function applyStoredState<State extends ClientState>(
  state: State,
  stored: StoredState,
): State {
  return {
    ...state,
    drafts: stored.drafts,
    preferences: stored.preferences,
    outbox: stored.outbox,
    session: { ...state.session, profile: stored.profile },
    links: { ...state.links, inviteCode: stored.inviteCode },
  };
}
