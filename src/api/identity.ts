import { getUtcOffsetMinutes } from '../utils/dates';
import { baseApi } from './baseApi';
import type { Checklist, CommunityOverview, CoverRequest, Pin } from './schema';

type PinKey = Pick<Pin, 'type' | 'id'> & { communityId: string };

export const identityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOverviews: build.query<CommunityOverview[], void>({
      query: () => ({
        url: '/dashboard/communities',
        params: { utcOffsetMinutes: getUtcOffsetMinutes() },
      }),
      providesTags: ['Dashboard', 'Communities', 'TaskCounts'],
    }),
    setCover: build.mutation<void, CoverRequest & { communityId: string }>({
      query: ({ communityId, ...data }) => ({
        method: 'PUT',
        url: `/communities/${communityId}/cover`,
        data,
      }),
      invalidatesTags: ['Communities'],
    }),
    getChecklist: build.query<Checklist, string>({
      query: (communityId) => `/communities/${communityId}/checklist`,
      providesTags: ['Communities', 'Members', 'Dashboard', 'TaskCounts'],
    }),
    dismissChecklist: build.mutation<void, string>({
      query: (communityId) => ({ method: 'DELETE', url: `/communities/${communityId}/checklist` }),
      invalidatesTags: ['Communities'],
    }),
    listPins: build.query<Pin[], string>({
      query: (communityId) => `/communities/${communityId}/pins`,
      providesTags: ['Communities', 'Announcements', 'Threads', 'Files'],
    }),
    setPinned: build.mutation<void, PinKey & { isPinned: boolean }>({
      query: ({ communityId, type, id, isPinned }) => ({
        method: isPinned ? 'PUT' : 'DELETE',
        url: `/communities/${communityId}/pins/${type}/${id}`,
      }),
      invalidatesTags: ['Communities'],
    }),
  }),
});

export const {
  useListOverviewsQuery,
  useSetCoverMutation,
  useGetChecklistQuery,
  useDismissChecklistMutation,
  useListPinsQuery,
  useSetPinnedMutation,
} = identityApi;
