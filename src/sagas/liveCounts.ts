import type { SagaIterator } from 'redux-saga';
import { call } from 'redux-saga/effects';
import { announcementsApi } from '../api/announcements';
import { updateResponses } from '../api/cacheUpdates';
import { communitiesApi } from '../api/communities';
import { dashboardApi } from '../api/dashboard';
import { eventsApi } from '../api/events';
import { notificationsApi } from '../api/notifications';
import { flattenPages } from '../api/paging';
import { pollsApi } from '../api/polls';
import type {
  AcknowledgementCountsEvent,
  AnnouncementSummary,
  AttendanceCountsEvent,
  CommunityResponse,
  EventSummary,
  MemberCountsEvent,
  PollCountsEvent,
  PollDetail,
  PollSummary,
  ReactionCountsEvent,
  RsvpCountsEvent,
  UnreadCountEvent,
} from '../api/schema';
import { buildReactionUpdate } from './cachedRows';
import { runThunk } from './effects';
import { buildMeetingUpdate } from './meetings';

export type CounterEvent =
  | AcknowledgementCountsEvent
  | AttendanceCountsEvent
  | MemberCountsEvent
  | PollCountsEvent
  | ReactionCountsEvent
  | RsvpCountsEvent
  | UnreadCountEvent;

const { getAnnouncement, listAnnouncements } = announcementsApi.endpoints;
const { listCommunities } = communitiesApi.endpoints;
const { getDashboard } = dashboardApi.endpoints;
const { getEvent, listEvents } = eventsApi.endpoints;
const { getUnreadCount } = notificationsApi.endpoints;
const { getPoll, listPolls } = pollsApi.endpoints;

function buildAnnouncementUpdates({ refId, counts }: AcknowledgementCountsEvent) {
  function updateRow(announcement: AnnouncementSummary) {
    if (announcement.id === refId && announcement.progress) announcement.progress = counts;
  }
  return [
    updateResponses(getAnnouncement, updateRow),
    updateResponses(listAnnouncements, (data) => flattenPages(data).forEach(updateRow)),
    updateResponses(getDashboard, ({ announcements }) => announcements.forEach(updateRow)),
  ];
}

function buildCommunityUpdates({ refId, counts }: MemberCountsEvent) {
  function updateRow(community: CommunityResponse) {
    if (community.id === refId) Object.assign(community, counts);
  }
  return [updateResponses(listCommunities, (communities) => communities.forEach(updateRow))];
}

function buildPollUpdates({ refId, counts, results }: PollCountsEvent) {
  function updateRow(poll: PollSummary) {
    if (poll.id === refId) Object.assign(poll, counts);
  }
  function updateDetail(poll: PollDetail) {
    updateRow(poll);
    // Live results that arrive late must not replace the final ones.
    if (poll.id === refId && poll.status === 'open' && poll.hasVoted && results) {
      poll.results = results;
    }
  }
  return [
    updateResponses(getPoll, updateDetail),
    updateResponses(listPolls, (data) => flattenPages(data).forEach(updateRow)),
    updateResponses(getDashboard, ({ polls }) => polls.forEach(updateRow)),
  ];
}

function buildEventUpdates({ refId, counts }: RsvpCountsEvent) {
  function updateRow(event: EventSummary) {
    if (event.id === refId) Object.assign(event, counts);
  }
  return [
    updateResponses(getEvent, updateRow),
    updateResponses(listEvents, (data) => flattenPages(data).forEach(updateRow)),
    updateResponses(getDashboard, ({ events }) => events.forEach(updateRow)),
  ];
}

function buildCacheUpdates(event: CounterEvent): ReturnType<typeof updateResponses>[] {
  switch (event.type) {
    case 'acknowledgement.created':
      return buildAnnouncementUpdates(event);
    case 'attendance.changed':
      return [buildMeetingUpdate(event.refId, event.counts)];
    case 'members.changed':
      return buildCommunityUpdates(event);
    case 'notification.created':
      return [updateResponses(getUnreadCount, (unread) => (unread.count = event.unreadCount))];
    case 'poll.updated':
      return buildPollUpdates(event);
    case 'reactions.changed':
      return [buildReactionUpdate(event.threadId, event.refId, event.counts)];
    case 'rsvp.changed':
      return buildEventUpdates(event);
    default:
      // A newer server can send a counter that this release does not know.
      event satisfies never;
      return [];
  }
}

/** Writes the event's counts into every cached row of its item. */
export function* applyCounterEvent(event: CounterEvent): SagaIterator {
  for (const update of buildCacheUpdates(event)) yield call(runThunk, update);
}
