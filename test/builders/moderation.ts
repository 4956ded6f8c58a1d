import type { ActionResponse, AppealResponse, ReportedItem, Target } from '../../src/api/schema';
import { DANA } from './common';

export function buildTarget(overrides: Partial<Target> = {}): Target {
  return {
    type: 'post',
    id: 'reply',
    communityId: 'elm',
    author: DANA,
    title: 'Broken boiler',
    body: 'Buy cheap heaters here.',
    createdAt: '2027-01-08T12:00:00Z',
    isHidden: false,
    images: [],
    reportedText: null,
    ...overrides,
  };
}

const CASE_FIELDS = {
  communityId: 'elm',
  targetType: 'post',
  targetId: 'reply',
  target: buildTarget(),
  affectedUser: DANA,
} as const;

export function buildReportedItem(overrides: Partial<ReportedItem> = {}): ReportedItem {
  return {
    ...CASE_FIELDS,
    reporterCount: 2,
    reasons: ['spam'],
    notes: [],
    canMute: true,
    dismissalRestoresTarget: false,
    ...overrides,
  };
}

export function buildAction(overrides: Partial<ActionResponse> = {}): ActionResponse {
  return {
    ...CASE_FIELDS,
    id: 'action',
    action: 'hide',
    moderator: { id: 'omar', displayName: 'Omar Haddad' },
    isAutomatic: false,
    isOwnCase: false,
    isSuperseded: false,
    reason: null,
    until: null,
    otherMute: null,
    createdAt: '2027-01-08T14:00:00Z',
    reversedAt: null,
    appeal: null,
    appealRestriction: null,
    canAppeal: false,
    canReverse: false,
    canUpholdAppeal: false,
    canReverseAppeal: false,
    ...overrides,
  };
}

export function buildAppeal(overrides: Partial<AppealResponse> = {}): AppealResponse {
  return {
    id: 'appeal',
    text: 'It was a tip, not an advert.',
    status: 'pending',
    createdAt: '2027-01-08T14:30:00Z',
    decidedAt: null,
    ...overrides,
  };
}
