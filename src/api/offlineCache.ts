import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getFailureCode } from '../utils/errors';
import { type ApiState, baseApi, queryUtilities } from './baseApi';
import { selectCommunitiesResult } from './communities';
import { OFFLINE_ENDPOINTS } from './offlineEndpoints';

export type OfflineResponse = {
  endpointName: string;
  arg: unknown;
  data: unknown;
  communityIds: string[];
  fetchTime: number;
};
export type OfflineResponses = Record<string, OfflineResponse>;
export type CacheState = ApiState & { offlineCache: OfflineResponses };

/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
const MAX_STORED_CHARACTERS = 600_000;

const initialState: OfflineResponses = {};

const buildKey = (endpointName: string, arg: unknown) => `${endpointName}(${JSON.stringify(arg)})`;

/** RTK Query deletes a response that no screen uses. This slice keeps it for use offline. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    cacheLoaded: (_state, { payload }: PayloadAction<OfflineResponse[]>) =>
      Object.fromEntries(
        payload.map((response) => [buildKey(response.endpointName, response.arg), response]),
      ),
  },
  extraReducers: (builder) => builder.addCase(baseApi.util.resetApiState, () => initialState),
  selectors: {
    selectOfflineResponses: (state) => state,
    selectOfflineResponse: (state, endpointName: string, arg: unknown) =>
      state[buildKey(endpointName, arg)],
    /** Returns 0 if nothing has been fetched. */
    selectLastFetchTime: (state) =>
      Math.max(0, ...Object.values(state).map(({ fetchTime }) => fetchTime)),
  },
});

export const { cacheLoaded } = offlineCacheSlice.actions;
export const { selectOfflineResponses, selectOfflineResponse, selectLastFetchTime } =
  offlineCacheSlice.selectors;

export function isAccessDenied(error: unknown): boolean {
  return ['not_found', 'forbidden'].includes(getFailureCode(error));
}

function mergeQueryResults(state: CacheState): OfflineResponses {
  const responses = { ...state.offlineCache };
  const findParentIds = ({ name }: { name: string }, id: string) =>
    responses[buildKey(name, id)]?.communityIds;

  for (const { endpoint, listCommunityIds } of OFFLINE_ENDPOINTS) {
    const endpointName = endpoint.name;
    for (const arg of queryUtilities.selectCachedArgsForQuery(state, endpointName)) {
      const key = buildKey(endpointName, arg);
      const { data, error, fulfilledTimeStamp } = endpoint.select(arg)(state);
      const fetchTime = fulfilledTimeStamp ?? responses[key]?.fetchTime ?? 0;
      const hasChanged = data !== responses[key]?.data || fetchTime !== responses[key]?.fetchTime;
      if (isAccessDenied(error)) {
        delete responses[key];
      } else if (data !== undefined && hasChanged) {
        const communityIds = listCommunityIds(data, arg, findParentIds);
        if (communityIds) responses[key] = { endpointName, arg, data, communityIds, fetchTime };
      }
    }
  }
  return responses;
}

/** Returns the offline cache with RTK Query's current responses, and without lost communities. */
export function buildOfflineCache(state: CacheState): OfflineResponses {
  const communities = selectCommunitiesResult(state).data;
  const isMembershipLost = (communityId: string) =>
    communities?.every(({ id, role }) => id !== communityId || role === null);
  const responses = Object.fromEntries(
    Object.entries(mergeQueryResults(state)).filter(
      ([, { communityIds }]) => !communityIds.some(isMembershipLost),
    ),
  );
  return shallowEqual(responses, state.offlineCache) ? state.offlineCache : responses;
}

function findOfflineEndpoint({ endpointName }: OfflineResponse) {
  return OFFLINE_ENDPOINTS.find(({ endpoint }) => endpoint.name === endpointName);
}

function getPriority(response: OfflineResponse): number {
  return findOfflineEndpoint(response)?.isEntryPoint ? Number.MAX_SAFE_INTEGER : response.fetchTime;
}

function redactResponse(response: OfflineResponse): OfflineResponse {
  const redactData = findOfflineEndpoint(response)?.redactData;
  return redactData ? { ...response, data: redactData(response.data) } : response;
}

/** Lists the most recently fetched responses that fit in the size limit. */
export function listStorableResponses(responses: OfflineResponses): OfflineResponse[] {
  const candidates = Object.values(responses)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map(redactResponse);

  const storableResponses = [];
  let characterCount = 0;
  for (const response of candidates) {
    const { length } = JSON.stringify(response);
    if (characterCount + length > MAX_STORED_CHARACTERS) continue;
    characterCount += length;
    storableResponses.push(response);
  }
  return storableResponses;
}
