import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api/schema';
import { getDeviceLanguage } from '../i18n/languages';

type PushPermission = 'granted' | 'denied' | 'undetermined';

type PreferencesState = {
  /** Null follows the device language. */
  language: Language | null;
  pushPermission: PushPermission;
};

const initialState: PreferencesState = { language: null, pushPermission: 'undetermined' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    pushPermissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.pushPermission = payload;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language ?? getDeviceLanguage(),
    selectPushPermission: (state) => state.pushPermission,
  },
});

export const { languageChosen, pushPermissionChanged } = preferencesSlice.actions;
export const { selectLanguage, selectPushPermission } = preferencesSlice.selectors;
