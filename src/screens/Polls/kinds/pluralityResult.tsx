import type { PluralityTally } from '../../../api/schema';
import { BarChart } from '../results/BarChart';
import { formatVotes, listCountRows } from '../results/resultRows';
import { buildSingleWinnerVerdict } from '../results/verdicts';
import type { AnswerOf, ChartProps, ResultDefinition } from './definition';

type PluralityKind = PluralityTally['kind'];

function listSelectedIds(answer: AnswerOf<PluralityKind>): string[] {
  return answer.kind === 'single_choice' ? [answer.optionId] : answer.optionIds;
}

function PluralityChart({ tally, rows, ownAnswer }: ChartProps<PluralityKind>) {
  const ownIds = ownAnswer ? listSelectedIds(ownAnswer) : [];
  return <BarChart rows={rows} winnerIds={tally.winnerIds} ownIds={ownIds} />;
}

/** The result of the kinds in which each selected option gets one vote. */
export const PLURALITY_RESULT: ResultDefinition<PluralityKind> = {
  Chart: PluralityChart,
  marksAnswer: (answer) => listSelectedIds(answer).length > 0,
  listRows: (poll, { tally, ballotCount }) =>
    listCountRows(poll, tally.voteCounts, ballotCount, formatVotes),
  buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
};
