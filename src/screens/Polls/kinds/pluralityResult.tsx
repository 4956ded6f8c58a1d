import type { PluralityTally } from '../../../api/schema';
import { BarChart } from '../results/BarChart';
import { formatVotes, listCountRows } from '../results/resultRows';
import { buildSingleWinnerVerdict } from '../results/verdicts';
import type { ChartProps, ResultDefinition } from './definition';

type PluralityKind = PluralityTally['kind'];

function PluralityChart({ tally, rows, ownAnswer }: ChartProps<PluralityKind>) {
  const ownIds = ownAnswer?.kind === 'single_choice' ? [ownAnswer.optionId] : ownAnswer?.optionIds;
  return <BarChart rows={rows} winnerIds={tally.winnerIds} ownIds={ownIds} />;
}

/** The result of the kinds in which each selected option gets one vote. */
export const PLURALITY_RESULT: ResultDefinition<PluralityKind> = {
  Chart: PluralityChart,
  marksOwnAnswer: true,
  listRows: (poll, { tally, ballotCount }) =>
    listCountRows(poll, tally.voteCounts, ballotCount, formatVotes),
  buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
};
