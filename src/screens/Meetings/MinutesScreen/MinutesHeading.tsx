import { useTranslation } from 'react-i18next';
import type { Minutes } from '../../../api/schema';
import { Badge } from '../../../components/graphics/Badge';
import { Column, Row } from '../../../components/layout/Flex';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { formatShortDate, formatTimeRange } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { CountTiles } from '../../Roster/CountTiles';
import { QuorumBadge } from '../QuorumCard';

export function MinutesHeading({ minutes }: { minutes: Minutes }) {
  const { t } = useTranslation();
  const { attendance, quorumCount, startedAt } = minutes;
  const polls = minutes.items.flatMap((item) => item.polls);
  const heldCount = polls.filter(({ status }) => status !== 'cancelled').length;
  return (
    <>
      <Column gap={6}>
        <Row wrap gap={6}>
          {minutes.finalizedAt ? (
            <Badge tone="green" icon="lock-outline" label={t('minutes.final')} />
          ) : (
            <Badge tone="amber" icon="pencil-outline" label={t('minutes.draft')} />
          )}
          <QuorumBadge isReached={attendance.quorumReached} />
        </Row>
        <UserText variant="headline">{minutes.title}</UserText>
        <Caption>
          {joinDetails(
            formatShortDate(startedAt),
            formatTimeRange(startedAt, minutes.endedAt),
            minutes.location,
            t('minutes.chair', { name: formatUserName(minutes.chair) }),
          )}
        </Caption>
      </Column>
      <CountTiles
        tiles={[
          { tone: 'green', label: t('minutes.present'), count: attendance.presentCount },
          { tone: 'blue', label: t('minutes.byProxy'), count: attendance.proxyCount },
          {
            tone: 'primary',
            label: t('minutes.votesHeld', { count: heldCount }),
            count: heldCount,
          },
        ]}
      />
      <Caption>
        {joinDetails(
          t('minutes.eligible', { eligibleCount: attendance.eligibleCount }),
          quorumCount !== null && t('attendance.quorumRule', { quorumCount }),
        )}
      </Caption>
    </>
  );
}
