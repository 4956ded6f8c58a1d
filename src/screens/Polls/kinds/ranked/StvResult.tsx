import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail, StvTally } from '../../../../api/schema';
import { TextLink } from '../../../../components/buttons/TextLink';
import { Card } from '../../../../components/layout/Card';
import { Notice } from '../../../../components/states/Notice';
import { AppText, Caption } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { formatOptionNames } from '../../seats/seatVerdict';
import { PagedRounds } from './PagedRounds';
import { StageCard } from './StageCard';
import {
  findElectionIndex,
  findExclusionIndex,
  sortByOutcome,
  STV_FRACTION_DIGITS,
} from './stages';

type StvResultProps = { poll: PollDetail; tally: StvTally };

function StagesTable({ poll, tally }: StvResultProps) {
  const { t } = useTranslation();
  const optionRows = sortByOutcome(poll.options, tally).map(({ id, label }) => ({
    heading: <AppText variant={tally.winnerIds.includes(id) ? 'label' : 'body'}>{label}</AppText>,
    cells: tally.stages.map(({ voteTotals }, index) => {
      const isElected = findElectionIndex(tally, id) === index;
      const isExcluded = findExclusionIndex(tally, id) <= index;
      return (
        <AppText
          key={index}
          variant={isElected ? 'captionStrong' : 'caption'}
          color={isElected ? 'primary' : 'text'}
        >
          {isExcluded ? '–' : formatNumber(voteTotals[id] ?? 0, STV_FRACTION_DIGITS)}
        </AppText>
      );
    }),
  }));
  const nonTransferableRow = {
    heading: <AppText color="neutral">{t('seats.stv.nonTransferable')}</AppText>,
    cells: tally.stages.map(({ nonTransferableTotal }, index) => (
      <Caption key={index}>{formatNumber(nonTransferableTotal, STV_FRACTION_DIGITS)}</Caption>
    )),
  };
  return (
    <Card>
      <PagedRounds
        roundCount={tally.stages.length}
        visibleRoundCount={2}
        rows={[...optionRows, nonTransferableRow]}
      />
    </Card>
  );
}

export function StvResult({ poll, tally }: StvResultProps) {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);
  return (
    <>
      {tally.tiedIds.length > 0 && (
        <Notice
          icon="scale-balance"
          tone="amber"
          message={t('lots.liveTie', { names: formatOptionNames(poll, tally.tiedIds) })}
        />
      )}
      <StageCard poll={poll} tally={tally}>
        {!isTableShown && (
          <TextLink label={t('seats.stv.showTable')} onPress={() => setIsTableShown(true)} />
        )}
      </StageCard>
      {isTableShown && <StagesTable poll={poll} tally={tally} />}
    </>
  );
}
