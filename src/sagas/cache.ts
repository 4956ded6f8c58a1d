import type { PayloadAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, put, select, take, takeEvery } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { communitiesApi, selectCommunitiesResult } from '../api/communities';
import { dashboardApi } from '../api/dashboard';
import { pollsApi } from '../api/polls';
import type { CommunityResponse, Dashboard } from '../api/schema';
import { waitForMutations } from './effects';

const communitiesLoaded = communitiesApi.endpoints.listCommunities.matchFulfilled;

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

export function* maintainCache(): SagaIterator {
  yield takeEvery(dashboardApi.endpoints.getDashboard.matchFulfilled, cacheDashboardPolls);
  yield call(purgeOnLostMembership);
}
