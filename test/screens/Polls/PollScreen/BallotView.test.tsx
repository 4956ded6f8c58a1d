import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  buildClosedPoll,
  buildPluralityResults,
  buildPoll,
  buildPollOfKind,
  buildPollOptions,
} from '../../../builders/polls';
import { dumpStorage } from '../../../support/device';
import { listRequestBodies, server } from '../../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  renderScreen,
  setOnline,
  typeText,
} from '../../../support/renderApp';
import { emitPollChange, servePoll, renderPoll, restartOnPoll, submitBallot } from '../renderPoll';

const ROOF_ANSWER = { kind: 'single_choice', optionId: 'roof' } as const;

it.each([
  [{ anonymous: false }, /^Members will see your name/],
  [{ anonymous: true }, /cannot see how you voted/],
  [{ anonymous: true, liveResults: true }, /someone watching could work out a vote/],
])('says who can see the vote in a poll with %j', async (terms, expectedNotice) => {
  await renderPoll(buildPoll(terms));

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

describe('submitting', () => {
  it('sends the revision that the voter saw', async () => {
    await renderPoll(buildPoll({ revision: 3 }));
    await pressControl('Roof', 'radio');

    await submitBallot();

    expect(listRequestBodies('put', '/polls/repairs/ballot')).toEqual([
      { answer: ROOF_ANSWER, pollRevision: 3 },
    ]);
  });

  it('shows the vote as cast when the refetch after it fails', async () => {
    await renderPoll(buildPoll());
    await pressControl('Roof', 'radio');
    server.onPut('/polls/repairs/ballot').reply(200, { answer: ROOF_ANSWER });
    server.onGet('/polls/repairs').networkError();

    await submitBallot();

    expect(screen.getByText(/^You voted\./)).toBeOnTheScreen();
  });

  it('reports being offline and keeps the selection', async () => {
    await renderPoll(buildPoll());
    await setOnline(false);
    await pressControl('Roof', 'radio');

    await submitBallot();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });

  it('does not queue an offline vote', async () => {
    await renderPoll(buildPoll());
    await setOnline(false);
    await pressControl('Roof', 'radio');
    await submitBallot();

    await setOnline(true);

    expect(listRequestBodies('put', '/polls/repairs/ballot')).toEqual([]);
  });

  it('shows the results when the ballot is refused because the poll closed', async () => {
    await renderPoll(buildPoll());
    await pressControl('Roof', 'radio');
    servePoll(buildClosedPoll(buildPluralityResults()));
    server.onPut('/polls/repairs/ballot').reply(409, { code: 'poll_closed' });

    await submitBallot();

    expect(screen.getByText('Results')).toBeOnTheScreen();
    expect(screen.queryByText('Vote recorded')).not.toBeOnTheScreen();
  });

  it('says that the poll closed when that happens mid-ballot', async () => {
    const { adapters } = await renderPoll(buildPoll());
    await pressControl('Roof', 'radio');

    await emitPollChange(adapters, buildClosedPoll(buildPluralityResults()));

    expect(screen.getByText('This poll has closed.')).toBeOnTheScreen();
  });
});

describe('changing a vote', () => {
  it('starts from the cast answer', async () => {
    await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);

    await pressControl('Change my vote');

    expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });

  it('starts from the cast answer after an abandoned change', async () => {
    const { adapters } = await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
    await pressControl('Change my vote');
    await pressControl('Lift', 'radio');

    await restartOnPoll(adapters);
    await pressControl('Change my vote');

    expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });

  it('hides an anonymous answer until it is asked for', async () => {
    await renderPoll(buildPoll({ hasVoted: true, anonymous: true }), ROOF_ANSWER);

    expect(screen.getByText('Change my vote')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
  });

  it('shows an anonymous answer on the ballot', async () => {
    await renderPoll(buildPoll({ hasVoted: true, anonymous: true }), ROOF_ANSWER);

    await pressControl('Change my vote');

    expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });

  it('replaces the cast answer', async () => {
    await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
    await pressControl('Change my vote');
    await pressControl('Lift', 'radio');

    await submitBallot();

    expect(screen.getByText('Lift')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
  });

  it('shows the new answer when the refetch after it fails', async () => {
    await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
    await pressControl('Change my vote');
    await pressControl('Lift', 'radio');
    server
      .onPut('/polls/repairs/ballot')
      .reply(200, { answer: { ...ROOF_ANSWER, optionId: 'lift' } });
    server.onGet('/polls/repairs/ballot').reply(500);

    await submitBallot();

    expect(screen.getByText('Lift')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
  });

  it('discards the change on Cancel', async () => {
    await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
    await pressControl('Change my vote');
    await pressControl('Lift', 'radio');

    await pressControl('Cancel');
    await pressControl('Change my vote');

    expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });

  it('offers Retry instead of an empty ballot when the cast answer failed to load', async () => {
    servePoll(buildPollOfKind('approval', { hasVoted: true }));
    server.onGet('/polls/repairs/ballot').reply(500);
    await renderScreen('Poll', { pollId: 'repairs' });

    await pressControl('Change my vote');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Submit vote')).not.toBeOnTheScreen();
  });
});

describe('a poll that is edited mid-ballot', () => {
  it('blocks submit with a notice when an anonymous poll becomes named', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text', { anonymous: true }));
    await typeText('Your answer', 'Withhold the rent');

    await emitPollChange(adapters, buildPollOfKind('open_text', { revision: 2 }));

    expect(screen.getByText(/^The organizer changed this poll/)).toBeOnTheScreen();
    expect(screen.queryByText('Submit vote')).not.toBeOnTheScreen();
  });

  it('keeps typed text', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await emitPollChange(adapters, buildPollOfKind('open_text', { revision: 2 }));
    await pressControl('Continue');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('drops the option ids of the earlier revision', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('approval'));
    await pressControl('Roof', 'checkbox');
    const options = buildPollOptions('Door', 'Stairs');

    await emitPollChange(adapters, buildPollOfKind('approval', { revision: 2, options }));
    await pressControl('Continue');
    await pressControl('Door', 'checkbox');

    expect(await submitBallot()).toEqual({ kind: 'approval', optionIds: ['door'] });
  });
});

describe('leaving a typed answer', () => {
  async function typeAndGoBack({ anonymous }: { anonymous: boolean }) {
    await renderPoll(buildPollOfKind('open_text', { anonymous }));
    await typeText('Your answer', 'The stairs');
    await pressControl('Back');
  }

  it('keeps an anonymous one when the confirmation is declined', async () => {
    await typeAndGoBack({ anonymous: true });

    await pressControl('Not now');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('discards an anonymous one after confirmation', async () => {
    await typeAndGoBack({ anonymous: true });

    await pressControl('Leave anyway');

    expect(screen.queryByDisplayValue('The stairs')).not.toBeOnTheScreen();
  });

  it('does not ask about a named one, which is kept as a draft', async () => {
    await typeAndGoBack({ anonymous: false });

    expect(screen.queryByText('Leave without submitting?')).not.toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('restores a named draft after a restart', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await restartOnPoll(adapters);

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('restores the draft of a changed vote after a restart', async () => {
    const poll = buildPollOfKind('open_text', { hasVoted: true });
    const { adapters } = await renderPoll(poll, { kind: 'open_text', text: 'The door' });
    await pressControl('Change my vote');
    await typeText('Your answer', 'The stairs');

    await restartOnPoll(adapters);
    await pressControl('Change my vote');
    await pressControl('Continue that change');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('deletes a named draft once it is submitted', async () => {
    await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await submitBallot();

    expect(await dumpStorage()).not.toContain('The stairs');
  });

  it.each([{ anonymous: true, revision: 2 }, { status: 'cancelled', canVote: false } as const])(
    'deletes a named draft when the poll changes to %j',
    async (changes) => {
      const { adapters } = await renderPoll(buildPollOfKind('open_text'));
      await typeText('Your answer', 'Withhold the rent');

      await emitPollChange(adapters, buildPollOfKind('open_text', changes));

      expect(await dumpStorage()).not.toContain('Withhold the rent');
    },
  );

  it('never writes an anonymous answer or its drafts', async () => {
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await renderPoll(buildPollOfKind('open_text', { anonymous: true }));

    await typeText('Your answer', 'Strike in March');
    await submitBallot();
    await pressControl('Change my vote');
    await typeText('Your answer', 'Strike in April');
    await advanceTime(60_000);

    // The AsyncStorage mock implements setItem with multiSet.
    const writtenJson = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
    expect(writtenJson).toContain('What should we repair first?');
    expect(writtenJson).not.toContain('Strike in');
  });
});

describe('for an organizer who has not voted', () => {
  beforeEach(() => renderPoll(buildPoll({ canManage: true, ballotCount: 3, eligibleCount: 4 })));

  it('shows the turnout', () => {
    expect(screen.getByText('3 of 4 voted')).toBeOnTheScreen();
  });

  it('repeats the turnout before closing the poll', async () => {
    await pressControl('More options');

    await pressControl('Close poll');

    expect(screen.getByText(/^3 of 4 voted\. Voting ends/)).toBeOnTheScreen();
  });
});
