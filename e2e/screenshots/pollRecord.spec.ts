import type { PollDetail, RankedTally } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

const POLL_URL = /\/polls\/[\w-]+$/;
const QUESTION = 'Which repair comes first?';
const LOT = {
  seed: '00112233445566778899aabbccddeeff',
  seedHash: '5947d7c33d783f94b3b4c1a96ebc8991ed28f1b069b71e03376cba8caa98a720',
};
const TIED_IDS = ['boiler', 'roof'];
const TIED_ROUND = { voteCounts: { boiler: 14, roof: 14 }, exhaustedCount: 0 };

function buildTiedPoll(tally: RankedTally): Partial<PollDetail> {
  return {
    hasVoted: true,
    liveResults: true,
    options: [
      { id: 'boiler', label: 'Boiler' },
      { id: 'roof', label: 'Roof leak' },
    ],
    addenda: [
      {
        id: 'quote',
        text: 'The quote for the roof has arrived. It is in Files.',
        author: { id: 'dana', displayName: 'Dana Reyes' },
        publishedAt: new Date().toISOString(),
      },
    ],
    results: {
      ballotCount: 28,
      eligibleCount: 48,
      paperCount: 0,
      spoiledCount: 0,
      quorumReached: null,
      tally,
    },
  };
}

const OPEN_POLL = buildTiedPoll({
  kind: 'ranked',
  winnerId: null,
  rounds: [TIED_ROUND],
  tiedIds: TIED_IDS,
});
const CLOSED_POLL: Partial<PollDetail> = {
  ...buildTiedPoll({
    kind: 'ranked',
    winnerId: 'boiler',
    rounds: [
      { ...TIED_ROUND, eliminatedId: 'roof', tieBreak: { tiedIds: TIED_IDS, roundNumber: null } },
    ],
  }),
  status: 'closed',
  canVote: false,
  lot: LOT,
};

captureScreens(
  'poll addenda',
  async ({ t, signIn, pressControl, patchResponse, captureScreen }) => {
    await signIn('dana');
    await patchResponse(POLL_URL, OPEN_POLL);
    await pressControl(QUESTION);
    await captureScreen('poll-live-tie');
    await pressControl(t('common.menu'));
    await pressControl(t('addenda.add'));
    await captureScreen('poll-addendum-editor');
  },
);

captureScreens('poll lot', async ({ t, signIn, pressControl, patchResponse, captureScreen }) => {
  await signIn('maria');
  await patchResponse(POLL_URL, CLOSED_POLL);
  await pressControl(QUESTION);
  await pressControl(t('lots.title'));
  await pressControl(t('lots.check'));
  await captureScreen('poll-lot');
});
