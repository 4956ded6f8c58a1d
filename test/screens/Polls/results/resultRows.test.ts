import type { PollResults } from '../../../../src/api/schema';
import { i18n } from '../../../../src/i18n';
import { getKindDefinition } from '../../../../src/screens/Polls/kinds';
import { formatResultRow } from '../../../../src/screens/Polls/results/resultRows';
import { buildClosedPoll, buildResults } from '../../../builders/polls';
import { ONE_BALLOT_TALLIES } from './tallies';

function formatRows(tally: PollResults['tally']): string[] {
  const results = buildResults(tally, 1);
  const { listRows } = getKindDefinition(tally.kind).result;
  return listRows(buildClosedPoll(results), results).map(formatResultRow);
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', 'Abstain: 1'],
  ['fr', 'Abstentions\u00a0: 1'],
  ['ru', 'Воздержались: 1'],
])('labels the count of abstentions in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRows(ONE_BALLOT_TALLIES.yes_no_abstain).at(-1)).toBe(expected);
});

it.each([
  ['en', '0 – 20: 1 answer'],
  ['ar', 'من 0 إلى 20: إجابة واحدة'],
])(
  'orders the bounds of a histogram bin in the reading direction of %s',
  async (language, expected) => {
    await i18n.changeLanguage(language);
    const histogram = [{ start: 0, end: 20, count: 1 }];

    const rows = formatRows({
      kind: 'numeric_estimate',
      median: 5,
      minimum: 5,
      maximum: 5,
      histogram,
    });

    expect(rows).toEqual([expected]);
  },
);
