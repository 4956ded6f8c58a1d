import type {
  ImportPreview,
  RosterEntryResponse,
  RosterMatch,
  RosterSummary,
} from '../../src/api/schema';

export const ROSTER_MATCH: RosterMatch = {
  entryId: 'ana',
  communityId: 'elm',
  displayName: 'Ana García',
  household: '4B',
};

export function buildRosterEntry(
  overrides: Partial<RosterEntryResponse> = {},
): RosterEntryResponse {
  return {
    id: 'ana',
    version: 1,
    communityId: 'elm',
    displayName: 'Ana García',
    household: '4B',
    householdId: '4b',
    email: null,
    language: null,
    subCommunityId: null,
    isVoting: true,
    isDesignatedVoter: false,
    userId: null,
    memberName: null,
    invitedAt: null,
    canInvite: false,
    ...overrides,
  };
}

export function buildRosterSummary(overrides: Partial<RosterSummary> = {}): RosterSummary {
  return {
    entryCount: 180,
    householdCount: 120,
    notInAppCount: 31,
    invitableCount: 15,
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    columns: [
      { header: 'Resident', samples: ['Ana García'], field: 'display_name' },
      { header: 'Door', samples: ['4B'], field: 'skip' },
    ],
    isHeaderRecognized: true,
    hasNameColumn: true,
    entries: [{ ...buildRosterEntry(), displayName: 'Ana García', rowNumber: 2, isNew: true }],
    problems: [],
    ...overrides,
  };
}
