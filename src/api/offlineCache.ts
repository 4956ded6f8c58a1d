import { createAction, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { getFailureCode } from '../utils/errors';
import { baseApi } from './baseApi';
import type { PollDetail } from './schema';

type ApiState = ReturnType<typeof baseApi.reducer>;
export type CachedQueries = ApiState['queries'];
type CacheEntry = NonNullable<CachedQueries[string]>;

/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
const MAX_STORED_CHARACTERS = 600_000;

/** `getOwnBallot` and `listPollComments` can hold anonymous answers, which are never stored. */
const MEMORY_ONLY_ENDPOINTS = new Set([
  'getOwnBallot',
  'listPollComments',
  'getCalendarFeed',
  'previewInvite',
  'previewDeletion',
  'searchCommunity',
]);

/** Every other screen opens through these, so the size limit excludes them last. */
const ENTRY_ENDPOINTS = new Set(['listCommunities', 'getDashboard']);

export const cacheLoaded = createAction<CachedQueries>('storage/cacheLoaded');

export const selectCachedQueries = (state: { api: ApiState }): CachedQueries => state.api.queries;

/** Returns 0 if nothing has been fetched. */
export function selectLastFetchTime(state: { api: ApiState }): number {
  const entries = Object.values(selectCachedQueries(state));
  return Math.max(0, ...entries.map((entry) => entry?.fulfilledTimeStamp ?? 0));
}

function isInaccessible(entry: CacheEntry): boolean {
  return ['not_found', 'forbidden'].includes(getFailureCode(entry.error));
}

function isKeptForOffline(entry: CacheEntry | undefined): entry is CacheEntry {
  return entry?.data !== undefined && !MEMORY_ONLY_ENDPOINTS.has(entry.endpointName ?? '');
}

function evictInaccessibleData(queries: CachedQueries): CachedQueries {
  const entries = Object.entries(queries).map(([key, entry]) => {
    const shouldDrop = entry?.status === QueryStatus.rejected && isInaccessible(entry);
    return [key, shouldDrop ? { ...entry, data: undefined } : entry];
  });
  return Object.fromEntries(entries);
}

/**
 * RTK Query's reducer, adapted for offline use: data stays after its screen closes or its tag is
 * invalidated, and goes when the server answers that the user may no longer see it.
 */
export function reduceApiState(state: ApiState | undefined, action: UnknownAction): ApiState {
  if (state && baseApi.internalActions.removeQueryResult.match(action)) {
    if (isKeptForOffline(state.queries[action.payload.queryCacheKey])) return state;
  }
  const nextState = baseApi.reducer(state, action);
  if (cacheLoaded.match(action)) return { ...nextState, queries: action.payload };
  if (isRejectedWithValue(action)) {
    return { ...nextState, queries: evictInaccessibleData(nextState.queries) };
  }
  return nextState;
}

function getPriority({ endpointName = '', fulfilledTimeStamp = 0 }: CacheEntry): number {
  return ENTRY_ENDPOINTS.has(endpointName) ? Number.MAX_SAFE_INTEGER : fulfilledTimeStamp;
}

/** A live tally that was fetched just after an early ballot would reveal that ballot. */
function getStorableData({ endpointName, data }: CacheEntry): unknown {
  if (endpointName !== 'getPoll') return data;
  const poll = data as PollDetail;
  return poll.anonymous && poll.status === 'open' ? { ...poll, results: null } : poll;
}

/** Serializes the most recently fetched entries that fit in the size limit. */
export function serializeCache(queries: CachedQueries): string {
  const entries = Object.entries(queries)
    .flatMap(([key, entry]) => (isKeptForOffline(entry) ? { key, entry } : []))
    .sort((first, second) => getPriority(second.entry) - getPriority(first.entry));

  const properties: string[] = [];
  let characterCount = 0;
  for (const { key, entry } of entries) {
    const data = getStorableData(entry);
    const storedEntry = { ...entry, data, status: QueryStatus.fulfilled, error: undefined };
    const property = `${JSON.stringify(key)}:${JSON.stringify(storedEntry)}`;
    if (characterCount + property.length > MAX_STORED_CHARACTERS) continue;
    characterCount += property.length;
    properties.push(property);
  }
  return `{${properties.join(',')}}`;
}
