import { screen } from '@testing-library/react-native';
import type { PollKind } from '../../../../src/api/schema';
import {
  buildClosedPoll,
  buildPluralityResults,
  buildPoll,
  buildPollOfKind,
} from '../../../builders/polls';
import { listRequestBodies, server } from '../../../support/fakeServer';
import { pressControl, setOnline, waitForTapGuard } from '../../../support/renderApp';
import {
  emitPollChange,
  getSubmitButton,
  renderPoll,
  servePoll,
  submitBallot,
} from '../renderPoll';

const ROOF_ANSWER = { kind: 'single_choice', optionId: 'roof' } as const;

it.each([
  [{ anonymous: false }, /^Members will see your name/],
  [{ anonymous: true }, /cannot see how you voted/],
  [{ anonymous: true, liveResults: true }, /someone watching could work out a vote/],
])('says who can see the vote in a poll with %j', async (terms, expectedNotice) => {
  await renderPoll(buildPoll(terms));

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

it.each<PollKind>([
  'single_choice',
  'yes_no',
  'yes_no_abstain',
  'multiple_choice',
  'approval',
  'ranked',
  'scoring',
  'likert',
  'date',
  'budget',
  'feature_feedback',
  'open_text',
  'numeric_estimate',
])('disables submit on an untouched %s ballot', async (kind) => {
  await renderPoll(buildPollOfKind(kind));
  await waitForTapGuard();

  expect(getSubmitButton()).toBeDisabled();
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

describe('for an organizer who has not voted', () => {
  beforeEach(() => renderPoll(buildPoll({ canManage: true, ballotCount: 3, eligibleCount: 4 })));

  it('shows the turnout', () => {
    expect(screen.getByText('3 of 4 voted')).toBeOnTheScreen();
  });

  it('repeats the turnout before closing the poll', async () => {
    await pressControl('Menu');

    await pressControl('Close poll');

    expect(screen.getByText(/^3 of 4 voted\. Voting ends/)).toBeOnTheScreen();
  });
});
