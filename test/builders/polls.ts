import type { PollDetail, PollOption, PollResults } from '../../src/api/schema';

/** Each option's id is its label in lower case. */
export function buildPollOptions(...labels: string[]): PollOption[] {
  return labels.map((label) => ({ id: label.toLowerCase(), label }));
}

/** An open poll in which the viewer has yet to vote. `kind` follows `config`. */
export function buildPoll(overrides: Partial<PollDetail> = {}): PollDetail {
  const { config = { kind: 'single_choice' } } = overrides;
  return {
    id: 'repairs',
    communityId: 'elm',
    threadId: 'repairs-thread',
    kind: config.kind,
    config,
    question: 'What should we repair first?',
    description: '',
    options: buildPollOptions('Roof', 'Boiler', 'Lift'),
    status: 'open',
    opensAt: '2027-01-07T15:00:00Z',
    closesAt: '2027-01-15T23:00:00Z',
    anonymous: false,
    liveResults: false,
    quorumPercent: null,
    revision: 1,
    ballotCount: 0,
    eligibleCount: 48,
    replyCount: 0,
    hasVoted: false,
    canVote: true,
    canManage: false,
    endedEarly: false,
    endedBy: null,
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
  return { tally, ballotCount, eligibleCount: 48, quorumReached };
}
