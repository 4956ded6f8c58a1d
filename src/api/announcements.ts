import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  Acknowledgement,
  AnnouncementCreate,
  AnnouncementDeletion,
  AnnouncementDetail,
  AnnouncementUpdate,
  PageAnnouncementDeletion,
  PageAnnouncementSummary,
  PageAnnouncementVersionResponse,
  PageRecipient,
  ReminderReach,
  VersionedRequest,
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
    listAnnouncementVersions: build.infiniteQuery<PageAnnouncementVersionResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/announcements/${id}/versions`,
        params: { cursor },
      }),
      providesTags: (_page, _error, id) => [{ type: 'Announcement', id }],
    }),
    listDeletedAnnouncements: build.infiniteQuery<PageAnnouncementDeletion, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/deleted-announcements`,
        params: { cursor },
      }),
      providesTags: ['Announcements'],
    }),
    getDeletedAnnouncement: build.query<AnnouncementDeletion, string>({
      query: (id) => `/deleted-announcements/${id}`,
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
    acknowledgeAnnouncement: build.mutation<Acknowledgement, VersionedRequest & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/announcements/${id}/acknowledgement`,
        data,
      }),
      invalidatesTags: (_result, _error, { id }) => getAnnouncementTags(id),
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
  useListAnnouncementVersionsInfiniteQuery,
  useListDeletedAnnouncementsInfiniteQuery,
  useGetDeletedAnnouncementQuery,
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useMarkAnnouncementSeenMutation,
  useAcknowledgeAnnouncementMutation,
  useGetReminderReachQuery,
  useSendReminderMutation,
} = announcementsApi;
