import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  ActionCreate,
  AppealCreate,
  AppealDecision,
  AppealResponse,
  CommentTargetCreate,
  CommentTargetResponse,
  MemberMutes,
  PageActionResponse,
  PageReportedItem,
  QueueCounts,
  ReportCreate,
  ReportResponse,
} from './schema';

/** A report or a decision can hide or restore content in any of these. */
const MODERATED_TAGS: Tag[] = [
  'Moderation',
  'Thread',
  'Threads',
  'Announcement',
  'Announcements',
  'Files',
  'Poll',
  'Members',
  'Dashboard',
  'Notifications',
];

export const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<ReportResponse, ReportCreate>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: MODERATED_TAGS,
    }),
    registerCommentTarget: build.mutation<
      CommentTargetResponse,
      CommentTargetCreate & { pollId: string }
    >({
      query: ({ pollId, ...data }) => ({
        method: 'POST',
        url: `/polls/${pollId}/comment-targets`,
        data,
      }),
    }),
    getMemberMutes: build.query<MemberMutes, { communityId: string; userId: string }>({
      query: ({ communityId, userId }) => `/communities/${communityId}/members/${userId}/mutes`,
      providesTags: ['Moderation'],
    }),
    getQueueCounts: build.query<QueueCounts, string>({
      query: (communityId) => `/communities/${communityId}/moderation-counts`,
      providesTags: ['Moderation'],
    }),
    listReportedItems: build.infiniteQuery<PageReportedItem, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/reports`,
        params: { cursor },
      }),
      providesTags: ['Moderation', 'Announcements', 'Files', 'Members'],
    }),
    listActions: build.infiniteQuery<
      PageActionResponse,
      { communityId: string; resource: 'appeals' | 'moderation-actions' },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, resource }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/${resource}`,
        params: { cursor },
      }),
      providesTags: ['Moderation', 'Members'],
    }),
    listOwnActions: build.infiniteQuery<PageActionResponse, { refId?: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { refId }, pageParam: cursor }) => ({
        url: '/me/moderation-actions',
        params: { refId, cursor },
      }),
      // Every decision about the user creates an alert.
      providesTags: ['Moderation', 'Notifications', 'Inbox'],
    }),
    createAction: build.mutation<void, Omit<ActionCreate, 'muteDays'> & Partial<ActionCreate>>({
      query: (data) => ({ method: 'POST', url: '/moderation-actions', data }),
      invalidatesTags: MODERATED_TAGS,
    }),
    reverseAction: build.mutation<void, string>({
      query: (actionId) => ({ method: 'POST', url: `/moderation-actions/${actionId}/reverse` }),
      invalidatesTags: MODERATED_TAGS,
    }),
    createAppeal: build.mutation<AppealResponse, AppealCreate & { actionId: string }>({
      query: ({ actionId, ...data }) => ({
        method: 'POST',
        url: `/moderation-actions/${actionId}/appeal`,
        data,
      }),
      invalidatesTags: ['Moderation'],
    }),
    decideAppeal: build.mutation<void, AppealDecision & { actionId: string }>({
      query: ({ actionId, ...data }) => ({
        method: 'PATCH',
        url: `/moderation-actions/${actionId}/appeal`,
        data,
      }),
      invalidatesTags: MODERATED_TAGS,
    }),
  }),
});

export const {
  useCreateReportMutation,
  useRegisterCommentTargetMutation,
  useGetMemberMutesQuery,
  useGetQueueCountsQuery,
  useListReportedItemsInfiniteQuery,
  useListActionsInfiniteQuery,
  useListOwnActionsInfiniteQuery,
  useCreateActionMutation,
  useReverseActionMutation,
  useCreateAppealMutation,
  useDecideAppealMutation,
} = moderationApi;
