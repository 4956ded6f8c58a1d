import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  BulkApproval,
  BulkApprovalResult,
  Invite,
  InviteAcceptance,
  PageJoinRequestResponse,
  PageMember,
  RoleUpdate,
} from './schema';

type MemberKey = { communityId: string; userId: string };
type MemberFilter = { communityId: string; query?: string; staffOnly?: boolean; limit?: number };

export const MEMBERSHIP_TAGS: Tag[] = ['Communities', 'Members', 'JoinRequests', 'Dashboard'];

const getMemberUrl = ({ communityId, userId }: MemberKey) =>
  `/communities/${communityId}/members/${userId}`;

export const membershipsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewInvite: build.query<Invite, string>({
      query: (code) => `/invites/${code}`,
      providesTags: ['Roster'],
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation<Invite, InviteAcceptance & { code: string }>({
      query: ({ code, ...data }) => ({ method: 'POST', url: `/invites/${code}/accept`, data }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    joinSubCommunity: build.mutation<void, string>({
      query: (id) => ({ method: 'POST', url: `/communities/${id}/join` }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    listMembers: build.infiniteQuery<PageMember, MemberFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, ...filter }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/members`,
        params: { ...filter, cursor },
      }),
      providesTags: ['Members'],
    }),
    addMember: build.mutation<void, MemberKey>({
      query: (key) => ({ method: 'PUT', url: getMemberUrl(key) }),
      invalidatesTags: ['Communities', 'Members'],
    }),
    changeRole: build.mutation<void, MemberKey & RoleUpdate>({
      query: ({ role, ...key }) => ({ method: 'PATCH', url: getMemberUrl(key), data: { role } }),
      invalidatesTags: ['Communities', 'Members'],
    }),
    removeMember: build.mutation<void, MemberKey>({
      query: (key) => ({ method: 'DELETE', url: getMemberUrl(key) }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    listJoinRequests: build.infiniteQuery<PageJoinRequestResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/join-requests`,
        params: { cursor },
      }),
      providesTags: ['JoinRequests'],
    }),
    decideJoinRequest: build.mutation<void, MemberKey & { decision: 'approve' | 'decline' }>({
      query: ({ communityId, userId, decision }) => ({
        method: 'POST',
        url: `/communities/${communityId}/join-requests/${userId}/${decision}`,
      }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    approveJoinRequests: build.mutation<BulkApprovalResult, BulkApproval & { communityId: string }>(
      {
        query: ({ communityId, ...data }) => ({
          method: 'POST',
          url: `/communities/${communityId}/join-requests/approve`,
          data,
        }),
        invalidatesTags: MEMBERSHIP_TAGS,
      },
    ),
    listOwnJoinRequests: build.query<PageJoinRequestResponse, void>({
      query: () => '/me/join-requests',
      providesTags: ['JoinRequests'],
    }),
    withdrawJoinRequest: build.mutation<void, string>({
      query: (communityId) => ({ method: 'DELETE', url: `/me/join-requests/${communityId}` }),
      invalidatesTags: ['JoinRequests'],
    }),
  }),
});

export const {
  usePreviewInviteQuery,
  useAcceptInviteMutation,
  useJoinSubCommunityMutation,
  useListMembersInfiniteQuery,
  useAddMemberMutation,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useListJoinRequestsInfiniteQuery,
  useDecideJoinRequestMutation,
  useApproveJoinRequestsMutation,
  useListOwnJoinRequestsQuery,
  useWithdrawJoinRequestMutation,
} = membershipsApi;
