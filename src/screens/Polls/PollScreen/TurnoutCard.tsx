import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { Badge } from '../../../components/graphics/Badge';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { formatPercent } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { getShare } from '../../../utils/numbers';
import { describeQuorum, formatTurnout, getTurnout } from '../turnout';

function BallotSources({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  if (!poll.results) {
    const counts = { appCount: poll.ballotCount, issuedCount: poll.issuedPaperCount };
    return <Caption>{t('paperBallots.openSources', counts)}</Caption>;
  }
  const { ballotCount, paperCount, spoiledCount } = poll.results;
  return (
    <Caption>
      {joinDetails(
        t('paperBallots.sources', { appCount: ballotCount - paperCount, paperCount }),
        spoiledCount > 0 && t('paperBallots.spoiled', { spoiledCount }),
      )}
    </Caption>
  );
}

export function TurnoutCard({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const { eligibleCount, requiredBallotCount } = poll;
  const turnout = getTurnout(poll);
  const share = getShare(turnout, eligibleCount);
  const quorumShare =
    requiredBallotCount === null
      ? undefined
      : Math.min(1, getShare(requiredBallotCount, eligibleCount));
  const quorumRule = describeQuorum(poll);

  return (
    <Card>
      <SpreadRow>
        <AppText variant="label">{formatTurnout(poll, turnout)}</AppText>
        {poll.results?.quorumReached ? (
          <Badge tone="green" icon="check" label={t('results.quorumReached')} />
        ) : (
          <Caption>{t('results.turnoutShare', { share: formatPercent(share, 1) })}</Caption>
        )}
      </SpreadRow>
      <ProgressBar share={share} markerShare={quorumShare} />
      {poll.issuedPaperCount > 0 && poll.status !== 'cancelled' && <BallotSources poll={poll} />}
      {quorumRule && <Caption>{quorumRule}</Caption>}
    </Card>
  );
}
