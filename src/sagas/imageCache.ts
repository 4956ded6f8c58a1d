import { Image } from 'expo-image';
import type { SagaIterator } from 'redux-saga';
import { fork, select, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { communitiesApi } from '../api/communities';
import { type CacheState, selectOfflineResponse } from '../api/offlineCache';
import type { CommunityResponse } from '../api/schema';
import { sessionExpired, signedOut } from '../reducers/session';
import { runIsolated } from './effects';

const { listCommunities } = communitiesApi.endpoints;

function selectJoinedIds(state: CacheState): string[] {
  const response = selectOfflineResponse(state, listCommunities.name, undefined);
  const communities = (response?.data ?? []) as CommunityResponse[];
  return communities.filter(({ role }) => role !== null).map(({ id }) => id);
}

/** expo-image has one cache for all servers, and cannot delete a part of it. */
export function* clearImageCacheOnLostAccess(): SagaIterator {
  const sessionEndTypes: string[] = [signedOut.type, sessionExpired.type];
  while (true) {
    const previousIds: string[] = yield select(selectJoinedIds);
    const { type } = yield take([
      ...sessionEndTypes,
      baseApi.util.resetApiState.type,
      listCommunities.matchFulfilled,
    ]);
    const joinedIds: string[] = yield select(selectJoinedIds);
    if (sessionEndTypes.includes(type) || previousIds.some((id) => !joinedIds.includes(id))) {
      yield fork(runIsolated, Image.clearMemoryCache);
      yield fork(runIsolated, Image.clearDiskCache);
    }
  }
}
