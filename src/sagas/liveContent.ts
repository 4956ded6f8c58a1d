import type { SagaIterator } from 'redux-saga';
import { call, put, select } from 'redux-saga/effects';
import { announcementsApi } from '../api/announcements';
import type { ApiState } from '../api/baseApi';
import { updateResponses } from '../api/cacheUpdates';
import { selectCommunitiesResult } from '../api/communities';
import { dashboardApi } from '../api/dashboard';
import { eventsApi } from '../api/events';
import { pollsApi } from '../api/polls';
import type {
  AgendaEvent,
  AnnouncementSummary,
  Dashboard,
  NewAnnouncementEvent,
  PollChangeEvent,
  PollDetail,
} from '../api/schema';
import { pollReceived } from '../reducers/socket';
import { buildPollListUpdate } from './cachedRows';
import { runThunk } from './effects';

/** Updates each cached dashboard whose filter includes the community. */
function* updateDashboards(
  communityId: string,
  updateDashboard: (dashboard: Dashboard) => void,
): SagaIterator {
  const filterIds: unknown[] = yield select((state: ApiState) => {
    const community = selectCommunitiesResult(state).data?.find(({ id }) => id === communityId);
    return [undefined, communityId, community?.parentId, community?.rootId];
  });
  const update = updateResponses(dashboardApi.endpoints.getDashboard, (dashboard, filter) => {
    if (filterIds.includes(filter.communityId)) updateDashboard(dashboard);
  });
  yield call(runThunk, update);
}

function positionPoll({ polls }: Dashboard, { refId, poll, isAwaitingVote }: PollChangeEvent) {
  const otherPolls = polls.filter(({ id }) => id !== refId);
  if (!isAwaitingVote) return otherPolls;
  if (!poll) return polls;
  return [poll, ...otherPolls].sort(
    (first, second) => Date.parse(second.opensAt) - Date.parse(first.opensAt),
  );
}

function* storePoll(poll: PollDetail): SagaIterator {
  const { upsertQueryEntries, updateQueryData } = pollsApi.util;
  yield put(upsertQueryEntries([{ endpointName: 'getPoll', arg: poll.id, value: poll }]));
  yield put(pollReceived(poll.id));
  yield call(runThunk, buildPollListUpdate(poll));
  // The server has unlinked the answer from its voter.
  if (poll.anonymous && poll.status !== 'open') {
    const update = updateQueryData('getOwnBallot', poll.id, () => ({ answer: null }));
    yield call(runThunk, update);
  }
}

export function* applyPollChange(event: PollChangeEvent): SagaIterator {
  const { data: cachedPoll } = yield select(pollsApi.endpoints.getPoll.select(event.refId));
  const predatesOwnBallot = cachedPoll?.hasVoted && event.poll?.hasVoted === false;
  if (predatesOwnBallot) {
    yield put(pollsApi.util.invalidateTags([{ type: 'Poll', id: event.refId }]));
    return;
  }

  if (event.poll) yield call(storePoll, event.poll);
  yield call(updateDashboards, event.communityId, (dashboard) => {
    dashboard.polls = positionPoll(dashboard, event);
  });
}

function insertAnnouncement(dashboard: Dashboard, announcement: AnnouncementSummary) {
  const { announcements, earlierAnnouncementIds } = dashboard;
  if (announcements.some(({ id }) => id === announcement.id)) return;
  const unacknowledged = announcements.filter(
    ({ id, requiresAck }) => requiresAck && !earlierAnnouncementIds.includes(id),
  );
  announcements.splice(announcement.requiresAck ? 0 : unacknowledged.length, 0, announcement);
}

export function* applyNewAnnouncement({ announcement }: NewAnnouncementEvent): SagaIterator {
  yield put(
    announcementsApi.util.upsertQueryEntries([
      { endpointName: 'getAnnouncement', arg: announcement.id, value: announcement },
    ]),
  );
  yield call(updateDashboards, announcement.communityId, (dashboard) =>
    insertAnnouncement(dashboard, announcement),
  );
}

function positionMeeting({ meetings = [] }: Dashboard, { refId, summary }: AgendaEvent) {
  const otherMeetings = meetings.filter(({ id }) => id !== refId);
  if (!summary) return otherMeetings;
  return [summary, ...otherMeetings].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

/** Shows a meeting's start or end on Home and on its event. */
export function* applyMeetingStatus(event: AgendaEvent): SagaIterator {
  yield call(updateDashboards, event.communityId, (dashboard) => {
    dashboard.meetings = positionMeeting(dashboard, event);
  });
  const update = updateResponses(eventsApi.endpoints.getEvent, ({ meeting }) => {
    if (meeting?.id === event.refId) meeting.status = event.agenda.status;
  });
  yield call(runThunk, update);
}
