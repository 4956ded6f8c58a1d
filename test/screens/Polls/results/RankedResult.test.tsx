import { screen, within } from '@testing-library/react-native';
import { Dimensions, type ViewStyle } from 'react-native';
import type { PollDetail, Round } from '../../../../src/api/schema';
import { buildClosedPoll, buildPollOptions, buildResults } from '../../../builders/polls';
import { pressControl, waitForTapGuard } from '../../../support/renderApp';
import { renderPoll } from '../renderPoll';

const FIRST_ROUND: Round = {
  voteCounts: { roof: 3, boiler: 5, lift: 2 },
  exhaustedCount: 0,
  eliminatedId: 'lift',
};
const MAJORITY_ROUNDS: Round[] = [
  FIRST_ROUND,
  { voteCounts: { roof: 3, boiler: 5 }, exhaustedCount: 2 },
];

function buildFinalTieRounds(roundNumber: number | null): Round[] {
  const tieBreak = { tiedIds: ['roof', 'boiler'], roundNumber };
  return [
    { voteCounts: { roof: 5, boiler: 5 }, exhaustedCount: 0, eliminatedId: 'roof', tieBreak },
    { voteCounts: { boiler: 10 }, exhaustedCount: 0 },
  ];
}

function renderRounds(rounds: Round[], overrides: Partial<PollDetail> = {}) {
  const results = buildResults({ kind: 'ranked', winnerId: 'boiler', rounds }, 10);
  return renderPoll(buildClosedPoll(results, overrides));
}

function readTableText() {
  const texts = within(screen.getByLabelText('Round by round')).getAllByText(/./);
  return texts.flatMap(({ children }) => children).join(' ');
}

it('states the majority among the continuing ballots', async () => {
  await renderRounds(MAJORITY_ROUNDS);

  expect(screen.getByText('Wins in round 2 with 5 of 8 votes')).toBeOnTheScreen();
});

it('lists the options in finishing order, followed by the exhausted ballots', async () => {
  await renderRounds(MAJORITY_ROUNDS);

  expect(readTableText()).toBe(
    'Round by round 1 2 Boiler 5 5 Roof 3 3 Lift 2 – No choice left 0 2',
  );
});

describe('the rounds table', () => {
  afterEach(() => jest.mocked(Dimensions.get).mockRestore());

  it.each<[number, ViewStyle]>([
    [1, { flex: 1 }],
    [2, { width: '100%' }],
  ])('gives a row heading at font scale %d the style %j', async (fontScale, expectedStyle) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

    await renderRounds(MAJORITY_ROUNDS);

    const headings = screen.UNSAFE_getAllByProps({ role: 'rowheader' });
    expect(headings.at(-1)).toHaveStyle(expectedStyle);
  });
});

it('shows the rounds without a winner below quorum', async () => {
  const results = buildResults(
    { kind: 'ranked', winnerId: null, rounds: MAJORITY_ROUNDS },
    10,
    false,
  );

  await renderPoll(buildClosedPoll(results));

  expect(readTableText()).toContain('Boiler 5 5');
  expect(screen.queryByText(/^Wins/)).not.toBeOnTheScreen();
});

describe('a tie between the last two options', () => {
  const options = buildPollOptions('Roof', 'Boiler');

  it('says that a lot decided it', async () => {
    await renderRounds(buildFinalTieRounds(null), { options });

    expect(screen.getByText('Tied 5–5, decided by lot')).toBeOnTheScreen();
    expect(screen.getByText(/“Roof” went out by lot/)).toBeOnTheScreen();
  });

  it('names the earlier round that decided it', async () => {
    await renderRounds([FIRST_ROUND, ...buildFinalTieRounds(1)]);

    expect(screen.getByText('Tied 5–5, decided by round 1')).toBeOnTheScreen();
    expect(
      screen.getByText(/“Roof” went out, having had fewer votes in round 1/),
    ).toBeOnTheScreen();
  });

  it('never credits the winner with all 10 votes', async () => {
    await renderRounds(buildFinalTieRounds(null), { options });

    expect(readTableText()).toBe('Round by round 1 Boiler 5 Roof 5 No choice left 0');
  });
});

describe('20 rounds', () => {
  const flatLabels = Array.from({ length: 19 }, (_, index) => `Flat ${index + 1}`);
  const options = buildPollOptions(...flatLabels, 'Roof', 'Boiler');
  const rounds = Array.from({ length: 20 }, (_, index) => ({
    voteCounts: Object.fromEntries(
      options.slice(index).map(({ id }, offset) => [id, index + offset]),
    ),
    exhaustedCount: 0,
    eliminatedId: index < 19 ? options[index]?.id : null,
  }));

  it('start with the deciding round in view', async () => {
    await renderRounds(rounds, { options });
    await waitForTapGuard();

    expect(readTableText()).toMatch(/^20 rounds Round by round 18 19 20 Boiler/);
    expect(screen.getByLabelText('Later rounds')).toBeDisabled();
  });

  it('can be paged to the first three', async () => {
    await renderRounds(rounds, { options });

    for (let pressCount = 0; pressCount < 6; pressCount++) await pressControl('Earlier rounds');
    await waitForTapGuard();

    expect(readTableText()).toMatch(/^20 rounds Round by round 1 2 3 Boiler/);
    expect(screen.getByLabelText('Earlier rounds')).toBeDisabled();
  });
});
