import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { PollDetail, PollOption, RankedTally, Round } from '../../../../api/schema';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Badge } from '../../../../components/graphics/Badge';
import { Column, Row } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { listContestedRounds } from './rounds';

const VISIBLE_ROUND_COUNT = 3;

type TableRowProps = { heading: ReactNode; cells: ReactNode[] };

function TableRow({ heading, cells }: TableRowProps) {
  return (
    <Row role="row" gap={0} style={styles.row}>
      <Column role="rowheader" fill>
        {heading}
      </Column>
      {cells.map((cell, index) => (
        <View key={index} role="cell" style={styles.cell}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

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
  const count = round.voteCounts[optionId];
  if (count === undefined) return <AppText color="neutral">–</AppText>;
  if (round.eliminatedId === optionId) {
    return (
      <View accessible aria-label={joinDetails(formatNumber(count), t('results.eliminated'))}>
        <Badge tone="red" icon="close" label={formatNumber(count)} />
      </View>
    );
  }
  const isWinningCount = isWinner && !round.eliminatedId;
  return (
    <AppText
      variant={isWinningCount ? 'label' : 'body'}
      color={isWinningCount ? 'primary' : 'text'}
      maxFontSizeMultiplier={1.4}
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

/** Shows three rounds at a time, so that 20 rounds fit a narrow screen. Opens on the last. */
export function RoundsTable({
  poll,
  tally: { rounds, winnerId },
}: {
  poll: PollDetail;
  tally: RankedTally;
}) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState<number>();
  const contestedRounds = listContestedRounds(rounds);
  const lastStartIndex = Math.max(0, contestedRounds.length - VISIBLE_ROUND_COUNT);
  const startIndex = Math.max(0, Math.min(requestedIndex ?? lastStartIndex, lastStartIndex));
  const visibleRounds = contestedRounds.slice(startIndex, startIndex + VISIBLE_ROUND_COUNT);

  return (
    <View role="table" aria-label={t('results.rounds')} style={styles.table}>
      {lastStartIndex > 0 && (
        <Row gap={0}>
          <IconButton
            icon="chevron-left"
            label={t('results.earlierRounds')}
            isDisabled={startIndex === 0}
            onPress={() => setRequestedIndex(startIndex - VISIBLE_ROUND_COUNT)}
          />
          <Caption fill align="center">
            {t('results.roundCount', { count: contestedRounds.length })}
          </Caption>
          <IconButton
            icon="chevron-right"
            label={t('results.laterRounds')}
            isDisabled={startIndex === lastStartIndex}
            onPress={() => setRequestedIndex(startIndex + VISIBLE_ROUND_COUNT)}
          />
        </Row>
      )}
      <TableRow
        heading={<Caption variant="captionStrong">{t('results.rounds')}</Caption>}
        cells={visibleRounds.map((_, index) => (
          <Caption key={index} variant="captionStrong">
            {startIndex + index + 1}
          </Caption>
        ))}
      />
      {sortByEliminationRound(poll.options, rounds).map(({ id, label }) => (
        <Fragment key={id}>
          <Divider />
          <TableRow
            heading={<AppText variant={id === winnerId ? 'label' : 'body'}>{label}</AppText>}
            cells={visibleRounds.map((round, index) => (
              <CountCell key={index} round={round} optionId={id} isWinner={id === winnerId} />
            ))}
          />
        </Fragment>
      ))}
      <Divider />
      <TableRow
        heading={<AppText color="neutral">{t('results.exhausted')}</AppText>}
        cells={visibleRounds.map((round, index) => (
          <AppText key={index} color="neutral">
            {formatNumber(round.exhaustedCount)}
          </AppText>
        ))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -8 },
  row: { minHeight: 40, paddingVertical: 6 },
  cell: { width: '19%', alignItems: 'center' },
});
