import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  Acknowledgement,
  AnnouncementCreate,
  AnnouncementDetail,
  AnnouncementUpdate,
  PageAnnouncementSummary,
  PageRecipient,
  ReminderReach,
} from './schema';

export const getAnnouncementTags = (id: string): Tag[] => [
  { type: 'Announcement', id },
  'Announcements',
  'Dashboard',
  'Notifications',
];

export const announcementsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAnnouncements: build.infiniteQuery<PageAnnouncementSummary, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/announcements`,
        params: { cursor },
      }),
      providesTags: ['Announcements'],
    }),
    getAnnouncement: build.query<AnnouncementDetail, string>({
      query: (id) => `/announcements/${id}`,
      providesTags: (announcement, _error, id) => [
        { type: 'Announcement', id },
        { type: 'Thread', id: announcement?.threadId },
        announcement?.outdatedAcknowledgementCount ? { type: 'Recipients', id } : null,
        'Files',
      ],
    }),
    listRecipients: build.infiniteQuery<
      PageRecipient,
      { id: string; acknowledged: boolean },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, acknowledged }, pageParam: cursor }) => ({
        url: `/announcements/${id}/recipients`,
        params: { acknowledged, cursor },
      }),
      providesTags: (_page, _error, { id }) => [
        { type: 'Announcement', id },
        { type: 'Recipients', id },
        'Members',
      ],
    }),
    createAnnouncement: build.mutation<
      AnnouncementDetail,
      AnnouncementCreate & { communityId: string }
    >({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/announcements`,
        data,
      }),
      invalidatesTags: ['Announcements', 'Dashboard'],
    }),
    updateAnnouncement: build.mutation<AnnouncementDetail, AnnouncementUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/announcements/${id}`, data }),
      invalidatesTags: (_result, _error, { id }) => getAnnouncementTags(id),
    }),
    deleteAnnouncement: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/announcements/${id}` }),
      invalidatesTags: (_result, _error, id) => [...getAnnouncementTags(id), 'Threads'],
    }),
    markAnnouncementSeen: build.mutation<void, string>({
      query: (id) => ({ method: 'PUT', url: `/announcements/${id}/seen` }),
      invalidatesTags: (_result, _error, id) => getAnnouncementTags(id),
    }),
    acknowledgeAnnouncement: build.mutation<Acknowledgement, string>({
      query: (id) => ({ method: 'PUT', url: `/announcements/${id}/acknowledgement` }),
      invalidatesTags: (_result, _error, id) => getAnnouncementTags(id),
    }),
    getReminderReach: build.query<ReminderReach, string>({
      query: (id) => `/announcements/${id}/reminder-reach`,
      providesTags: (_reach, _error, id) => [{ type: 'Announcement', id }],
    }),
    sendReminder: build.mutation<void, string>({
      query: (id) => ({ method: 'POST', url: `/announcements/${id}/reminder` }),
      invalidatesTags: (_result, _error, id) => [{ type: 'Announcement', id }],
    }),
  }),
});

export const {
  useListAnnouncementsInfiniteQuery,
  useGetAnnouncementQuery,
  useLazyGetAnnouncementQuery,
  useListRecipientsInfiniteQuery,
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useMarkAnnouncementSeenMutation,
  useAcknowledgeAnnouncementMutation,
  useGetReminderReachQuery,
  useSendReminderMutation,
} = announcementsApi;
