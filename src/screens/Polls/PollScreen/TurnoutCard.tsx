import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { Badge } from '../../../components/graphics/Badge';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { formatPercent } from '../../../i18n/formatNumbers';
import { getShare } from '../../../utils/numbers';

export function TurnoutCard({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const { ballotCount, eligibleCount } = poll.results ?? poll;
  const share = getShare(ballotCount, eligibleCount);
  const quorumShare = poll.quorumPercent === null ? undefined : poll.quorumPercent / 100;

  return (
    <Card>
      <SpreadRow>
        <AppText variant="label">{t('polls.turnout', { ballotCount, eligibleCount })}</AppText>
        {poll.results?.quorumReached ? (
          <Badge tone="green" icon="check" label={t('results.quorumReached')} />
        ) : (
          <Caption>{t('results.turnoutShare', { share: formatPercent(share, 1) })}</Caption>
        )}
      </SpreadRow>
      <ProgressBar share={share} markerShare={quorumShare} />
      {quorumShare !== undefined && (
        <Caption>{t('results.quorumRule', { share: formatPercent(quorumShare) })}</Caption>
      )}
    </Card>
  );
}
