import type { Channel, SagaIterator } from 'redux-saga';
import { delay, flush, put, take } from 'redux-saga/effects';
import { getAnnouncementTags } from '../api/announcements';
import { baseApi, type Tag, TAG_TYPES } from '../api/baseApi';
import { getThreadTags } from '../api/discussions';
import { getEventTags } from '../api/events';
import { getPollTags } from '../api/polls';
import type { ReadyMessage, RealtimeEvent } from '../api/schema';

export type SocketMessage = RealtimeEvent | ReadyMessage;

const REFETCH_INTERVAL_MS = 5000;

/** Many clients cause these at once, so each refetches at a random point of the interval. */
const COUNTER_EVENT_TYPES: SocketMessage['type'][] = [
  'poll.updated',
  'rsvp.changed',
  'acknowledgement.created',
];
const DEFAULT_JITTER_MS = 500;

function getStaleTags(message: SocketMessage): readonly Tag[] {
  switch (message.type) {
    case 'post.created':
      return [...getThreadTags(message.refId), 'Dashboard'];
    case 'post.updated':
      return [...getThreadTags(message.refId), 'Dashboard', 'Notifications', 'Moderation'];
    case 'poll.updated':
      return [{ type: 'PollCounts', id: message.refId }];
    case 'poll.status_changed':
      return getPollTags(message.refId);
    case 'rsvp.changed':
      return [{ type: 'Event', id: message.refId }];
    case 'event.updated':
      return getEventTags(message.refId);
    case 'acknowledgement.created':
      return [{ type: 'Announcement', id: message.refId }];
    case 'announcement.updated':
      return getAnnouncementTags(message.refId);
    case 'file.updated':
      return ['Files', 'Dashboard', 'Notifications'];
    case 'members.changed':
    case 'community.updated':
      return ['Communities', 'Members'];
    case 'notification.created':
      return ['Notifications', 'Moderation', 'JoinRequests'];
    case 'join_requests.changed':
      return ['JoinRequests'];
    case 'moderation.changed':
      return ['Moderation'];
    case 'profile.updated':
    case 'access.changed':
    case 'ready':
      return TAG_TYPES;
  }
}

/** Refetches for all messages received so far, at most once per REFETCH_INTERVAL_MS. */
export function* refetchForMessages(messages: Channel<SocketMessage>): SagaIterator {
  while (true) {
    const firstMessage: SocketMessage = yield take(messages);
    const isCounterEvent = COUNTER_EVENT_TYPES.includes(firstMessage.type);
    yield delay(Math.random() * (isCounterEvent ? REFETCH_INTERVAL_MS : DEFAULT_JITTER_MS));

    let batch: SocketMessage[] = [firstMessage, ...(yield flush(messages))];
    while (batch.length > 0) {
      yield put(baseApi.util.invalidateTags(batch.flatMap(getStaleTags)));
      yield delay(REFETCH_INTERVAL_MS);
      batch = yield flush(messages);
    }
  }
}
