import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  CommunityCreate,
  CommunityResponse,
  CommunityUpdate,
  PageCommunityResponse,
  PageSearchResult,
  SubCommunityCreate,
} from './schema';

export const communitiesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCommunities: build.query<CommunityResponse[], void>({
      query: () => '/communities',
      transformResponse: (page: PageCommunityResponse) => page.items,
      providesTags: ['Communities'],
    }),
    createCommunity: build.mutation<CommunityResponse, CommunityCreate>({
      query: (data) => ({ method: 'POST', url: '/communities', data }),
      invalidatesTags: ['Communities'],
    }),
    createSubCommunity: build.mutation<
      CommunityResponse,
      SubCommunityCreate & { parentId: string }
    >({
      query: ({ parentId, ...data }) => ({
        method: 'POST',
        url: `/communities/${parentId}/sub-communities`,
        data,
      }),
      invalidatesTags: ['Communities', 'Members'],
    }),
    updateCommunity: build.mutation<CommunityResponse, CommunityUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/communities/${id}`, data }),
      invalidatesTags: ['Communities', 'JoinRequests', 'Members', 'Dashboard'],
    }),
    replaceInviteCode: build.mutation<CommunityResponse, string>({
      query: (id) => ({ method: 'POST', url: `/communities/${id}/invite-code` }),
      invalidatesTags: ['Communities'],
    }),
    setCommunityArchived: build.mutation<void, { id: string; isArchived: boolean }>({
      query: ({ id, isArchived }) => ({
        method: isArchived ? 'PUT' : 'DELETE',
        url: `/communities/${id}/archive`,
      }),
      invalidatesTags: ['Communities', 'Dashboard', 'Files'],
    }),
    deleteSubCommunity: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/communities/${id}` }),
      invalidatesTags: ['Communities'],
    }),
    searchCommunity: build.infiniteQuery<
      PageSearchResult,
      { communityId: string; query: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, query }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/search`,
        params: { query, cursor },
      }),
      providesTags: ['Announcements', 'Polls', 'Threads', 'Events', 'Files'],
    }),
  }),
});

export const selectCommunitiesResult = communitiesApi.endpoints.listCommunities.select();

export const {
  useListCommunitiesQuery,
  useLazyListCommunitiesQuery,
  useCreateCommunityMutation,
  useCreateSubCommunityMutation,
  useUpdateCommunityMutation,
  useReplaceInviteCodeMutation,
  useSetCommunityArchivedMutation,
  useDeleteSubCommunityMutation,
  useSearchCommunityInfiniteQuery,
} = communitiesApi;
