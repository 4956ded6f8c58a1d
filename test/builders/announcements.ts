import type { AnnouncementDetail } from '../../src/api/schema';
import { DANA } from './common';
import { UNTRANSLATED } from './texts';

export function buildAnnouncement(overrides: Partial<AnnouncementDetail> = {}): AnnouncementDetail {
  return {
    id: 'water',
    version: 1,
    communityId: 'elm',
    threadId: 'water-thread',
    title: 'Water off Tuesday',
    body: 'Fill some bottles.',
    images: [],
    excerpt: 'Fill some bottles.',
    author: DANA,
    authorRole: 'organizer',
    status: 'published',
    requiresAck: true,
    publishedAt: '2027-01-08T13:00:00Z',
    editedAt: null,
    isSeen: true,
    acknowledgedAt: null,
    progress: null,
    attachments: [],
    replyCount: 0,
    isOwn: false,
    canManage: false,
    canRemind: false,
    hasAcknowledgedVersions: false,
    hasEarlierVersions: false,
    isAcknowledgementOutdated: false,
    outdatedAcknowledgementCount: null,
    ...UNTRANSLATED,
    ...overrides,
  };
}
