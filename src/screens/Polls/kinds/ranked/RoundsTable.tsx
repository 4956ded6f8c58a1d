import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PollDetail, PollOption, RankedTally, Round } from '../../../../api/schema';
import { Badge } from '../../../../components/graphics/Badge';
import { AppText } from '../../../../components/text/AppText';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { PagedRounds } from './PagedRounds';
import { listContestedRounds } from './rounds';

function CountCell({
  round,
  optionId,
  isWinner,
}: {
  round: Round;
  optionId: string;
  isWinner: boolean;
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const count = round.voteCounts[optionId];
  if (count === undefined) return <AppText color="neutral">–</AppText>;
  if (round.eliminatedId === optionId) {
    return (
      <View accessible aria-label={joinDetails(formatNumber(count), t('results.eliminated'))}>
        <Badge tone="red" icon={isNarrow ? undefined : 'close'} label={formatNumber(count)} />
      </View>
    );
  }
  const isWinningCount = isWinner && !round.eliminatedId;
  return (
    <AppText
      variant={isWinningCount ? 'label' : 'body'}
      color={isWinningCount ? 'primary' : 'text'}
    >
      {formatNumber(count)}
    </AppText>
  );
}

/** Orders the options by how many rounds they lasted, then by their last count. */
function sortByEliminationRound(options: PollOption[], rounds: Round[]): PollOption[] {
  const listCounts = ({ id }: PollOption) => rounds.flatMap((round) => round.voteCounts[id] ?? []);
  return [...options].sort((first, second) => {
    const [firstCounts, secondCounts] = [listCounts(first), listCounts(second)];
    return (
      secondCounts.length - firstCounts.length ||
      Math.max(...secondCounts) - Math.max(...firstCounts)
    );
  });
}

type RoundsTableProps = { poll: PollDetail; tally: RankedTally };

export function RoundsTable({ poll, tally: { rounds, winnerId } }: RoundsTableProps) {
  const { t } = useTranslation();
  const contestedRounds = listContestedRounds(rounds);
  const optionRows = sortByEliminationRound(poll.options, rounds).map(({ id, label }) => ({
    heading: <AppText variant={id === winnerId ? 'label' : 'body'}>{label}</AppText>,
    cells: contestedRounds.map((round, index) => (
      <CountCell key={index} round={round} optionId={id} isWinner={id === winnerId} />
    )),
  }));
  const exhaustedRow = {
    heading: <AppText color="neutral">{t('results.exhausted')}</AppText>,
    cells: contestedRounds.map((round, index) => (
      <AppText key={index} color="neutral">
        {formatNumber(round.exhaustedCount)}
      </AppText>
    )),
  };
  return (
    <PagedRounds
      roundCount={contestedRounds.length}
      visibleRoundCount={3}
      rows={[...optionRows, exhaustedRow]}
    />
  );
}
