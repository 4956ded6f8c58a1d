import type { SagaIterator } from 'redux-saga';
import { call, fork, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects';
import { accountApi } from '../api/account';
import { baseApi, TAG_TYPES } from '../api/baseApi';
import type { Language } from '../api/schema';
import { connectionRestored, networkChanged } from '../reducers/connectivity';
import { languageChosen, languageSynced, selectUnsyncedLanguage } from '../reducers/preferences';
import { profileUpdated } from '../reducers/session';
import { runThunk } from './effects';

const { getProfile, updateProfile } = accountApi.endpoints;

/** The server writes e-mails and pushes in the account's language. */
function* sendLanguageChange(): SagaIterator {
  const locale: Language | null = yield select(selectUnsyncedLanguage);
  if (!locale) return;
  const { error } = yield call(runThunk, updateProfile.initiate({ locale }, { track: false }));
  if (!error) yield put(languageSynced(locale));
}

/** Each response holds the members' translations for the language of its request. */
function* refetchContent(): SagaIterator {
  yield put(baseApi.util.invalidateTags(TAG_TYPES.filter((type) => type !== 'Profile')));
}

function* storeFetchedProfile(): SagaIterator {
  // A request that started before this phone's own update can return the earlier values.
  const [fetched] = yield race([take(getProfile.matchFulfilled), take(profileUpdated.type)]);
  if (fetched) yield put(profileUpdated(fetched.payload));
}

export function* syncProfile(): SagaIterator {
  yield takeLatest(getProfile.matchPending, storeFetchedProfile);
  yield takeEvery(updateProfile.matchFulfilled, function* ({ payload }) {
    yield put(profileUpdated(payload));
  });
  yield takeLatest(
    [languageChosen.type, connectionRestored.type, networkChanged.type],
    sendLanguageChange,
  );
  yield takeEvery(languageChosen.type, refetchContent);
  // The subscription lasts for the session, so each invalidation of its tag refetches the profile.
  yield fork(runThunk, getProfile.initiate());
  yield call(sendLanguageChange);
}
