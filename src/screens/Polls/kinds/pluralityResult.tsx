import type { PluralityTally } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { BarChart } from '../results/BarChart';
import { formatVotes, listCountRows } from '../results/resultRows';
import { buildSingleWinnerVerdict } from '../results/verdicts';
import { SeatChart } from '../seats/SeatChart';
import { buildSeatVerdict } from '../seats/seatVerdict';
import type { AnswerOf, ChartProps, ResultDefinition } from './definition';

type PluralityKind = PluralityTally['kind'];

function listSelectedIds(answer: AnswerOf<PluralityKind>): string[] {
  return answer.kind === 'single_choice' ? [answer.optionId] : answer.optionIds;
}

function PluralityChart({ poll, tally, rows, ownAnswer }: ChartProps<PluralityKind>) {
  const ownIds = ownAnswer ? listSelectedIds(ownAnswer) : [];
  if (tally.seatCount > 1) {
    return <SeatChart poll={poll} tally={tally} rows={rows} ownIds={ownIds} />;
  }
  return <BarChart rows={rows} winnerIds={tally.winnerIds} ownIds={ownIds} />;
}

/** The result of the kinds in which each selected option gets one vote. */
export const PLURALITY_RESULT: ResultDefinition<PluralityKind> = {
  Chart: PluralityChart,
  marksAnswer: (answer) => listSelectedIds(answer).length > 0,
  listRows: (poll, { tally, ballotCount }) =>
    listCountRows(poll, tally.voteCounts, ballotCount, formatVotes),
  describeSeatMethod: () => ({ explanation: i18n.t('seats.explanation') }),
  buildVerdict(poll, { tally: { seatCount, winnerIds, tiedIds } }, rows) {
    if (seatCount === 1) return buildSingleWinnerVerdict(winnerIds, rows);
    const electedIds = rows
      .map(({ id }) => id)
      .filter((id) => winnerIds.includes(id) && !tiedIds.includes(id));
    return buildSeatVerdict(poll, { seatCount, electedIds, tiedIds });
  },
};
