import type {
  MeetingDetail,
  Minutes,
  ParticipantResponse,
  VoteSummary,
} from '../../src/api/schema';

const COUNTS = {
  presentCount: 41,
  proxyCount: 6,
  eligibleCount: 120,
  quorumReached: true,
  withoutAccountCount: 0,
};

export function buildParticipant(
  overrides: Partial<ParticipantResponse> = {},
): ParticipantResponse {
  return {
    voterId: 'ana',
    displayName: 'Ana García',
    household: '4B',
    hasAccount: true,
    isVoter: true,
    canBecomeVoter: false,
    isPresent: true,
    presenceChangedAt: null,
    proxy: null,
    isRepresented: false,
    ...overrides,
  };
}

export function buildVote(overrides: Partial<VoteSummary> = {}): VoteSummary {
  return {
    id: 'repairs',
    kind: 'yes_no',
    question: 'Replace the roof',
    status: 'draft',
    eligibleCount: 0,
    anonymous: false,
    paperBallots: false,
    motionId: null,
    isAmendable: true,
    isAmended: false,
    quorumReached: null,
    passed: null,
    pendingVoterIds: [],
    ...overrides,
  };
}

/** A meeting in progress, whose current item has `votes`. */
export function buildMeeting(
  overrides: Partial<MeetingDetail> = {},
  votes: VoteSummary[] = [],
): MeetingDetail {
  return {
    id: 'annual',
    version: 1,
    communityId: 'elm',
    eventId: 'meeting',
    title: 'Annual general meeting',
    startsAt: '2027-03-18T19:00:00Z',
    isCancelled: false,
    electorate: 'households',
    quorumCount: 40,
    maxProxiesPerHolder: 2,
    noticeId: null,
    status: 'in_progress',
    currentItemId: 'roof',
    items: [
      { id: 'roof', title: 'Roof', attachmentCount: 0, votes },
      { id: 'board', title: 'Board', attachmentCount: 0, votes: [] },
      { id: 'other', title: 'Other business', attachmentCount: 0, votes: [] },
    ],
    ...COUNTS,
    canManage: false,
    isChair: false,
    checkIn: null,
    participation: buildParticipant(),
    heldProxies: [],
    ...overrides,
  };
}

export function buildMinutes(overrides: Partial<Minutes> = {}): Minutes {
  return {
    id: 'annual',
    communityId: 'elm',
    title: 'Annual general meeting',
    location: '',
    startedAt: '2027-03-18T19:04:00Z',
    endedAt: '2027-03-18T20:41:00Z',
    finalizedAt: null,
    chair: null,
    electorate: 'households',
    quorumCount: 40,
    attendance: COUNTS,
    items: [{ id: 'roof', title: 'Roof', body: '', notes: [], polls: [] }],
    corrections: [],
    canManage: true,
    canSeeNames: true,
    ...overrides,
  };
}
