import type { SagaIterator } from 'redux-saga';
import { call, put, select, takeEvery, takeLatest } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import { accountApi } from '../api/account';
import type { Language, Profile } from '../api/schema';
import { i18n } from '../i18n';
import { networkChanged, connectionRestored } from '../reducers/connectivity';
import { languageChosen, selectLanguage } from '../reducers/preferences';
import { profileUpdated, selectProfile } from '../reducers/session';
import { runThunk } from './effects';
import { writeStoredState } from './persistence';

export function* applyLanguage({ layoutDirection }: Adapters): SagaIterator {
  const language: Language = yield select(selectLanguage);
  yield call(() => i18n.changeLanguage(language));

  const isRtl = i18n.dir(language) === 'rtl';
  if (isRtl === layoutDirection.isRtl) return;
  // Changing the direction reloads the app, which would lose an unwritten language or draft.
  if (yield call(writeStoredState)) yield call(layoutDirection.applyDirection, isRtl);
}

/** The server writes e-mails and pushes in the account's language. */
function* sendLanguageToServer(): SagaIterator {
  const locale: Language = yield select(selectLanguage);
  const profile: Profile | null = yield select(selectProfile);
  if (profile?.locale !== locale) {
    yield call(runThunk, accountApi.endpoints.updateProfile.initiate({ locale }, { track: false }));
  }
}

export function* syncProfile(): SagaIterator {
  yield takeEvery(accountApi.endpoints.updateProfile.matchFulfilled, function* ({ payload }) {
    yield put(profileUpdated(payload));
  });
  yield takeLatest(
    [languageChosen.type, connectionRestored.type, networkChanged.type],
    sendLanguageToServer,
  );
  yield call(sendLanguageToServer);
}
