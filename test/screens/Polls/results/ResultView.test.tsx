import { screen } from '@testing-library/react-native';
import type { PollKind } from '../../../../src/api/schema';
import { buildManagedCommunity, buildPage, DANA } from '../../../builders/common';
import {
  buildClosedPoll,
  buildPluralityResults,
  buildPollOfKind,
  buildResults,
} from '../../../builders/polls';
import { server } from '../../../support/fakeServer';
import { pressControl } from '../../../support/renderApp';
import { renderPoll } from '../renderPoll';
import { buildMotionTally, ONE_BALLOT_TALLIES, ZERO_BALLOT_TALLIES } from './tallies';

/** Searches props as well as text, because a chart's NaN appears only in its SVG geometry. */
function listNonFiniteValues() {
  return screen.root
    .findAll(() => true)
    .flatMap(({ props }) => Object.values(props).flat())
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .filter((value) => /NaN|Infinity|∞/.test(String(value)));
}

it.each(ZERO_BALLOT_TALLIES)('declares no $kind result without ballots', async (tally) => {
  await renderPoll(buildClosedPoll(buildResults(tally, 0)));

  expect(screen.getByText('No votes')).toBeOnTheScreen();
  expect(screen.queryByText(/Roof|passed|Best/i)).not.toBeOnTheScreen();
  expect(listNonFiniteValues()).toEqual([]);
});

it.each<[PollKind, string, string]>([
  ['single_choice', 'Roof', '1 vote · 100%'],
  ['multiple_choice', "It's a tie", 'Roof · Lift'],
  ['approval', 'No winner', 'No option found support'],
  ['yes_no', 'Passed', '100%'],
  ['yes_no_abstain', 'Not passed', '–'],
  ['ranked', 'Roof', 'Wins in round 1 with 1 of 1 vote'],
  ['scoring', 'Roof', '4 out of 5'],
  ['likert', '100% agree', '0% disagree'],
  ['date', 'Mar 10', 'Yes 1 · Maybe 0 · No 0'],
  ['budget', 'Roof', '70 points · 70%'],
  ['feature_feedback', 'Roof', 'For 1 · Against 0'],
  ['open_text', '1 answer', 'The stairs'],
  ['numeric_estimate', '12.5 EUR', 'Median of answers from 12.5 to 12.5'],
])('shows the %s result of one ballot as "%s"', async (kind, expectedTitle, expectedDetail) => {
  server
    .onGet('/polls/repairs/comments')
    .reply(200, buildPage([{ text: 'The stairs', author: null }]));

  await renderPoll(buildClosedPoll(buildResults(ONE_BALLOT_TALLIES[kind], 1)));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(await screen.findAllByText(expectedDetail)).not.toHaveLength(0);
  expect(listNonFiniteValues()).toEqual([]);
});

it("sorts the bars by count and marks the viewer's choice", async () => {
  const poll = buildClosedPoll(buildPluralityResults(), { hasVoted: true });

  await renderPoll(poll, { kind: 'single_choice', optionId: 'roof' });

  await screen.findByText('Your vote');
  const [, ...barTexts] = screen.getAllByText(/^(Roof|Boiler|Lift|Your vote)$/);
  expect(barTexts.slice(0, 4).flatMap(({ children }) => children)).toEqual([
    'Boiler',
    'Roof',
    'Your vote',
    'Lift',
  ]);
});

it("states the viewer's vote for none of the options, which marks no bar", async () => {
  const poll = buildClosedPoll(buildResults(ONE_BALLOT_TALLIES.approval, 1), { hasVoted: true });

  await renderPoll(poll, { kind: 'approval', optionIds: [] });

  expect(await screen.findByText('None of the options')).toBeOnTheScreen();
});

it.each([
  [17, 4, 4, '68% disagree', '16% agree · 16% neutral'],
  [5, 15, 5, '60% neutral', '20% agree · 20% disagree'],
  [10, 5, 10, 'Opinion is split', '40% agree · 40% disagree · 20% neutral'],
])(
  'headlines %d disagreeing, %d neutral and %d agreeing as "%s"',
  async (disagreeCount, neutralCount, agreeCount, expectedTitle, expectedDetail) => {
    const distribution = [0, disagreeCount, neutralCount, agreeCount, 0];
    const results = buildResults({ kind: 'likert', distribution, agreeCount, disagreeCount }, 25);

    await renderPoll(buildClosedPoll(results));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  },
);

it('excludes abstentions from the yes share', async () => {
  const tally = buildMotionTally({
    yesCount: 20,
    noCount: 10,
    abstainCount: 10,
    yesShare: 2 / 3,
    passed: true,
  });

  await renderPoll(buildClosedPoll(buildResults(tally, 40)));

  expect(screen.getByText('66.7%')).toBeOnTheScreen();
  expect(screen.getByText('40 of 48 voted')).toBeOnTheScreen();
});

it('shows live counts without declaring a result', async () => {
  const results = buildResults(ONE_BALLOT_TALLIES.yes_no, 1);

  await renderPoll(buildPollOfKind('yes_no', { hasVoted: true, liveResults: true, results }));

  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.queryByText('Passed')).not.toBeOnTheScreen();
});

describe('quorum', () => {
  it('shows the counts of a motion below quorum without a decision', async () => {
    const tally = buildMotionTally({ yesCount: 3, noCount: 1, yesShare: 0.75, passed: null });

    await renderPoll(buildClosedPoll(buildResults(tally, 4, false), { quorumPercent: 50 }));

    expect(screen.getByText('No quorum')).toBeOnTheScreen();
    expect(screen.getByText('75%')).toBeOnTheScreen();
    expect(screen.queryByText(/passed/i)).not.toBeOnTheScreen();
  });

  it('shows the median of a closed poll below quorum', async () => {
    await renderPoll(buildClosedPoll(buildResults(ONE_BALLOT_TALLIES.numeric_estimate, 1, false)));

    expect(screen.getByText('No quorum')).toBeOnTheScreen();
    expect(screen.getByText('12.5 EUR')).toBeOnTheScreen();
  });

  it('shows the live median before the quorum is reached', async () => {
    const results = buildResults(ONE_BALLOT_TALLIES.numeric_estimate, 1, false);

    await renderPoll(
      buildPollOfKind('numeric_estimate', { hasVoted: true, liveResults: true, results }),
    );

    expect(screen.getByText('12.5 EUR')).toBeOnTheScreen();
    expect(screen.queryByText('No quorum')).not.toBeOnTheScreen();
  });

  it('says when the quorum is reached', async () => {
    const results = { ...buildPluralityResults(), quorumReached: true };

    await renderPoll(buildClosedPoll(results, { quorumPercent: 20 }));

    expect(screen.getByText('Quorum reached')).toBeOnTheScreen();
  });
});

it('labels each histogram bin with its range and count', async () => {
  const histogram = [
    { start: 0.1, end: 0.15, count: 2 },
    { start: 0.15, end: 0.2, count: 1 },
  ];
  const results = buildResults(
    { kind: 'numeric_estimate', median: 0.1, minimum: 0.1, maximum: 0.2, histogram },
    3,
  );

  await renderPoll(buildClosedPoll(results));

  const texts = screen.getAllByText(/ – |^[12] answers?$/);
  expect(texts.flatMap(({ children }) => children)).toEqual([
    '0.1 – 0.15',
    '2 answers',
    '0.15 – 0.2',
    '1 answer',
  ]);
});

it('opens the comments on a feedback option', async () => {
  server
    .onGet('/polls/repairs/comments')
    .reply(({ params }) => [
      200,
      buildPage([{ text: `About the ${params.optionId}`, author: DANA }]),
    ]);
  await renderPoll(buildClosedPoll(buildResults(ONE_BALLOT_TALLIES.feature_feedback, 1)));

  await pressControl('1 comment');

  expect(await screen.findByText('About the roof')).toBeOnTheScreen();
  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
});

describe('four open-text answers', () => {
  beforeEach(async () => {
    const answers = [1, 2, 3, 4].map((number) => ({ text: `Idea ${number}`, author: null }));
    server.onGet('/polls/repairs/comments').reply(200, buildPage(answers));
    await renderPoll(buildClosedPoll(buildResults({ kind: 'open_text' }, 4)));
  });

  it('are previewed as three', async () => {
    expect(await screen.findAllByText(/^Idea/)).toHaveLength(3);
  });

  it('are all listed after See all', async () => {
    await pressControl('See all');

    expect(await screen.findAllByText(/^Idea/)).toHaveLength(4);
  });
});

it('prefills an event from the best slot for an organizer', async () => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  await renderPoll(buildClosedPoll(buildResults(ONE_BALLOT_TALLIES.date, 1), { canManage: true }));

  await pressControl('Create event');

  expect(screen.getAllByText('Wednesday, March 10')).toHaveLength(2);
});
