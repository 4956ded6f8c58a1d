import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import { getPollTags, getResultTags } from './polls';
import type {
  ElectorateSizes,
  PageVoter,
  PaperCountConfirmation,
  PaperCountDetail,
  PaperCountUpdate,
} from './schema';

type InPoll = { pollId: string };

const electionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getElectorateSizes: build.query<ElectorateSizes, string>({
      query: (communityId) => `/communities/${communityId}/electorates`,
      providesTags: ['Roster', 'Members'],
      keepUnusedDataFor: 0,
    }),
    listVoters: build.infiniteQuery<PageVoter, InPoll & { query: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { pollId, query }, pageParam: cursor }) => ({
        url: `/polls/${pollId}/voters`,
        params: { query, cursor },
      }),
      providesTags: (_page, _error, { pollId }) => [...getResultTags(pollId), 'Members'],
    }),
    setPaperBallot: build.mutation<void, InPoll & { voterId: string; isIssued: boolean }>({
      query: ({ pollId, voterId, isIssued }) => ({
        method: isIssued ? 'POST' : 'DELETE',
        url: `/polls/${pollId}/voters/${voterId}/paper-ballot`,
      }),
      invalidatesTags: (_result, _error, { pollId }) => getPollTags(pollId),
    }),
    getPaperCount: build.query<PaperCountDetail, string>({
      query: (pollId) => `/polls/${pollId}/paper-count`,
      providesTags: (_count, _error, id) => [{ type: 'PollCounts', id }],
      keepUnusedDataFor: 0,
    }),
    enterPapers: build.mutation<PaperCountDetail, InPoll & PaperCountUpdate>({
      query: ({ pollId, ...data }) => ({
        method: 'PUT',
        url: `/polls/${pollId}/paper-count`,
        data,
      }),
      invalidatesTags: (_count, error, { pollId }) =>
        error ? [{ type: 'PollCounts', id: pollId }] : [],
      // The next paper needs the new version at once.
      async onQueryStarted({ pollId }, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        dispatch(electionsApi.util.updateQueryData('getPaperCount', pollId, () => response.data));
      },
    }),
    confirmPapers: build.mutation<void, InPoll & PaperCountConfirmation>({
      query: ({ pollId, ...data }) => ({
        method: 'POST',
        url: `/polls/${pollId}/paper-count/confirm`,
        data,
      }),
      invalidatesTags: (_result, error, { pollId }) =>
        error ? getResultTags(pollId) : getPollTags(pollId),
    }),
  }),
});

export const {
  useGetElectorateSizesQuery,
  useListVotersInfiniteQuery,
  useSetPaperBallotMutation,
  useGetPaperCountQuery,
  useEnterPapersMutation,
  useConfirmPapersMutation,
} = electionsApi;
