import type { PollDetail, RankedTally, Round } from '../../../../api/schema';
import { Card } from '../../../../components/layout/Card';
import { Notice } from '../../../../components/states/Notice';
import { Caption } from '../../../../components/text/AppText';
import { i18n } from '../../../../i18n';
import { getOptionLabel } from '../../pollOptions';
import { BarChart } from '../../results/BarChart';
import { formatOptionNames } from '../../seats/seatVerdict';
import type { ChartProps } from '../definition';
import { getDecidingRound } from './rounds';
import { RoundsTable } from './RoundsTable';
import { StvResult } from './StvResult';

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

function describeLiveTie(
  poll: PollDetail,
  { rounds, tiedIds = [] }: RankedTally,
): string | undefined {
  if (tiedIds.length === 0) return undefined;
  const names = formatOptionNames(poll, tiedIds);
  const areAllTied = tiedIds.length === Object.keys(getDecidingRound(rounds).voteCounts).length;
  return i18n.t(areAllTied ? 'lots.liveTie' : 'lots.liveTieForLast', { names });
}

export function RankedResult({ poll, tally, rows }: ChartProps<'ranked'>) {
  if (tally.stv) return <StvResult poll={poll} tally={tally.stv} />;

  const tieBreakNotes = tally.rounds.flatMap(
    (round, index) => describeTieBreak(poll, round, index + 1) ?? [],
  );
  const liveTie = describeLiveTie(poll, tally);
  return (
    <>
      {liveTie !== undefined && <Notice icon="scale-balance" tone="amber" message={liveTie} />}
      <BarChart rows={rows} winnerIds={[tally.winnerId]} markerShare={0.5} />
      <Card gap={16}>
        <RoundsTable poll={poll} tally={tally} />
        {tieBreakNotes.map((note) => (
          <Caption key={note}>{note}</Caption>
        ))}
      </Card>
    </>
  );
}
