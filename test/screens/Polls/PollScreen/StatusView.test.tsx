import { screen } from '@testing-library/react-native';
import type { PollDetail } from '../../../../src/api/schema';
import { buildPage, DANA } from '../../../builders/common';
import {
  buildClosedPoll,
  buildPluralityResults,
  buildPoll,
  buildPollOfKind,
} from '../../../builders/polls';
import { listRequestBodies, server } from '../../../support/fakeServer';
import { pressControl, setSwitch, typeText } from '../../../support/renderApp';
import { servePoll, renderPoll } from '../renderPoll';

const RESULTS = buildPluralityResults();
const EARLY_END = {
  canVote: false,
  endedEarly: true,
  endedBy: DANA,
  closesAt: '2027-01-08T14:00:00Z',
};
const OUTCOME = { text: 'We call the plumber.', author: DANA, publishedAt: '2027-01-08T14:30:00Z' };

it.each<[string, Partial<PollDetail>]>([
  ["Voting hasn't started. You can already discuss it.", { status: 'draft', canVote: false }],
  [
    "You joined after this poll opened, so you can't vote in it.",
    { canVote: false, ineligibilityReason: 'joined_later' },
  ],
  ['You voted. Results are shown when the poll closes.', { hasVoted: true }],
  [
    'You voted. These results can change until the poll closes.',
    { hasVoted: true, liveResults: true, results: RESULTS },
  ],
  [
    'Cancelled by Dana Reyes on Jan 8, 9:00 AM. There is no result.',
    { status: 'cancelled', ...EARLY_END },
  ],
  [
    'Closed early by Dana Reyes on Jan 8, 9:00 AM',
    { status: 'closed', results: RESULTS, ...EARLY_END },
  ],
])('shows "%s" instead of the ballot', async (expectedNotice, overrides) => {
  await renderPoll(buildPoll(overrides));

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByText('Submit vote')).not.toBeOnTheScreen();
});

it('lists the options of an upcoming poll', async () => {
  await renderPoll(buildPoll({ status: 'draft', canVote: false, eligibleCount: 0 }));

  expect(screen.getByText('Boiler')).toBeOnTheScreen();
});

it.each([
  'Closes Jan 15, 6:00 PM',
  'Needed: more than half of yes and no votes',
  'The result counts if at least 40% of eligible members vote.',
])('states "%s" on an upcoming poll', async (expectedRule) => {
  await renderPoll(
    buildPollOfKind('yes_no', {
      status: 'draft',
      canVote: false,
      eligibleCount: 0,
      quorumPercent: 40,
    }),
  );

  expect(screen.getByText(expectedRule)).toBeOnTheScreen();
});

it("states no closing time on a meeting's upcoming poll", async () => {
  const closesAt = '2199-12-02T00:00:00Z';
  await renderPoll(
    buildPoll({ status: 'draft', canVote: false, meetingId: 'meeting-1', closesAt }),
  );

  expect(screen.getByText('At the meeting')).toBeOnTheScreen();
  expect(screen.queryByText(/2199/)).not.toBeOnTheScreen();
});

it('shows the turnout but no votes while the results are hidden', async () => {
  await renderPoll(buildPoll({ hasVoted: true, ballotCount: 12, canManage: true }));

  expect(screen.getByText('12 of 48 voted')).toBeOnTheScreen();
  expect(screen.queryByText('Who voted for what')).not.toBeOnTheScreen();
});

it('names the author and the community', async () => {
  await renderPoll(buildPoll());

  expect(screen.getByText('Omar Haddad · Elm St Tenants')).toBeOnTheScreen();
});

it('explains the tally method', async () => {
  await renderPoll(buildClosedPoll(RESULTS));

  await pressControl('Counted by plurality');

  expect(screen.getByText(/^Each member picks one option/)).toBeOnTheScreen();
});

describe('named votes', () => {
  it('lists each voter with their answer', async () => {
    const votes = [
      { voter: DANA, answer: { kind: 'single_choice', optionId: 'roof' } },
      { voter: null, answer: { kind: 'single_choice', optionId: 'lift' } },
    ];
    server.onGet('/polls/repairs/votes').reply(200, buildPage(votes));
    await renderPoll(buildClosedPoll(RESULTS));

    await pressControl('Who voted for what');

    const texts = await screen.findAllByText(/^(Dana Reyes|Deleted member|Roof|Boiler|Lift)$/);
    expect(texts.flatMap(({ children }) => children)).toEqual([
      'Dana Reyes',
      'Roof',
      'Deleted member',
      'Lift',
    ]);
  });

  it('are not offered for an anonymous poll', async () => {
    await renderPoll(buildClosedPoll(RESULTS, { anonymous: true }));

    expect(screen.queryByText('Who voted for what')).not.toBeOnTheScreen();
  });
});

describe('exports', () => {
  it('shares a text summary of the result', async () => {
    const { adapters } = await renderPoll(buildClosedPoll({ ...RESULTS, quorumReached: true }));

    await pressControl('Share the result');

    expect(adapters.fileSharing.shareText).toHaveBeenCalledWith(
      [
        'What should we repair first?',
        'Boiler · 6 votes · 60%',
        'Boiler: 6 votes · 60%\nRoof: 3 votes · 30%\nLift: 1 vote · 10%',
        '10 of 48 voted · Quorum reached · Counted by plurality · Closed January 8, 2027',
      ].join('\n\n'),
    );
  });

  it('shares the outcome before the count', async () => {
    const { adapters } = await renderPoll(buildClosedPoll(RESULTS, { outcome: OUTCOME }));

    await pressControl('Share the result');

    expect(adapters.fileSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('first?\n\nWhat happens next\nWe call the plumber.\n\nBoiler'),
    );
  });

  it('shares the bytes of the ballot CSV unchanged', async () => {
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x31]);
    server.onGet('/polls/repairs/ballots.csv').reply(200, bytes.buffer);
    const { adapters } = await renderPoll(buildClosedPoll(RESULTS));

    await pressControl('Download all 10 ballots');

    expect(adapters.fileSharing.shareBytes).toHaveBeenCalledWith(
      { name: 'What should we repair first.csv', mimeType: 'text/csv' },
      bytes,
    );
  });

  it.each(['Share the result', 'Check the count'])(
    'omits "%s" while the poll is open',
    async (name) => {
      await renderPoll(buildPoll({ hasVoted: true, liveResults: true, results: RESULTS }));

      expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
    },
  );
});

describe('outcome', () => {
  it('is shown to a member without an Edit link', async () => {
    await renderPoll(buildClosedPoll(RESULTS, { outcome: OUTCOME }));

    expect(screen.getByText('We call the plumber.')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
  });

  it('cannot be added by a member', async () => {
    await renderPoll(buildClosedPoll(RESULTS));

    expect(screen.queryByText('Say what happens next')).not.toBeOnTheScreen();
  });

  it('appears on the poll once an organizer publishes it', async () => {
    server.onPut('/polls/repairs/outcome').reply(200, {});
    await renderPoll(buildClosedPoll(RESULTS, { canManage: true }));
    await pressControl('Say what happens next');
    await typeText('Message', ' We call the plumber. ');
    servePoll(buildClosedPoll(RESULTS, { outcome: OUTCOME }));

    await pressControl('Publish');

    expect(listRequestBodies('put', '/polls/repairs/outcome')).toEqual([
      { text: 'We call the plumber.', notifyAgain: false, expectedVersion: 1 },
    ]);
    expect(screen.getByText('We call the plumber.')).toBeOnTheScreen();
  });

  it('notifies members of an edit on request', async () => {
    server.onPut('/polls/repairs/outcome').reply(200, {});
    await renderPoll(buildClosedPoll(RESULTS, { canManage: true, outcome: OUTCOME }));
    await pressControl('Edit');
    await typeText('Message', 'We call the roofer.');
    await setSwitch('Notify members of this change', true);

    await pressControl('Publish');

    expect(listRequestBodies('put', '/polls/repairs/outcome')).toMatchObject([
      { notifyAgain: true },
    ]);
  });

  it('opens in the editor with its current text', async () => {
    await renderPoll(buildClosedPoll(RESULTS, { canManage: true, outcome: OUTCOME }));

    await pressControl('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('We call the plumber.');
  });
});

describe.each([
  ['Close poll', '/polls/repairs/close', 'closed', /^Closed early by Dana Reyes/],
  ['Cancel poll', '/polls/repairs/cancel', 'cancelled', /^Cancelled by Dana Reyes/],
] as const)('%s', (label, url, status, expectedNotice) => {
  beforeEach(async () => {
    server.onPost(url).reply(200, {});
    await renderPoll(buildPoll({ canManage: true }));
    await pressControl('Menu');
    await pressControl(label);
  });

  it('ends the poll after confirmation', async () => {
    servePoll(buildPoll({ status, ...EARLY_END }));

    await pressControl(label);

    expect(listRequestBodies('post', url)).toHaveLength(1);
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is declined', async () => {
    await pressControl('Not now');

    expect(listRequestBodies('post', url)).toEqual([]);
  });
});

it('lets an organizer cancel an upcoming poll but not close it', async () => {
  await renderPoll(buildPoll({ status: 'draft', canVote: false, canManage: true }));

  await pressControl('Menu');

  expect(screen.getByText('Cancel poll')).toBeOnTheScreen();
  expect(screen.queryByText('Close poll')).not.toBeOnTheScreen();
});

it('does not let a member close a poll', async () => {
  await renderPoll(buildPoll());

  await pressControl('Menu');

  expect(screen.queryByText('Close poll')).not.toBeOnTheScreen();
});

it('attributes a cancellation to the operator', async () => {
  await renderPoll(buildPoll({ status: 'cancelled', canVote: false, endedByOperator: true }));

  expect(screen.getByText(/^Cancelled by the server's operator/)).toBeOnTheScreen();
});
