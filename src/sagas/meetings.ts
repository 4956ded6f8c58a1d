import type { SagaIterator } from 'redux-saga';
import { call, takeEvery } from 'redux-saga/effects';
import { updateResponses } from '../api/cacheUpdates';
import { meetingsApi } from '../api/meetings';
import { meetingVotesApi } from '../api/meetingVotes';
import { pollsApi } from '../api/polls';
import type { Agenda, AttendanceCounts, BallotRequest } from '../api/schema';
import { runThunk } from './effects';

const { castBallot } = pollsApi.endpoints;
const { getMeeting } = meetingsApi.endpoints;

type BallotAction = { meta: { arg: { originalArgs: BallotRequest & { id: string } } } };

export function buildMeetingUpdate(meetingId: string, changes: Agenda | AttendanceCounts) {
  return updateResponses(getMeeting, (meeting) => {
    if (meeting.id === meetingId) Object.assign(meeting, changes);
  });
}

function* markBallotCast({ meta }: BallotAction): SagaIterator {
  const { id: pollId, voterId = null } = meta.arg.originalArgs;
  const updateAgenda = updateResponses(getMeeting, ({ items }) => {
    const vote = items.flatMap(({ votes }) => votes).find(({ id }) => id === pollId);
    if (vote) vote.pendingVoterIds = vote.pendingVoterIds.filter((id) => id !== voterId);
  });
  const updateVoters = meetingVotesApi.util.updateQueryData('listOwnVoters', pollId, (voters) => {
    const voter = voters.find(({ id, hasProxy }) => (hasProxy ? id : null) === voterId);
    if (voter) voter.status = 'voted';
  });
  yield call(runThunk, updateAgenda);
  yield call(runThunk, updateVoters);
}

export function* trackMeetingBallots(): SagaIterator {
  yield takeEvery(castBallot.matchFulfilled, markBallotCast);
}
