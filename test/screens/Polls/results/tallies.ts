import type { MotionTally, PollResults } from '../../../../src/api/schema';

type Tally = PollResults['tally'];

export function buildMotionTally(overrides: Partial<MotionTally> = {}): MotionTally {
  return {
    kind: 'yes_no_abstain',
    threshold: 'majority',
    thresholdBase: 'votes_cast',
    yesCount: 0,
    noCount: 0,
    abstainCount: 0,
    yesShare: null,
    passed: false,
    ...overrides,
  };
}

const ZERO_COUNTS = { roof: 0, boiler: 0, lift: 0 };
const ROOF_COUNTS = { roof: 1, boiler: 0, lift: 0 };
const EMPTY_SLOT = { optionId: 'wednesday', yesCount: 0, maybeCount: 0, noCount: 0 };
const EMPTY_FEEDBACK = { optionId: 'roof', upCount: 0, downCount: 0, netScore: 0, commentCount: 0 };

export const ZERO_BALLOT_TALLIES: Tally[] = [
  { kind: 'single_choice', winnerIds: [], tiedIds: [], seatCount: 1, voteCounts: ZERO_COUNTS },
  { kind: 'multiple_choice', winnerIds: [], tiedIds: [], seatCount: 1, voteCounts: ZERO_COUNTS },
  { kind: 'approval', winnerIds: [], tiedIds: [], seatCount: 1, voteCounts: ZERO_COUNTS },
  buildMotionTally({ kind: 'yes_no', passed: null }),
  buildMotionTally({ passed: null }),
  { kind: 'ranked', winnerId: null, rounds: [{ voteCounts: ZERO_COUNTS, exhaustedCount: 0 }] },
  {
    kind: 'scoring',
    winnerIds: [],
    options: [{ optionId: 'roof', total: 0, mean: null, distribution: [0, 0, 0, 0, 0, 0] }],
  },
  { kind: 'likert', distribution: [0, 0, 0, 0, 0], agreeCount: 0, disagreeCount: 0 },
  { kind: 'date', winnerIds: [], slots: [EMPTY_SLOT] },
  { kind: 'budget', winnerIds: [], points: ZERO_COUNTS, totalPoints: 0 },
  { kind: 'feature_feedback', winnerIds: [], options: [EMPTY_FEEDBACK] },
  { kind: 'open_text' },
  { kind: 'numeric_estimate', median: null, minimum: null, maximum: null, histogram: [] },
];

export const ONE_BALLOT_TALLIES: Record<Tally['kind'], Tally> = {
  single_choice: {
    kind: 'single_choice',
    winnerIds: ['roof'],
    tiedIds: [],
    seatCount: 1,
    voteCounts: ROOF_COUNTS,
  },
  multiple_choice: {
    kind: 'multiple_choice',
    winnerIds: ['roof', 'lift'],
    tiedIds: ['roof', 'lift'],
    seatCount: 1,
    voteCounts: { roof: 1, boiler: 0, lift: 1 },
  },
  approval: { kind: 'approval', winnerIds: [], tiedIds: [], seatCount: 1, voteCounts: ZERO_COUNTS },
  yes_no: buildMotionTally({ kind: 'yes_no', yesCount: 1, yesShare: 1, passed: true }),
  yes_no_abstain: buildMotionTally({ abstainCount: 1 }),
  ranked: {
    kind: 'ranked',
    winnerId: 'roof',
    rounds: [{ voteCounts: ROOF_COUNTS, exhaustedCount: 0 }],
  },
  scoring: {
    kind: 'scoring',
    winnerIds: ['roof'],
    options: [
      { optionId: 'roof', total: 4, mean: 4, distribution: [0, 0, 0, 0, 1, 0] },
      { optionId: 'lift', total: 0, mean: 0, distribution: [1, 0, 0, 0, 0, 0] },
    ],
  },
  likert: { kind: 'likert', distribution: [0, 0, 0, 0, 1], agreeCount: 1, disagreeCount: 0 },
  date: {
    kind: 'date',
    winnerIds: ['wednesday'],
    slots: [
      { ...EMPTY_SLOT, yesCount: 1 },
      { ...EMPTY_SLOT, optionId: 'thursday', noCount: 1 },
    ],
  },
  budget: {
    kind: 'budget',
    winnerIds: ['roof'],
    points: { roof: 70, boiler: 30, lift: 0 },
    totalPoints: 100,
  },
  feature_feedback: {
    kind: 'feature_feedback',
    winnerIds: ['roof'],
    options: [
      { ...EMPTY_FEEDBACK, upCount: 1, netScore: 1, commentCount: 1 },
      { ...EMPTY_FEEDBACK, optionId: 'lift' },
    ],
  },
  open_text: { kind: 'open_text' },
  numeric_estimate: {
    kind: 'numeric_estimate',
    median: 12.5,
    minimum: 12.5,
    maximum: 12.5,
    histogram: [{ start: 12.5, end: 12.5, count: 1 }],
  },
};
