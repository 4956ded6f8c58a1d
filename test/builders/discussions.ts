import type { PostResponse, ThreadDetail, ThreadSummary } from '../../src/api/schema';
import type { QueuedPost } from '../../src/reducers/outbox';
import { DANA } from './common';

const THREAD_FIELDS = {
  id: 'boiler',
  communityId: 'elm',
  title: 'Broken boiler',
  subjectType: 'general',
  subjectId: null,
  replyCount: 1,
  lastPostNumber: 2,
  lastActivityAt: '2027-01-08T14:00:00Z',
} as const;

export function buildThread(overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  return {
    ...THREAD_FIELDS,
    firstUnreadPostId: null,
    unreadPostIds: [],
    lastPostId: 'reply',
    subscription: null,
    canEditTitle: false,
    mute: null,
    ...overrides,
  };
}

export function buildThreadSummary(overrides: Partial<ThreadSummary> = {}): ThreadSummary {
  return {
    ...THREAD_FIELDS,
    unreadCount: 0,
    latestExcerpt: 'Mine is cold too.',
    latestAuthorName: 'Dana Reyes',
    ...overrides,
  };
}

/** A direct reply to the root post. */
export function buildPost(overrides: Partial<PostResponse> = {}): PostResponse {
  return {
    id: 'reply',
    threadId: 'boiler',
    parentId: 'boiler',
    isRoot: false,
    depth: 1,
    status: 'visible',
    body: 'Mine is cold too.',
    author: DANA,
    mentions: [],
    images: [],
    reactions: [],
    isAuthorBlocked: false,
    authorRole: 'member',
    isOwn: false,
    createdAt: '2027-01-08T14:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildRootPost(overrides: Partial<PostResponse> = {}): PostResponse {
  return buildPost({
    id: 'boiler',
    parentId: null,
    isRoot: true,
    depth: 0,
    body: 'Who else has no heat?',
    ...overrides,
  });
}

export function buildQueuedPost(overrides: Partial<QueuedPost> = {}): QueuedPost {
  return {
    kind: 'post',
    id: 'queued',
    threadId: 'boiler',
    parentId: 'boiler',
    body: 'I called the landlord.',
    ...overrides,
  };
}
