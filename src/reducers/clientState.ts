import {
  type Action,
  createAction,
  createSelector,
  isAnyOf,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { connectivitySlice } from './connectivity';
import { draftSaved, draftsSlice, SIGN_IN_DRAFT_KEY } from './drafts';
import { linksSlice, selectContentLink, selectInviteCode } from './links';
import { itemQueued, outboxSlice, readMarkerQueued, selectOutboxEntries } from './outbox';
import { preferencesSlice } from './preferences';
import { selectProfile, sessionSlice } from './session';
import { selectUploads, uploadsQueued, uploadsSlice } from './uploads';

export const clientReducers = {
  session: sessionSlice.reducer,
  connectivity: connectivitySlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  uploads: uploadsSlice.reducer,
  preferences: preferencesSlice.reducer,
  links: linksSlice.reducer,
};

export type ClientState = StateFromReducersMapObject<typeof clientReducers>;

/** The state that survives a restart. `migrateStoredState` converts each earlier shape. */
export const selectStoredState = createSelector(
  [
    (state: ClientState) => state.drafts,
    (state: ClientState) => state.preferences,
    selectOutboxEntries,
    selectUploads,
    selectProfile,
    selectInviteCode,
    selectContentLink,
  ],
  (drafts, preferences, outbox, uploads, profile, inviteCode, contentLink) => ({
    version: 2 as const,
    drafts,
    preferences,
    outbox,
    uploads,
    profile,
    inviteCode,
    contentLink,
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
    uploads: { ...state.uploads, items: stored.uploads },
    session: { ...state.session, profile: stored.profile },
    links: { ...state.links, inviteCode: stored.inviteCode, contentLink: stored.contentLink },
  };
}

/** A request or a picker can finish after a sign-out, and the next user must not inherit its result. */
export function isWriteAfterSignOut(state: ClientState, action: Action): boolean {
  if (selectProfile(state) !== null) return false;
  if (draftSaved.match(action)) return action.payload.key !== SIGN_IN_DRAFT_KEY;
  return isAnyOf(itemQueued, readMarkerQueued, uploadsQueued)(action);
}
