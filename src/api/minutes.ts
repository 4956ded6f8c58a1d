import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type { AddendumCreate, Minutes, PageMeetingSummary, PageRecordedAttendee } from './schema';

export const minutesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMinutes: build.infiniteQuery<PageMeetingSummary, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/minutes`,
        params: { cursor },
      }),
      providesTags: ['Minutes'],
    }),
    getMinutes: build.query<Minutes, string>({
      query: (meetingId) => `/meetings/${meetingId}/minutes`,
      providesTags: (minutes, _error, id) => [
        { type: 'Minutes', id },
        { type: 'Meeting', id },
        ...(minutes?.items ?? []).map((item): Tag => ({ type: 'AgendaItem', id: item.id })),
      ],
    }),
    listRecordedAttendees: build.infiniteQuery<PageRecordedAttendee, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: meetingId, pageParam: cursor }) => ({
        url: `/meetings/${meetingId}/minutes/attendees`,
        params: { cursor },
      }),
      providesTags: ['Members'],
    }),
    finalizeMinutes: build.mutation<void, string>({
      query: (meetingId) => ({ method: 'POST', url: `/meetings/${meetingId}/minutes/finalize` }),
      invalidatesTags: ['Minutes', 'Meeting', 'Event', 'Files'],
    }),
    addCorrection: build.mutation<void, AddendumCreate & { meetingId: string }>({
      query: ({ meetingId, ...data }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/minutes/corrections`,
        data,
      }),
      invalidatesTags: ['Minutes'],
    }),
  }),
});

export const {
  useListMinutesInfiniteQuery,
  useGetMinutesQuery,
  useListRecordedAttendeesInfiniteQuery,
  useFinalizeMinutesMutation,
  useAddCorrectionMutation,
} = minutesApi;
