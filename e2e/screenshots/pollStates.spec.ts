import type { PollDetail, Round } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

const OPTIONS = Array.from({ length: 30 }, (_, index) => ({
  id: String(index),
  label: `Candidate ${index + 1}`,
}));
const ROUNDS: Round[] = Array.from({ length: 29 }, (_, roundIndex) => ({
  voteCounts: Object.fromEntries(
    OPTIONS.slice(0, 30 - roundIndex).map(({ id }, index) => [id, 30 - index]),
  ),
  exhaustedCount: (roundIndex * (roundIndex + 1)) / 2,
  eliminatedId: roundIndex < 28 ? String(29 - roundIndex) : null,
}));
const CLOSED = { status: 'closed', canVote: false, description: '' } as const;

const POLL_STATES: Record<string, Partial<PollDetail>> = {
  'not-eligible': { canVote: false },
  'many-options': { options: OPTIONS },
  'no-votes': {
    ...CLOSED,
    results: {
      ballotCount: 0,
      eligibleCount: 48,
      paperCount: 0,
      spoiledCount: 0,
      quorumReached: null,
      tally: { kind: 'ranked', winnerId: null, rounds: [] },
    },
  },
  'many-rounds': {
    ...CLOSED,
    options: OPTIONS,
    results: {
      ballotCount: 465,
      eligibleCount: 500,
      paperCount: 0,
      spoiledCount: 0,
      quorumReached: null,
      tally: { kind: 'ranked', winnerId: '0', rounds: ROUNDS },
    },
  },
  tie: {
    ...CLOSED,
    kind: 'single_choice',
    options: OPTIONS.slice(0, 2),
    results: {
      ballotCount: 28,
      eligibleCount: 48,
      paperCount: 0,
      spoiledCount: 0,
      quorumReached: null,
      tally: {
        kind: 'single_choice',
        winnerIds: ['0', '1'],
        tiedIds: ['0', '1'],
        seatCount: 1,
        voteCounts: { 0: 14, 1: 14 },
      },
    },
  },
  'no-quorum': {
    ...CLOSED,
    kind: 'yes_no',
    quorumPercent: 75,
    requiredBallotCount: 36,
    results: {
      ballotCount: 28,
      eligibleCount: 48,
      paperCount: 0,
      spoiledCount: 0,
      quorumReached: false,
      tally: {
        kind: 'yes_no',
        threshold: 'majority',
        thresholdBase: 'votes_cast',
        yesCount: 21,
        noCount: 7,
        abstainCount: 0,
        yesShare: 0.75,
        passed: null,
      },
    },
  },
};

captureScreens(
  'poll states',
  async ({ signIn, pressControl, patchResponse, captureScreen, goBack }) => {
    await signIn('maria');
    for (const [name, changes] of Object.entries(POLL_STATES)) {
      await patchResponse(/\/polls\/[\w-]+$/, changes);
      await pressControl('Which repair comes first?');
      await captureScreen(`poll-${name}`);
      await goBack();
    }
  },
);
