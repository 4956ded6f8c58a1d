import type { Message } from '../reducers/outbox';
import { buildImageSelection } from '../utils/photos';
import { baseApi, skipUpdateWithoutData, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  EarlierPage,
  Mute,
  PageThreadSummary,
  PostPage,
  PostResponse,
  ThreadDetail,
  ThreadUpdate,
} from './schema';

export const POST_PAGE_SIZE = 50;
/** A list that opens at a post also loads this many posts above it. */
const LEADING_POST_COUNT = 20;

export const UNREAD_COUNT_TAGS: Tag[] = ['Threads', 'Dashboard', 'Notifications'];
export const getThreadTags = (id: string): Tag[] => [{ type: 'Thread', id }, 'Threads'];

type InThread = { threadId: string };
type PostPageParams = { cursor: string } | EarlierPage | null;
type IdentifiedMessage = Message & { id: string };

function buildPostContent({ body, mentions = [], photos = [] }: Message) {
  return { body, mentions, ...buildImageSelection(photos) };
}

export const discussionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.infiniteQuery<PageThreadSummary, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/threads`,
        params: { cursor },
      }),
      providesTags: ['Threads'],
    }),
    getOwnMute: build.query<Mute | null, string>({
      query: (communityId) => `/communities/${communityId}/mute`,
      providesTags: ['Moderation'],
    }),
    getThread: build.query<ThreadDetail, string>({
      query: (id) => `/threads/${id}`,
      providesTags: (_thread, _error, id) => [{ type: 'Thread', id }],
    }),
    listPosts: build.infiniteQuery<PostPage, InThread & { fromPostId?: string }, PostPageParams>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
        getPreviousPageParam: ({ earlierPage }) => earlierPage,
      },
      query: ({ queryArg: { threadId, fromPostId }, pageParam }) => ({
        url: `/threads/${threadId}/posts`,
        params: {
          limit: POST_PAGE_SIZE,
          ...(pageParam ?? { fromPostId, leadingCount: LEADING_POST_COUNT }),
        },
      }),
      providesTags: (_page, _error, { threadId }) => [{ type: 'Thread', id: threadId }],
    }),
    createThread: build.mutation<
      ThreadDetail,
      IdentifiedMessage & ThreadUpdate & { communityId: string }
    >({
      query: ({ communityId, id, title, ...message }) => ({
        method: 'POST',
        url: `/communities/${communityId}/threads`,
        data: { id, title, ...buildPostContent(message) },
      }),
      invalidatesTags: ['Threads'],
    }),
    editThread: build.mutation<ThreadDetail, ThreadUpdate & { id: string }>({
      query: ({ id, title }) => ({ method: 'PATCH', url: `/threads/${id}`, data: { title } }),
      invalidatesTags: (_result, _error, { id }) => getThreadTags(id),
    }),
    markPostsRead: build.mutation<void, InThread & { postIds: string[] }>({
      query: ({ threadId, postIds }) => ({
        method: 'PUT',
        url: `/threads/${threadId}/read-marker`,
        data: { postIds },
      }),
      onQueryStarted({ threadId, postIds }, { dispatch }) {
        dispatch(
          discussionsApi.util.updateQueryData(
            'getThread',
            threadId,
            skipUpdateWithoutData((thread) => {
              thread.unreadPostIds = thread.unreadPostIds.filter((id) => !postIds.includes(id));
            }),
          ),
        );
      },
    }),
    createPost: build.mutation<
      PostResponse,
      IdentifiedMessage & InThread & { parentId: string | null }
    >({
      query: ({ threadId, id, parentId, ...message }) => ({
        method: 'POST',
        url: `/threads/${threadId}/posts`,
        data: { id, parentId, ...buildPostContent(message) },
      }),
      invalidatesTags: (_result, _error, { threadId }) => getThreadTags(threadId),
    }),
    editPost: build.mutation<PostResponse, IdentifiedMessage & InThread>({
      query: ({ id, ...message }) => ({
        method: 'PATCH',
        url: `/posts/${id}`,
        data: buildPostContent(message),
      }),
      invalidatesTags: (_result, _error, { threadId }) => getThreadTags(threadId),
    }),
    deletePost: build.mutation<void, InThread & { id: string }>({
      query: ({ id }) => ({ method: 'DELETE', url: `/posts/${id}` }),
      invalidatesTags: (_result, _error, { threadId }) => getThreadTags(threadId),
    }),
  }),
});

export const {
  useListThreadsInfiniteQuery,
  useGetOwnMuteQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useListPostsInfiniteQuery,
  useCreateThreadMutation,
  useEditThreadMutation,
  useEditPostMutation,
  useDeletePostMutation,
} = discussionsApi;
