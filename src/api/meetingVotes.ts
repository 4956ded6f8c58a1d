import { getCalendars } from 'expo-localization';
import { baseApi, type Tag } from './baseApi';
import { getCreationTags, getPollTags } from './polls';
import type {
  AmendmentCreate,
  MeetingPollCreate,
  OwnBallot,
  OwnVoter,
  PollDetail,
  ShowOfHands,
  VoteOpening,
} from './schema';

type InPoll = { pollId: string };

const getVoteTags = (pollId: string): Tag[] => ['Meeting', ...getPollTags(pollId)];

export const meetingVotesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createItemPoll: build.mutation<
      PollDetail,
      Omit<MeetingPollCreate, 'timeZone'> & { itemId: string }
    >({
      query: ({ itemId, ...data }) => ({
        method: 'POST',
        url: `/agenda-items/${itemId}/polls`,
        data: { ...data, timeZone: getCalendars()[0].timeZone ?? undefined },
      }),
      invalidatesTags: (_result, _error, request) => [...getCreationTags(request), 'Meeting'],
    }),
    deleteVote: build.mutation<void, string>({
      query: (pollId) => ({ method: 'DELETE', url: `/polls/${pollId}` }),
      invalidatesTags: ['Meeting', 'Polls'],
    }),
    createAmendment: build.mutation<PollDetail, AmendmentCreate & { motionId: string }>({
      query: ({ motionId, ...data }) => ({
        method: 'POST',
        url: `/polls/${motionId}/amendments`,
        data,
      }),
      invalidatesTags: ['Meeting', 'Polls'],
    }),
    openVote: build.mutation<void, InPoll & VoteOpening>({
      query: ({ pollId, ...data }) => ({ method: 'POST', url: `/polls/${pollId}/open`, data }),
      invalidatesTags: (_result, _error, { pollId }) => getVoteTags(pollId),
    }),
    closeVote: build.mutation<PollDetail, string>({
      query: (pollId) => ({ method: 'POST', url: `/polls/${pollId}/close` }),
      invalidatesTags: (_result, _error, pollId) => getVoteTags(pollId),
    }),
    recordShowOfHands: build.mutation<void, InPoll & ShowOfHands>({
      query: ({ pollId, ...data }) => ({
        method: 'POST',
        url: `/polls/${pollId}/show-of-hands`,
        data,
      }),
      invalidatesTags: (_result, _error, { pollId }) => getVoteTags(pollId),
    }),
    listOwnVoters: build.query<OwnVoter[], string>({
      query: (pollId) => `/polls/${pollId}/own-voters`,
      providesTags: (_voters, _error, id) => [{ type: 'Ballot', id }],
    }),
    getVoterBallot: build.query<OwnBallot, InPoll & { voterId: string }>({
      query: ({ pollId, voterId }) => ({ url: `/polls/${pollId}/ballot`, params: { voterId } }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCreateItemPollMutation,
  useDeleteVoteMutation,
  useCreateAmendmentMutation,
  useOpenVoteMutation,
  useCloseVoteMutation,
  useRecordShowOfHandsMutation,
  useListOwnVotersQuery,
  useGetVoterBallotQuery,
} = meetingVotesApi;
