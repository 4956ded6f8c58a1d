import type { SagaIterator } from 'redux-saga';
import { call } from 'redux-saga/effects';
import { skipUpdateWithoutData } from '../api/baseApi';
import { updateResponses } from '../api/cacheUpdates';
import { meetingsApi } from '../api/meetings';
import { meetingVotesApi } from '../api/meetingVotes';
import type { Agenda, AttendanceCounts } from '../api/schema';
import { runThunk } from './effects';

const { getMeeting } = meetingsApi.endpoints;

export function buildMeetingUpdate(meetingId: string, changes: Agenda | AttendanceCounts) {
  return updateResponses(getMeeting, (meeting) => {
    if (meeting.id === meetingId) Object.assign(meeting, changes);
  });
}

/** `voterId` is null for the viewer's own ballot. */
export function* markBallotCast(pollId: string, voterId: string | null): SagaIterator {
  const updateAgenda = updateResponses(getMeeting, ({ items }) => {
    const vote = items.flatMap(({ votes }) => votes).find(({ id }) => id === pollId);
    if (vote) vote.pendingVoterIds = vote.pendingVoterIds.filter((id) => id !== voterId);
  });
  const updateVoters = meetingVotesApi.util.updateQueryData(
    'listOwnVoters',
    pollId,
    skipUpdateWithoutData((voters) => {
      const voter = voters.find(({ id, hasProxy }) => (hasProxy ? id : null) === voterId);
      if (voter) voter.status = 'voted';
    }),
  );
  yield call(runThunk, updateAgenda);
  yield call(runThunk, updateVoters);
}
