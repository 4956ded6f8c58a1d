import type { PayloadAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, put, select, take, takeEvery } from 'redux-saga/effects';
import { announcementsApi } from '../api/announcements';
import { baseApi } from '../api/baseApi';
import { communitiesApi, selectCommunitiesResult } from '../api/communities';
import { dashboardApi } from '../api/dashboard';
import { eventsApi } from '../api/events';
import { LIMITS } from '../api/limits';
import { pollsApi } from '../api/polls';
import type { CommunityResponse, Dashboard } from '../api/schema';
import { runThunk, waitForMutations } from './effects';

const communitiesLoaded = communitiesApi.endpoints.listCommunities.matchFulfilled;
const dashboardLoaded = dashboardApi.endpoints.getDashboard.matchFulfilled;

function* listJoinedCommunityIds(): SagaIterator<string[]> {
  const { data = [] }: { data?: CommunityResponse[] } = yield select(selectCommunitiesResult);
  return data.filter((community) => community.role !== null).map((community) => community.id);
}

/** Not every response names its community, so losing one membership empties the whole cache. */
function* purgeOnLostMembership(): SagaIterator {
  while (true) {
    const previousIds: string[] = yield call(listJoinedCommunityIds);
    yield take(communitiesLoaded);
    const currentIds: string[] = yield call(listJoinedCommunityIds);
    if (previousIds.some((id) => !currentIds.includes(id))) {
      yield call(waitForMutations);
      yield put(baseApi.util.resetApiState());
    }
  }
}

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
    yield call(runThunk, eventsApi.util.prefetch('getEvent', id));
  }
  for (const { id } of payload.announcements.filter(({ requiresAck }) => requiresAck)) {
    yield call(runThunk, announcementsApi.util.prefetch('getAnnouncement', id));
  }
}

/** Updates the cached dashboard, which avoids one request per ballot. */
function* removeVotedPoll(pollId: string): SagaIterator {
  const { endpoints, util } = dashboardApi;
  for (const filter of yield select(util.selectCachedArgsForQuery, 'getDashboard')) {
    const { data }: { data?: Dashboard } = yield select(endpoints.getDashboard.select(filter));
    if (!data) continue;
    const polls = data.polls.filter(({ id }) => id !== pollId);
    yield call(
      runThunk,
      util.updateQueryData('getDashboard', filter, () => ({ ...data, polls })),
    );
    const isTruncated = data.polls.length === LIMITS.Dashboard.polls.maxItems;
    if (isTruncated) yield put(util.invalidateTags(['Dashboard']));
  }
}

export function* maintainCache(): SagaIterator {
  yield takeEvery(dashboardLoaded, cacheDashboardPolls);
  yield takeEvery(dashboardLoaded, prefetchDashboardDetails);
  yield takeEvery(pollsApi.endpoints.castBallot.matchFulfilled, ({ meta }) =>
    removeVotedPoll(meta.arg.originalArgs.id),
  );
  yield call(purgeOnLostMembership);
}
