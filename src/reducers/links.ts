import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AppLink } from '../utils/urls';
import { sessionExpired, signedOut } from './session';

type LinksState = {
  signInLink: { email: string; code: string } | null;
  /** Waits until the user has signed in and chosen a name. */
  inviteCode: string | null;
};

const initialState: LinksState = { signInLink: null, inviteCode: null };

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkOpened(state, { payload: link }: PayloadAction<AppLink>) {
      if (link.type === 'join') state.inviteCode = link.code;
      else state.signInLink = { email: link.email, code: link.code };
    },
    signInLinkHandled(state) {
      state.signInLink = null;
    },
    inviteLinkHandled(state) {
      state.inviteCode = null;
    },
  },
  // A sign-in link that was opened during a session must not act after that session.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), (state) => {
      state.signInLink = null;
    }),
  selectors: {
    selectSignInLink: (state) => state.signInLink,
    selectInviteCode: (state) => state.inviteCode,
  },
});

export const { linkOpened, signInLinkHandled, inviteLinkHandled } = linksSlice.actions;
export const { selectSignInLink, selectInviteCode } = linksSlice.selectors;
