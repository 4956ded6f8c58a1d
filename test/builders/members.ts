import type {
  CommunityResponse,
  Invite,
  JoinRequestResponse,
  Member,
  Role,
} from '../../src/api/schema';
import { buildCommunity } from './common';

const ROLES: Role[] = ['member', 'moderator', 'organizer'];

/** `roles` follows `role`. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  const { role = 'member' } = overrides;
  return {
    userId: 'omar',
    displayName: 'Omar Haddad',
    role,
    roles: ROLES.slice(0, ROLES.indexOf(role) + 1),
    subCommunityIds: [],
    joinedAt: '2026-03-14T15:00:00Z',
    isHidden: false,
    ...overrides,
  };
}

/** A child of Elm St Tenants as its ordinary member sees it. */
export function buildSubCommunity(overrides: Partial<CommunityResponse> = {}): CommunityResponse {
  return buildCommunity({
    id: 'building-a',
    parentId: 'elm',
    name: 'Building A',
    memberCount: 12,
    ...overrides,
  });
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'elm',
    name: 'Elm St Tenants',
    description: '',
    memberCount: 48,
    requiresApproval: false,
    joinQuestion: '',
    status: 'not_member',
    rosterMatches: [],
    ...overrides,
  };
}

export function buildJoinRequest(
  overrides: Partial<JoinRequestResponse> = {},
): JoinRequestResponse {
  return {
    communityId: 'elm',
    communityName: 'Elm St Tenants',
    user: { id: 'lena', displayName: 'Lena Petrova' },
    question: '',
    answer: '',
    wasRemoved: false,
    createdAt: '2027-01-08T13:00:00Z',
    ...overrides,
  };
}
