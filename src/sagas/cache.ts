import type { PayloadAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects';
import { announcementsApi } from '../api/announcements';
import { setQueryData } from '../api/cacheUpdates';
import { dashboardApi } from '../api/dashboard';
import { discussionsApi } from '../api/discussions';
import { eventsApi } from '../api/events';
import { selectOfflineResponse } from '../api/offlineCache';
import { pollsApi } from '../api/polls';
import type { Dashboard } from '../api/schema';
import { applyBallot, refetchAfterFailedBallot } from './ballots';
import { copyDetailsToLists } from './cachedRows';
import { runThunk } from './effects';
import { serveOfflineResponses } from './offlineResponses';

const dashboardLoaded = dashboardApi.endpoints.getDashboard.matchFulfilled;

/** The dashboard carries whole polls, so that each opens offline without having been visited. */
function* cacheDashboardPolls({ payload }: PayloadAction<Dashboard>): SagaIterator {
  const entries = [];
  for (const poll of payload.polls) {
    const { isUninitialized } = yield select(pollsApi.endpoints.getPoll.select(poll.id));
    if (isUninitialized) {
      entries.push({ endpointName: 'getPoll' as const, arg: poll.id, value: poll });
    }
  }
  yield put(pollsApi.util.upsertQueryEntries(entries));
}

/** Fetches each event and pinned announcement of the dashboard once, for use offline. */
function* prefetchDashboardDetails({ payload }: PayloadAction<Dashboard>): SagaIterator {
  for (const { id } of payload.events) {
    if (yield select(selectOfflineResponse, 'getEvent', id)) continue;
    yield call(runThunk, eventsApi.util.prefetch('getEvent', id));
  }
  for (const { id } of payload.announcements.filter(({ requiresAck }) => requiresAck)) {
    if (yield select(selectOfflineResponse, 'getAnnouncement', id)) continue;
    yield call(runThunk, announcementsApi.util.prefetch('getAnnouncement', id));
  }
}

/** Without this, a detail that no screen shows would open with its values from before the edit. */
function* storeEditedDetails(): SagaIterator {
  const editsByQueryName = {
    getAnnouncement: announcementsApi.endpoints.updateAnnouncement,
    getEvent: eventsApi.endpoints.updateEvent,
    getPoll: pollsApi.endpoints.updatePoll,
    getThread: discussionsApi.endpoints.editThread,
  };
  for (const [queryName, { matchFulfilled }] of Object.entries(editsByQueryName)) {
    yield takeEvery<PayloadAction<{ id: string }>>(matchFulfilled, function* ({ payload }) {
      yield put(setQueryData(queryName, payload.id, payload));
    });
  }
}

export function* maintainCache(): SagaIterator {
  yield fork(serveOfflineResponses);
  yield fork(copyDetailsToLists);
  yield fork(storeEditedDetails);
  yield takeEvery(dashboardLoaded, cacheDashboardPolls);
  yield takeEvery(dashboardLoaded, prefetchDashboardDetails);
  yield takeEvery(pollsApi.endpoints.castBallot.matchFulfilled, ({ meta, payload }) =>
    applyBallot(meta.arg.originalArgs, payload),
  );
  yield takeLatest(pollsApi.endpoints.castBallot.matchRejected, ({ meta, payload }) =>
    refetchAfterFailedBallot(meta.arg.originalArgs.id, payload),
  );
}
