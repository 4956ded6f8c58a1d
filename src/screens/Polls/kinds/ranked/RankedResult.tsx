import type { PollDetail, Round } from '../../../../api/schema';
import { Card } from '../../../../components/layout/Card';
import { Caption } from '../../../../components/text/AppText';
import { i18n } from '../../../../i18n';
import { getOptionLabel } from '../../pollOptions';
import { BarChart } from '../../results/BarChart';
import type { ChartProps } from '../definition';
import { RoundsTable } from './RoundsTable';

function describeTieBreak(
  poll: PollDetail,
  { tieBreak, eliminatedId }: Round,
  round: number,
): string | undefined {
  if (!tieBreak || !eliminatedId) return undefined;
  const values = { round, name: getOptionLabel(poll, eliminatedId) };
  if (tieBreak.roundNumber === null) return i18n.t('results.outByLot', values);
  return i18n.t('results.outByRound', { ...values, earlierRound: tieBreak.roundNumber });
}

export function RankedResult({ poll, tally, rows }: ChartProps<'ranked'>) {
  const tieBreakNotes = tally.rounds.flatMap(
    (round, index) => describeTieBreak(poll, round, index + 1) ?? [],
  );
  return (
    <>
      <BarChart rows={rows} winnerIds={[tally.winnerId]} markerShare={0.5} />
      <Card>
        <RoundsTable poll={poll} tally={tally} />
        {tieBreakNotes.map((note) => (
          <Caption key={note}>{note}</Caption>
        ))}
      </Card>
    </>
  );
}
