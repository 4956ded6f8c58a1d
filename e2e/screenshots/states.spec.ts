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
  'many-rounds': {
    ...CLOSED,
    options: OPTIONS,
    results: {
      ballotCount: 465,
      eligibleCount: 500,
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
      quorumReached: null,
      tally: { kind: 'single_choice', winnerIds: ['0', '1'], voteCounts: { 0: 14, 1: 14 } },
    },
  },
  'no-quorum': {
    ...CLOSED,
    kind: 'yes_no',
    quorumPercent: 75,
    results: {
      ballotCount: 28,
      eligibleCount: 48,
      quorumReached: false,
      tally: {
        kind: 'yes_no',
        threshold: 'majority',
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
      await captureScreen(`result-${name}`);
      await goBack();
    }
  },
);

captureScreens(
  'loading and errors',
  async ({ page, signIn, openCommunity, openTab, captureScreen }) => {
    await signIn('maria');
    await page.route(/\/announcements$/, () => {});
    await page.route(/\/polls\?/, (route) => route.fulfill({ status: 500 }));
    await page.route(/\/threads$/, (route) =>
      route.fulfill({ status: 404, json: { code: 'not_found' } }),
    );
    await openCommunity('announcements');
    await captureScreen('state-loading', { isLoading: true });
    await openTab('polls');
    await captureScreen('state-error');
    await openTab('discussions');
    await captureScreen('state-no-longer-available');
  },
);

captureScreens(
  'offline',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    openTab,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
  }) => {
    await signIn('maria');
    await openCommunity('discussions');
    await pressControl('rent reduction');
    await page.getByText('We had no heat').waitFor();
    await page.route('**/*', (route) => route.abort());
    await fillField(t('discussions.writeReply'), "Let's put both in Files.");
    await pressExactButton(t('common.send'));
    await captureScreen('state-offline-queued-reply');
    await goBack();
    await openTab('polls');
    await captureScreen('state-offline-without-cache');
    await goBack();
    await openTab('home');
    await captureScreen('state-offline-dashboard');
    await openTab('settings');
    await pressControl(t('outbox.title'));
    await captureScreen('state-offline-outbox');
  },
);
