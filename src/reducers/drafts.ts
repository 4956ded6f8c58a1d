import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { profileUpdated, signedIn, signedOut } from './session';

/** Form values by draft key. A form reads its draft over its defaults, so fields can be added. */
type DraftsState = Record<string, object>;
type DisplayNameDraft = { values?: { displayName?: string } };

export const SIGN_IN_DRAFT_KEY = 'signIn';
export const DISPLAY_NAME_DRAFT_KEY = 'displayName';

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; values: object }>) {
      // Copied because the store freezes its state, while react-hook-form mutates its values.
      state[payload.key] = { ...state[payload.key], ...JSON.parse(JSON.stringify(payload.values)) };
    },
    draftDeleted(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state) => {
        delete state[SIGN_IN_DRAFT_KEY];
      })
      // After a lost response, the saved name closes the form before it can delete its draft.
      .addCase(profileUpdated, (state, { payload: profile }) => {
        const draft: DisplayNameDraft | undefined = state[DISPLAY_NAME_DRAFT_KEY];
        const isSaved = draft?.values?.displayName?.trim() === profile.displayName;
        if (isSaved) delete state[DISPLAY_NAME_DRAFT_KEY];
      }),
  selectors: {
    selectDraft: (state, key: string): object | undefined => state[key],
    selectDraftCount: (state) => Object.keys(state).length,
  },
});

export const { draftSaved, draftDeleted } = draftsSlice.actions;
export const { selectDraft, selectDraftCount } = draftsSlice.selectors;
