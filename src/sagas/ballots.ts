import type { SagaIterator } from 'redux-saga';
import { call, put, select, take } from 'redux-saga/effects';
import { baseApi, type Tag } from '../api/baseApi';
import { updateResponses } from '../api/cacheUpdates';
import { dashboardApi } from '../api/dashboard';
import { LIMITS } from '../api/limits';
import { meetingVotesApi } from '../api/meetingVotes';
import { notificationsApi } from '../api/notifications';
import { flattenPages } from '../api/paging';
import { getPollTags, pollsApi } from '../api/polls';
import type { BallotReceipt, BallotRequest, OwnVoter, PollDetail } from '../api/schema';
import { selectIsSocketReady } from '../reducers/socket';
import { getFailureCode, isServerUnavailable } from '../utils/errors';
import { runThunk } from './effects';
import { markBallotCast } from './meetings';

/** Above this, a voter waits for the socket's turnout and results instead of requesting them. */
const MAX_RECOUNT_ELIGIBLE_COUNT = 200;

const { getDashboard } = dashboardApi.endpoints;
const { listOwnVoters } = meetingVotesApi.endpoints;
const { getUnreadCount } = notificationsApi.endpoints;
const { getPoll, listPolls } = pollsApi.endpoints;

function needsCountsRequest(poll: PollDetail, isSocketReady: boolean): boolean {
  if (poll.liveResults && poll.anonymous) return true;
  return poll.eligibleCount <= MAX_RECOUNT_ELIGIBLE_COUNT && (poll.liveResults || !isSocketReady);
}

/** Writes the effects of an accepted ballot into the cache, so that it needs no refetch. */
export function* applyBallot(
  { id: pollId, voterId = null }: BallotRequest & { id: string },
  { readAlertCount }: BallotReceipt,
): SagaIterator {
  yield call(markBallotCast, pollId, voterId);
  const { data: voters }: { data?: OwnVoter[] } = yield select(listOwnVoters.select(pollId));
  const hasPendingBallot = voters?.some(({ status }) => status === 'pending') ?? false;

  const staleTags: Tag[] = ['Inbox', 'TaskCounts'];
  const updates = [
    updateResponses(getDashboard, (dashboard) => {
      if (!hasPendingBallot) dashboard.polls = dashboard.polls.filter(({ id }) => id !== pollId);
    }),
    updateResponses(listPolls, (list) => {
      const row = flattenPages(list).find(({ id }) => id === pollId);
      if (row) Object.assign(row, { hasVoted: true, hasPendingBallot });
    }),
    updateResponses(getUnreadCount, (unread) => {
      if (unread.count === LIMITS.UnreadCount.count.maximum) staleTags.push('Notifications');
      else unread.count = Math.max(unread.count - readAlertCount, 0);
    }),
  ];
  for (const update of updates) yield call(runThunk, update);

  const { data: poll }: { data?: PollDetail } = yield select(getPoll.select(pollId));
  if (!poll || needsCountsRequest(poll, yield select(selectIsSocketReady))) {
    staleTags.push({ type: 'Poll', id: pollId });
  }
  yield put(baseApi.util.invalidateTags(staleTags));
}

/** The server may have refused the ballot of a changed poll, or accepted it without an answer. */
export function* refetchAfterFailedBallot(id: string, error: unknown): SagaIterator {
  if (isServerUnavailable(getFailureCode(error))) {
    // After a restart, thousands of refetches of Home would delay the repeated ballots.
    yield put(baseApi.util.invalidateTags([{ type: 'Poll', id }]));
    const { payload: poll }: { payload: PollDetail } = yield take(
      (action: unknown) => getPoll.matchFulfilled(action) && action.payload.id === id,
    );
    if (!poll.hasVoted) return;
  }
  yield put(baseApi.util.invalidateTags([...getPollTags(id), 'Notifications']));
}
