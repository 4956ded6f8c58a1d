import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail, PollLot } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Quote } from '../../../components/layout/Quote';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Notice } from '../../../components/states/Notice';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { copyText } from '../../../utils/clipboard';
import { getKindDefinition } from '../kinds';
import { formatLotInput, type LotDraw, verifyLots } from '../lots';
import { getOptionLabel } from '../pollOptions';

const LEFT_TO_RIGHT_MARK = '\u200e';

type LotSheetProps = { poll: PollDetail; lot: PollLot; onClose(): void };
type LotCheckProps = { seed: string; seedHash: string; draws: LotDraw[] };

function HexValue({ label, value }: { label: string; value: string }) {
  // Groups wrap and are easier to compare. The mark keeps their order in Arabic.
  const groups = LEFT_TO_RIGHT_MARK + value.replace(/.{8}(?=.)/g, '$& ');
  return (
    <Quote>
      <Caption variant="captionStrong">{label}</Caption>
      <AppText>{groups}</AppText>
    </Quote>
  );
}

function LotCheck({ seed, seedHash, draws }: LotCheckProps) {
  const { t } = useTranslation();
  const [isValid, setIsValid] = useState<boolean>();
  const check = useAction(async () => setIsValid(await verifyLots(seed, seedHash, draws)));

  if (isValid === undefined) return <Button label={t('lots.check')} onPress={check.run} />;
  if (!isValid) return <Notice icon="alert-outline" tone="red" message={t('lots.invalid')} />;
  const message = draws.length > 0 ? t('lots.valid') : t('lots.validWithoutDraw');
  return <Notice icon="check-circle" tone="green" message={message} />;
}

export function LotSheet({ poll, lot: { seed, seedHash }, onClose }: LotSheetProps) {
  const { t } = useTranslation();
  const { listLotDraws } = getKindDefinition(poll.kind).result;
  const draws = poll.results && listLotDraws ? listLotDraws(poll.results) : [];

  const copy = useAction(() => {
    const lines = [poll.question, `${t('lots.seedHash')}: ${seedHash}`];
    if (seed !== null) {
      const drawLines = draws.map(
        ({ tiedIds, drawnId }) =>
          `${formatLotInput(seed, tiedIds)} → ${drawnId} (${getOptionLabel(poll, drawnId)})`,
      );
      lines.push(`${t('lots.seed')}: ${seed}`, ...drawLines);
    }
    return copyText(lines.join('\n'));
  });

  return (
    <BottomSheet title={t('lots.title')} onClose={onClose}>
      <AppText variant="paragraph">
        {seed === null ? t('lots.openExplanation') : t('lots.closedExplanation')}
      </AppText>
      <HexValue label={t('lots.seedHash')} value={seedHash} />
      {seed !== null && (
        <>
          <HexValue label={t('lots.seed')} value={seed} />
          <LotCheck seed={seed} seedHash={seedHash} draws={draws} />
        </>
      )}
      <Button variant="tonal" icon="content-copy" label={t('lots.copy')} onPress={copy.run} />
    </BottomSheet>
  );
}
