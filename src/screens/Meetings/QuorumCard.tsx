import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../api/schema';
import { Badge } from '../../components/graphics/Badge';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { Card } from '../../components/layout/Card';
import { SpreadRow } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { getShare } from '../../utils/numbers';
import { describeAttendance } from '../Polls/turnout';

export function QuorumBadge({ isReached }: { isReached: boolean | null }) {
  const { t } = useTranslation();
  if (isReached === null) return null;
  if (isReached) return <Badge tone="green" icon="check" label={t('attendance.quorum')} />;
  return <Badge tone="amber" icon="alert-outline" label={t('results.noQuorum')} />;
}

export function QuorumCard({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const { presentCount, proxyCount, eligibleCount, quorumCount, quorumReached } = meeting;
  const voterCount = presentCount + proxyCount;
  const totalKey =
    meeting.electorate === 'households' ? 'attendance.householdTotal' : 'attendance.voterTotal';

  return (
    <Card>
      <SpreadRow>
        <AppText variant="title">{t(totalKey, { voterCount, eligibleCount })}</AppText>
        <QuorumBadge isReached={quorumReached} />
      </SpreadRow>
      <ProgressBar
        color={quorumReached === false ? 'amber' : 'green'}
        share={getShare(voterCount, eligibleCount)}
        markerShare={quorumCount ? Math.min(1, getShare(quorumCount, eligibleCount)) : undefined}
      />
      <Caption>{describeAttendance(meeting)}</Caption>
    </Card>
  );
}
