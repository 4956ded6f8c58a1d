import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api/schema';
import { getDeviceLanguage } from '../i18n/languages';
import { signedIn } from './session';

type PushPermission = 'granted' | 'denied' | 'undetermined';

type PreferencesState = {
  /** Null follows the device language. */
  language: Language | null;
  /** The app's language at sign-in or when last sent. Only a change is sent to the account. */
  syncedLanguage: Language | null;
  pushPermission: PushPermission;
};

const initialState: PreferencesState = {
  language: null,
  syncedLanguage: null,
  pushPermission: 'undetermined',
};

const getLanguage = (state: PreferencesState) => state.language ?? getDeviceLanguage();

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.syncedLanguage = null;
    },
    languageSynced(state, { payload }: PayloadAction<Language>) {
      state.syncedLanguage = payload;
    },
    pushPermissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.pushPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => {
      state.syncedLanguage = getLanguage(state);
    }),
  selectors: {
    selectLanguage: getLanguage,
    selectUnsyncedLanguage: (state) =>
      getLanguage(state) === state.syncedLanguage ? null : getLanguage(state),
    selectPushPermission: (state) => state.pushPermission,
  },
});

export const { languageChosen, languageSynced, pushPermissionChanged } = preferencesSlice.actions;
export const { selectLanguage, selectUnsyncedLanguage, selectPushPermission } =
  preferencesSlice.selectors;
