import type { PollDetail } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

const POLL_URL = /\/polls\/[\w-]+$/;
const TURNOUT = {
  ballotCount: 25,
  eligibleCount: 48,
  paperCount: 0,
  spoiledCount: 0,
  quorumReached: null,
};

const PATCHED_POLLS: [string, string, Partial<PollDetail>][] = [
  [
    'poll-upcoming-rules',
    'Elect our next treasurer',
    {
      kind: 'yes_no',
      config: { kind: 'yes_no', threshold: 'two_thirds', thresholdBase: 'votes_cast' },
      options: [],
      quorumPercent: 40,
    },
  ],
  [
    'result-disagreement',
    'Repairs are done in a reasonable time',
    {
      results: {
        ...TURNOUT,
        tally: { kind: 'likert', distribution: [8, 9, 4, 3, 1], disagreeCount: 17, agreeCount: 4 },
      },
    },
  ],
  [
    'result-long-numbers',
    'How long did your last repair take?',
    {
      results: {
        ...TURNOUT,
        tally: {
          kind: 'numeric_estimate',
          median: 1_250_000,
          minimum: 80_000,
          maximum: 2_900_000,
          histogram: [2, 6, 9, 5, 0, 3].map((count, index) => ({
            start: index * 500_000,
            end: (index + 1) * 500_000,
            count,
          })),
        },
      },
    },
  ],
];

const PAST_SLOT_POLL: Partial<PollDetail> = {
  kind: 'date',
  hasVoted: false,
  question: 'Courtyard clean-up date',
  options: [{ id: 'past', label: '', date: '2024-09-28' }],
  results: {
    ...TURNOUT,
    tally: {
      kind: 'date',
      winnerIds: ['past'],
      slots: [{ optionId: 'past', yesCount: 18, maybeCount: 4, noCount: 3 }],
    },
  },
};

captureScreens(
  'poll follow-up',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    patchResponse,
    captureScreen,
    goBack,
  }) => {
    async function openPoll(question: string) {
      await fillField(t('search.title'), question);
      await pressControl(question);
    }

    await signIn('dana');
    await openCommunity('polls');
    await pressExactButton(t('search.title'));

    await openPoll('Which actions would you take part in?');
    await pressControl(t('ballots.change'));
    await pressControl(t('ballots.noneOfThese'), 'checkbox');
    await captureScreen('ballot-approval');
    await goBack();
    await openPoll('Which actions would you take part in?');
    await pressControl(t('ballots.change'));
    await captureScreen('ballot-unsent-change');
    await goBack();

    await openPoll('Adopt the new bylaws?');
    await pressControl(t('common.edit'));
    await captureScreen('result-outcome-edit');
    await pressExactButton(t('common.close'));
    await goBack();

    for (const [name, question, changes] of PATCHED_POLLS) {
      await patchResponse(POLL_URL, changes);
      await openPoll(question);
      await captureScreen(name);
      await goBack();
    }

    await patchResponse(POLL_URL, { eventId: 'potluck' });
    await openPoll('Potluck dinner date');
    await captureScreen('result-event-link');
    await goBack();

    await patchResponse(POLL_URL, PAST_SLOT_POLL);
    await openPoll('Who should speak for us?');
    await captureScreen('result-slot-year');
    await pressControl(t('events.create'));
    await captureScreen('event-editor-past');
  },
);
