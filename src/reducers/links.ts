import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentTarget, LinkTarget } from '../utils/serverLinks';
import { sessionExpired, signedOut } from './session';

type PushTap = { data: unknown };

type LinksState = {
  signInLink: { email: string; code: string } | null;
  // These wait until the user has signed in and chosen a name.
  inviteCode: string | null;
  contentLink: ContentTarget | null;
  pushTap: PushTap | null;
};

const initialState: LinksState = {
  signInLink: null,
  inviteCode: null,
  contentLink: null,
  pushTap: null,
};

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkOpened(state, { payload: link }: PayloadAction<LinkTarget>) {
      if (link.type === 'join') state.inviteCode = link.code;
      else if (link.type === 'signIn') state.signInLink = { email: link.email, code: link.code };
      else state.contentLink = link;
    },
    signInLinkHandled(state) {
      state.signInLink = null;
    },
    inviteLinkHandled(state) {
      state.inviteCode = null;
    },
    contentLinkHandled(state) {
      state.contentLink = null;
    },
    pushTapped(state, { payload }: PayloadAction<PushTap>) {
      state.pushTap = payload;
    },
    pushTapHandled(state) {
      state.pushTap = null;
    },
  },
  // A sign-in link that was opened during a session must not act after that session.
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => {
        state.signInLink = null;
      })
      .addCase(signedOut, (state) => {
        state.signInLink = null;
        state.pushTap = null;
      }),
  selectors: {
    selectSignInLink: (state) => state.signInLink,
    selectInviteCode: (state) => state.inviteCode,
    selectContentLink: (state) => state.contentLink,
    selectPushTap: (state) => state.pushTap,
  },
});

export const {
  linkOpened,
  signInLinkHandled,
  inviteLinkHandled,
  contentLinkHandled,
  pushTapped,
  pushTapHandled,
} = linksSlice.actions;
export const { selectSignInLink, selectInviteCode, selectContentLink, selectPushTap } =
  linksSlice.selectors;
