import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  PageReactionResponse,
  PageUserSummary,
  ReactionCount,
  ReactionKind,
  SubscriptionUpdate,
} from './schema';

type ReactionUpdate = { threadId: string; postId: string; kind: ReactionKind; isOwn: boolean };

export const conversationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Invalidates nothing: `copyDetailsToLists` writes the response into the post's row.
    setReaction: build.mutation<ReactionCount[], ReactionUpdate>({
      query: ({ postId, kind, isOwn }) => ({
        method: isOwn ? 'PUT' : 'DELETE',
        url: `/posts/${postId}/reactions/${kind}`,
      }),
    }),
    listReactions: build.infiniteQuery<PageReactionResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: postId, pageParam: cursor }) => ({
        url: `/posts/${postId}/reactions`,
        params: { cursor },
      }),
      providesTags: (_page, _error, id) => [{ type: 'Reactions', id }],
    }),
    setSubscription: build.mutation<void, SubscriptionUpdate & { threadId: string }>({
      query: ({ threadId, ...data }) => ({
        method: 'PUT',
        url: `/threads/${threadId}/subscription`,
        data,
      }),
      invalidatesTags: (_result, _error, { threadId }) => [{ type: 'Thread', id: threadId }],
    }),
    listBlockedUsers: build.infiniteQuery<PageUserSummary, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam: cursor }) => ({ url: '/me/blocks', params: { cursor } }),
      providesTags: ['Blocks'],
    }),
    setBlock: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/me/blocks/${userId}`,
      }),
      invalidatesTags: ['Blocks', 'Thread', 'Threads', 'Dashboard', 'Notifications'],
    }),
  }),
});

export const {
  useSetReactionMutation,
  useListReactionsInfiniteQuery,
  useSetSubscriptionMutation,
  useListBlockedUsersInfiniteQuery,
  useSetBlockMutation,
} = conversationApi;
