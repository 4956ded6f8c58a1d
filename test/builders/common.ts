import type { CommunityResponse, Dashboard, Profile, UserSummary } from '../../src/api/schema';
import type { StoredState } from '../../src/reducers/clientState';

export const MARIA: Profile = {
  id: 'maria',
  email: 'maria@example.org',
  displayName: 'María Ortiz',
  locale: 'en',
};
export const DANA: UserSummary = { id: 'dana', displayName: 'Dana Reyes' };

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildStoredState(overrides: Partial<StoredState> = {}): StoredState {
  return {
    version: 2,
    drafts: {},
    outbox: [],
    uploads: [],
    preferences: { language: null, syncedLanguage: 'en', pushPermission: 'undetermined' },
    profile: MARIA,
    inviteCode: null,
    contentLink: null,
    ...overrides,
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    reviews: [],
    announcements: [],
    earlierAnnouncementIds: [],
    earlierAnnouncementCount: 0,
    unlistedTaskCount: 0,
    polls: [],
    events: [],
    files: [],
    threads: [],
    ...overrides,
  };
}

/** A root community as an ordinary member sees it. */
export function buildCommunity(overrides: Partial<CommunityResponse> = {}): CommunityResponse {
  return {
    id: 'elm',
    version: 1,
    parentId: null,
    rootId: 'elm',
    name: 'Elm St Tenants',
    description: '',
    language: 'en',
    memberCount: 48,
    requiresApproval: false,
    joinQuestion: '',
    isOpen: false,
    isArchived: false,
    hasChecklist: false,
    membersCanUpload: false,
    calendarFeedEnabled: false,
    emailIncludesText: false,
    inviteCode: null,
    inviteExpiresAt: null,
    role: 'member',
    canJoin: false,
    canPublish: false,
    canUpload: false,
    canModerate: false,
    canManage: false,
    canAddSubCommunity: false,
    ...overrides,
  };
}

/** A root community as its organizer sees it. */
export function buildManagedCommunity(
  overrides: Partial<CommunityResponse> = {},
): CommunityResponse {
  return buildCommunity({
    role: 'organizer',
    inviteCode: 'K7MQ4XPD',
    inviteExpiresAt: '2027-02-07T15:00:00Z',
    canPublish: true,
    canUpload: true,
    canModerate: true,
    canManage: true,
    canAddSubCommunity: true,
    ...overrides,
  });
}
