import type { PollDetail, PollKind, PollOption, PollResults } from '../../src/api/schema';
import { UNTRANSLATED } from './texts';

/** Each option's id is its label in lower case. */
export function buildPollOptions(...labels: string[]): PollOption[] {
  return labels.map((label) => ({ id: label.toLowerCase(), label }));
}

/** An open poll in which the viewer has yet to vote. `kind` follows `config`. */
export function buildPoll(overrides: Partial<PollDetail> = {}): PollDetail {
  const { config = { kind: 'single_choice' } } = overrides;
  return {
    id: 'repairs',
    version: 1,
    communityId: 'elm',
    author: { id: 'omar', displayName: 'Omar Haddad' },
    threadId: 'repairs-thread',
    kind: config.kind,
    config,
    question: 'What should we repair first?',
    description: '',
    addenda: [],
    lateTranslationTimes: {},
    ...UNTRANSLATED,
    lot: null,
    options: buildPollOptions('Roof', 'Boiler', 'Lift'),
    status: 'open',
    opensAt: '2027-01-07T15:00:00Z',
    closesAt: '2027-01-15T23:00:00Z',
    anonymous: false,
    liveResults: false,
    electorate: 'members',
    quorumPercent: null,
    quorumCount: null,
    requiredBallotCount: null,
    paperBallots: false,
    issuedPaperCount: 0,
    hasPaperBallot: false,
    isTeller: false,
    revision: 1,
    ballotCount: 0,
    eligibleCount: 48,
    replyCount: 0,
    hasVoted: false,
    hasPendingBallot: false,
    canVote: true,
    canManage: false,
    endedEarly: false,
    endedBy: null,
    endedByOperator: false,
    outcome: null,
    results: null,
    ...overrides,
  };
}

export function buildResults(
  tally: PollResults['tally'],
  ballotCount: number,
  quorumReached: boolean | null = null,
): PollResults {
  return { tally, ballotCount, paperCount: 0, spoiledCount: 0, eligibleCount: 48, quorumReached };
}

/** An all-day slot, and one from 19:00 to 20:30 in New York. */
const DATE_SLOTS: PollOption[] = [
  { id: 'wednesday', label: '', date: '2027-03-10' },
  { id: 'thursday', label: '', startsAt: '2027-03-12T00:00:00Z', endsAt: '2027-03-12T01:30:00Z' },
];

function buildKindTerms(kind: PollKind): Partial<PollDetail> {
  switch (kind) {
    case 'yes_no':
    case 'yes_no_abstain':
      return { config: { kind, threshold: 'majority', thresholdBase: 'votes_cast' }, options: [] };
    case 'multiple_choice':
      return { config: { kind, max: 2, seatCount: 1 } };
    case 'approval':
    case 'ranked':
      return { config: { kind, seatCount: 1 } };
    case 'budget':
      return { config: { kind, total: 100 } };
    case 'numeric_estimate':
      return { config: { kind, unit: 'EUR', min: 0, max: 5000 }, options: [] };
    case 'date':
      return { config: { kind }, options: DATE_SLOTS };
    case 'likert':
    case 'open_text':
      return { config: { kind }, options: [] };
    default:
      return { config: { kind } };
  }
}

/** An open poll with a config and options that are valid for `kind`. */
export function buildPollOfKind(kind: PollKind, overrides: Partial<PollDetail> = {}): PollDetail {
  return buildPoll({ ...buildKindTerms(kind), ...overrides });
}

export function buildClosedPoll(
  results: PollResults,
  overrides: Partial<PollDetail> = {},
): PollDetail {
  return buildPollOfKind(results.tally.kind, {
    status: 'closed',
    closesAt: '2027-01-08T14:00:00Z',
    canVote: false,
    ballotCount: results.ballotCount,
    results,
    ...overrides,
  });
}

/** Boiler wins a single-choice poll with 6 of 10 votes. */
export function buildPluralityResults(): PollResults {
  return buildResults(
    {
      kind: 'single_choice',
      winnerIds: ['boiler'],
      tiedIds: [],
      seatCount: 1,
      voteCounts: { roof: 3, boiler: 6, lift: 1 },
    },
    10,
  );
}
