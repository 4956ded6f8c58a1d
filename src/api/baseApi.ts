import {
  type BaseQueryFn,
  createApi,
  type QueryDefinition,
  type SkipToken,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Adapters } from '../adapters/types';
import type { ClientState } from '../reducers/clientState';
import type { ApiFailure } from '../utils/errors';
import { sendRequest } from './client';

/** A plural tag covers a feature's lists. A singular tag has the id of one item. */
export const TAG_TYPES = [
  'AgendaItem',
  'Announcement',
  'Announcements',
  'Attendance',
  'Ballot',
  'Blocks',
  'CalendarFeed',
  'Communities',
  'Dashboard',
  'Event',
  'Events',
  'Files',
  'Inbox',
  'JoinRequests',
  'Meeting',
  'Members',
  'Minutes',
  'Moderation',
  'Notifications',
  'Poll',
  'PollCounts',
  'Polls',
  'Preferences',
  'Profile',
  'Reactions',
  'Recipients',
  'Roster',
  'Server',
  'TaskCounts',
  'Thread',
  'Threads',
] as const;

type TagType = (typeof TAG_TYPES)[number];
export type Tag = TagDescription<TagType>;

const baseQuery: BaseQueryFn<string | AxiosRequestConfig, unknown, ApiFailure> = (
  request,
  { dispatch, getState, extra },
) =>
  sendRequest(typeof request === 'string' ? { url: request } : request, {
    dispatch,
    // RTK Query types the state and the thunk argument as unknown.
    getState: getState as () => ClientState,
    apiUrl: (extra as Adapters).apiUrl,
  });

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export type ApiState = { api: ReturnType<typeof baseApi.reducer> };

/** What a query and an infinite query have in common. */
export type QueryEndpoint<Arg, Data> = {
  name: string;
  select(
    arg: Arg | SkipToken,
  ): (state: ApiState) => { data?: Data; error?: unknown; fulfilledTimeStamp?: number };
};

type QueryDefinitions = Record<
  string,
  QueryDefinition<unknown, typeof baseQuery, TagType, unknown>
>;

/** `baseApi.util`, typed to accept the name of any query that a feature has injected. */
export const queryUtilities = baseApi.injectEndpoints<QueryDefinitions>({
  endpoints: () => ({}),
}).util;

/** Wraps a recipe for `updateQueryData`, which also calls it after a denial has cleared the data. */
export function skipUpdateWithoutData<Data>(updateData: (data: Data) => void) {
  return (data: Data) => {
    if (data) updateData(data);
  };
}
