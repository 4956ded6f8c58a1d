import { getAnnouncementTags } from '../api/announcements';
import { type Tag, TAG_TYPES } from '../api/baseApi';
import { getThreadTags } from '../api/discussions';
import { getEventTags } from '../api/events';
import { getPollTags } from '../api/polls';
import type {
  AgendaEvent,
  NewAnnouncementEvent,
  PollChangeEvent,
  ReadyMessage,
  RealtimeEvent,
  RealtimeEventType,
} from '../api/schema';
import type { CounterEvent } from './liveCounts';

type RefetchEvent = RealtimeEvent & { type: Exclude<RealtimeEventType, CounterEvent['type']> };
export type SocketEvent =
  RefetchEvent | CounterEvent | PollChangeEvent | NewAnnouncementEvent | AgendaEvent;
export type SocketMessage = ReadyMessage | SocketEvent;

function getPollChangeTags({ refId: id, poll, isAwaitingVote }: PollChangeEvent): Tag[] {
  if (poll) return [{ type: 'PollCounts', id }, 'Polls', 'TaskCounts'];
  return [...getPollTags(id).filter((tag) => isAwaitingVote || tag !== 'Dashboard'), 'TaskCounts'];
}

/** Lists what a message makes outdated but does not carry. */
export function getStaleTags(message: SocketMessage): readonly Tag[] {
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
      return 'poll' in message ? getPollChangeTags(message) : getPollTags(message.refId);
    case 'ballot.changed':
      return [...getPollTags(message.refId), 'Meeting', 'Notifications'];
    case 'rsvp.changed':
      return [{ type: 'Event', id: message.refId }];
    case 'event.updated':
      return getEventTags(message.refId);
    case 'acknowledgement.created':
      return [{ type: 'Recipients', id: message.refId }];
    case 'announcement.updated':
      if ('announcement' in message) return ['Announcements', 'TaskCounts'];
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
      return ['Inbox'];
    case 'join_requests.changed':
      return ['JoinRequests', 'Dashboard'];
    case 'moderation.changed':
      return ['Moderation', 'Dashboard'];
    case 'profile.updated':
      return ['Profile', 'Preferences'];
    case 'access.changed':
      return TAG_TYPES;
    case 'ready':
      // The server keeps no record of when a turnout changed.
      return message.isCurrent ? ['Polls'] : TAG_TYPES;
  }
}
