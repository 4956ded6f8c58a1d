import { getCalendars } from 'expo-localization';
import { baseApi, skipUpdateWithoutData, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  AddendumCreate,
  BallotReceipt,
  BallotRequest,
  OutcomeRequest,
  OwnBallot,
  NamedVotePage,
  CommentPage,
  PagePollSummary,
  PollCreate,
  PollDetail,
  PollPhase,
  PollUpdate,
} from './schema';

export const getPollTags = (id: string): Tag[] => [
  { type: 'Poll', id },
  { type: 'Ballot', id },
  'Polls',
  'Dashboard',
];

export const getResultTags = (id: string): Tag[] => [
  { type: 'Poll', id },
  { type: 'PollCounts', id },
];

export const getCreationTags = ({ tiedPollId }: Pick<PollCreate, 'tiedPollId'>): Tag[] =>
  tiedPollId ? ['Polls', { type: 'Poll', id: tiedPollId }] : ['Polls'];

export const showsTurnoutOnBallot = (poll: PollDetail) =>
  poll.canManage || poll.requiredBallotCount !== null;

/** The socket carries every count of a poll except these. */
const hasLiveAnonymousResults = (poll: PollDetail) =>
  poll.anonymous && poll.status === 'open' && Boolean(poll.results);

export const pollsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPolls: build.infiniteQuery<
      PagePollSummary,
      { communityId: string; phase: PollPhase },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, phase }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/polls`,
        params: { phase, cursor },
      }),
      providesTags: ['Polls'],
    }),
    getPoll: build.query<PollDetail, string>({
      query: (id) => `/polls/${id}`,
      providesTags: (poll, _error, id) => [
        { type: 'Poll', id },
        { type: 'Thread', id: poll?.threadId },
        poll && hasLiveAnonymousResults(poll) ? { type: 'PollCounts', id } : null,
      ],
    }),
    getOwnBallot: build.query<OwnBallot, string>({
      query: (id) => `/polls/${id}/ballot`,
      providesTags: (_ballot, _error, id) => [{ type: 'Ballot', id }],
      // Only long enough for the screen to subscribe to a ballot that has just been cast.
      keepUnusedDataFor: 1,
    }),
    listNamedVotes: build.infiniteQuery<NamedVotePage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/polls/${id}/votes`,
        params: { cursor },
      }),
      providesTags: (_page, _error, id) => getResultTags(id),
    }),
    listPollComments: build.infiniteQuery<CommentPage, { id: string; optionId?: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, optionId }, pageParam: cursor }) => ({
        url: `/polls/${id}/comments`,
        params: { optionId, cursor },
      }),
      providesTags: (_page, _error, { id }) => getResultTags(id),
    }),
    createPoll: build.mutation<PollDetail, Omit<PollCreate, 'timeZone'> & { communityId: string }>({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/polls`,
        data: { ...data, timeZone: getCalendars()[0].timeZone ?? undefined },
      }),
      invalidatesTags: (_result, _error, request) => [...getCreationTags(request), 'Dashboard'],
    }),
    updatePoll: build.mutation<PollDetail, PollUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/polls/${id}`, data }),
      invalidatesTags: (_result, _error, { id }) => getPollTags(id),
    }),
    publishAddendum: build.mutation<PollDetail, AddendumCreate & { pollId: string }>({
      query: ({ pollId, ...data }) => ({ method: 'POST', url: `/polls/${pollId}/addenda`, data }),
      invalidatesTags: (_result, _error, { pollId }) => getPollTags(pollId),
    }),
    endPoll: build.mutation<PollDetail, { id: string; action: 'close' | 'cancel' }>({
      query: ({ id, action }) => ({ method: 'POST', url: `/polls/${id}/${action}` }),
      invalidatesTags: (_result, _error, { id }) => getPollTags(id),
    }),
    publishOutcome: build.mutation<PollDetail, OutcomeRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/polls/${id}/outcome`, data }),
      invalidatesTags: (_result, _error, { id }) => [{ type: 'Poll', id }],
    }),
    castBallot: build.mutation<BallotReceipt, BallotRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/polls/${id}/ballot`, data }),
      // applyBallot and refetchAfterFailedBallot update the other cached responses.
      async onQueryStarted({ id, voterId }, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        const { updateQueryData, upsertQueryEntries } = pollsApi.util;
        if (!voterId) {
          dispatch(
            upsertQueryEntries([{ endpointName: 'getOwnBallot', arg: id, value: response.data }]),
          );
        }
        dispatch(
          updateQueryData(
            'getPoll',
            id,
            skipUpdateWithoutData((poll) => {
              poll.hasVoted = true;
            }),
          ),
        );
      },
    }),
  }),
});

export const {
  useListPollsInfiniteQuery,
  useGetPollQuery,
  useLazyGetPollQuery,
  useGetOwnBallotQuery,
  useListNamedVotesInfiniteQuery,
  useListPollCommentsInfiniteQuery,
  useCreatePollMutation,
  useUpdatePollMutation,
  usePublishAddendumMutation,
  useEndPollMutation,
  usePublishOutcomeMutation,
  useCastBallotMutation,
} = pollsApi;
