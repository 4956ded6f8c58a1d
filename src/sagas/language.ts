import type { SagaIterator } from 'redux-saga';
import { call, select } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import type { Language } from '../api/schema';
import { i18n } from '../i18n';
import { selectLanguage } from '../reducers/preferences';
import { writeStoredState } from './persistence';

export function* applyLanguage({ layoutDirection, storageSuffix }: Adapters): SagaIterator {
  const language: Language = yield select(selectLanguage);
  yield call(() => i18n.changeLanguage(language));

  const isRtl = i18n.dir(language) === 'rtl';
  if (isRtl === layoutDirection.isRtl) return;
  // Changing the direction reloads the app, which would lose an unwritten language or draft.
  if (yield call(writeStoredState, storageSuffix)) {
    yield call(layoutDirection.applyDirection, isRtl);
  }
}
