import { buffers, type Channel, channel, type SagaIterator } from 'redux-saga';
import { delay, flush, fork, put, select, take } from 'redux-saga/effects';
import { getAnnouncementTags } from '../api/announcements';
import { type ApiState, baseApi, type Tag, TAG_TYPES } from '../api/baseApi';
import { selectCommunitiesResult } from '../api/communities';
import { getThreadTags } from '../api/discussions';
import { getEventTags } from '../api/events';
import { getPollTags } from '../api/polls';
import type { ReadyMessage, RealtimeEvent, RealtimeEventType } from '../api/schema';
import { applyCounterEvents, type CounterEvent } from './liveCounts';

type RefetchEvent = RealtimeEvent & { type: Exclude<RealtimeEventType, CounterEvent['type']> };
export type SocketMessage = ReadyMessage | RefetchEvent | CounterEvent;

/** All members refetch for the same event, so a larger community spreads that over more time. */
const REFETCH_INTERVAL_MS_PER_MEMBER = 5;
const MIN_REFETCH_INTERVAL_MS = 300;
const MAX_REFETCH_INTERVAL_MS = 5000;

const SMALL_AUDIENCE_TYPES: RealtimeEventType[] = [
  'access.changed',
  'join_requests.changed',
  'moderation.changed',
];

function getStaleTags(message: SocketMessage): readonly Tag[] {
  switch (message.type) {
    case 'post.created':
      return [...getThreadTags(message.refId), 'Dashboard'];
    case 'post.updated':
      return [...getThreadTags(message.refId), 'Dashboard', 'Notifications', 'Moderation'];
    case 'reactions.changed':
      return [{ type: 'Reactions', id: message.refId }];
    case 'poll.updated':
      return [{ type: 'PollCounts', id: message.refId }];
    case 'poll.status_changed':
      return getPollTags(message.refId);
    case 'rsvp.changed':
      return [{ type: 'Event', id: message.refId }];
    case 'event.updated':
      return getEventTags(message.refId);
    case 'acknowledgement.created':
      return [{ type: 'Recipients', id: message.refId }];
    case 'announcement.updated':
      return getAnnouncementTags(message.refId);
    case 'file.updated':
      return ['Files', 'Dashboard', 'Notifications'];
    case 'members.changed':
      return ['Members'];
    case 'meeting.updated':
    case 'participation.changed':
      return [{ type: 'Meeting', id: message.refId }];
    case 'agenda_item.updated':
      return [{ type: 'AgendaItem', id: message.refId }];
    case 'attendance.changed':
      return [{ type: 'Attendance', id: message.refId }];
    case 'agenda.changed':
      return [{ type: 'Minutes', id: message.refId }];
    case 'minutes.updated':
      return ['Minutes', 'Files'];
    case 'roster.changed':
      return ['Roster'];
    case 'community.updated':
      return ['Communities', 'Members', 'Dashboard'];
    case 'notification.created':
      return ['Notifications'];
    case 'join_requests.changed':
      return ['JoinRequests', 'Dashboard'];
    case 'moderation.changed':
      return ['Moderation', 'Dashboard'];
    case 'profile.updated':
      return ['Profile'];
    case 'access.changed':
    case 'ready':
      return TAG_TYPES;
  }
}

/** Returns null unless all members of a community can have received the message. */
function findAudienceId(message: SocketMessage): string | null {
  if (message.type === 'ready' || SMALL_AUDIENCE_TYPES.includes(message.type)) return null;
  return message.communityId;
}

function selectRefetchInterval(state: ApiState, audienceId: string | null): number {
  const community = selectCommunitiesResult(state).data?.find(({ id }) => id === audienceId);
  const interval = (community?.memberCount ?? 0) * REFETCH_INTERVAL_MS_PER_MEMBER;
  return Math.min(Math.max(interval, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
}

/** Refetches for one audience's messages, at a random offset and at most once per interval. */
function* refetchForMessages(
  audienceId: string | null,
  messages: Channel<SocketMessage>,
): SagaIterator {
  while (true) {
    const firstMessage: SocketMessage = yield take(messages);
    const interval: number = yield select(selectRefetchInterval, audienceId);
    yield delay(Math.random() * interval);

    let batch: SocketMessage[] = [firstMessage, ...(yield flush(messages))];
    while (batch.length > 0) {
      yield put(baseApi.util.invalidateTags(batch.flatMap(getStaleTags)));
      yield delay(interval);
      batch = yield flush(messages);
    }
  }
}

export function* processMessages(messages: Channel<SocketMessage>): SagaIterator {
  const counterEvents = channel<CounterEvent>(buffers.expanding());
  yield fork(applyCounterEvents, counterEvents);

  const refetchQueues = new Map<string | null, Channel<SocketMessage>>();
  while (true) {
    const message: SocketMessage = yield take(messages);
    if ('counts' in message) yield put(counterEvents, message);

    const audienceId = findAudienceId(message);
    let queue = refetchQueues.get(audienceId);
    if (!queue) {
      queue = channel<SocketMessage>(buffers.expanding());
      refetchQueues.set(audienceId, queue);
      yield fork(refetchForMessages, audienceId, queue);
    }
    yield put(queue, message);
  }
}
