import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail, StvStage, StvTally } from '../../../../api/schema';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Card } from '../../../../components/layout/Card';
import { Row, SpreadRow } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { CandidateBar, type CandidateStatus } from '../../seats/CandidateBar';
import { describeStage, findElectionIndex, findExclusionIndex, sortByOutcome } from './stages';

const LEFT_TO_RIGHT_MARK = '\u200e';

/** Truncates, so that a total just below the quota does not appear to reach it. */
function truncateToHundredths(votes: number): number {
  return Math.trunc(Math.round(votes * 100_000) / 1000) / 100;
}

function formatTotal(total: number, previousTotal: number): string {
  const totalText = formatNumber(truncateToHundredths(total));
  const change = truncateToHundredths(total) - truncateToHundredths(previousTotal);
  if (change === 0) return totalText;
  const sign = change > 0 ? '+' : '−';
  return `${LEFT_TO_RIGHT_MARK}${totalText} (${sign}${formatNumber(Math.abs(change))})`;
}

type StageCardProps = PropsWithChildren<{ poll: PollDetail; tally: StvTally }>;

/** One stage at a time. An open poll has no verdict above it, so it starts on the last. */
export function StageCard({ poll, tally, children }: StageCardProps) {
  const { t } = useTranslation();
  const { stages, quota } = tally;
  const isClosed = poll.status === 'closed';
  const lastIndex = stages.length - 1;
  const [requestedIndex, setRequestedIndex] = useState(isClosed ? 0 : undefined);
  const index = Math.max(0, Math.min(requestedIndex ?? lastIndex, lastIndex));
  const stage = stages[index];
  if (!stage) return null;

  const previousStage: StvStage = stages[index - 1] ?? stage;
  const barMaximum = Math.max(quota, ...stages.flatMap((item) => Object.values(item.voteTotals)));
  const options = sortByOutcome(poll.options, tally).filter(
    ({ id }) => findExclusionIndex(tally, id) >= index,
  );

  function getStatus(optionId: string): CandidateStatus | undefined {
    if (findExclusionIndex(tally, optionId) === index) return 'excluded';
    const electionIndex = findElectionIndex(tally, optionId);
    if (electionIndex !== -1 && electionIndex <= index) return isClosed ? 'elected' : 'leading';
    return index === lastIndex && tally.tiedIds.includes(optionId) ? 'tied' : undefined;
  }

  return (
    <Card>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          color="primary"
          background="primaryContainer"
          label={t('seats.stv.previousRound')}
          isDisabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
        <AppText variant="label" fill align="center">
          {t('seats.stv.round', { round: index + 1, total: stages.length })}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="primary"
          background="primaryContainer"
          label={t('seats.stv.nextRound')}
          isDisabled={index === lastIndex}
          onPress={() => setRequestedIndex(index + 1)}
        />
      </Row>
      <AppText color="neutral" aria-live="polite">
        {describeStage(poll, tally, index)}
      </AppText>
      {options.map(({ id, label }) => (
        <CandidateBar
          key={id}
          label={label}
          valueText={formatTotal(stage.voteTotals[id] ?? 0, previousStage.voteTotals[id] ?? 0)}
          share={(stage.voteTotals[id] ?? 0) / barMaximum}
          markerShare={quota / barMaximum}
          status={getStatus(id)}
        />
      ))}
      {truncateToHundredths(stage.nonTransferableTotal) > 0 && (
        <SpreadRow>
          <Caption>{t('results.exhausted')}</Caption>
          <Caption>
            {formatTotal(stage.nonTransferableTotal, previousStage.nonTransferableTotal)}
          </Caption>
        </SpreadRow>
      )}
      <Caption>{t('seats.stv.quotaLine', { quota })}</Caption>
      {children}
    </Card>
  );
}
