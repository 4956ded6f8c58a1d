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
  /** The number of links and pushes opened since the app started. */
  openedCount: number;
};

const initialState: LinksState = {
  signInLink: null,
  inviteCode: null,
  contentLink: null,
  pushTap: null,
  openedCount: 0,
};

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkOpened(state, { payload: link }: PayloadAction<LinkTarget>) {
      state.openedCount += 1;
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
      state.openedCount += 1;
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
    selectOpenedLinkCount: (state) => state.openedCount,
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
export const {
  selectSignInLink,
  selectInviteCode,
  selectContentLink,
  selectPushTap,
  selectOpenedLinkCount,
} = linksSlice.selectors;
