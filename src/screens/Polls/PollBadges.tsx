import { useTranslation } from 'react-i18next';
import type { PollStatus, PollSummary } from '../../api/schema';
import { Badge } from '../../components/graphics/Badge';
import { Row } from '../../components/layout/Flex';
import { Caption } from '../../components/text/AppText';
import { useOfflineClock } from '../../hooks/useOfflineClock';
import { formatDateTime, formatShortDate, formatTimeLeft } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';
import { isWithinNextDay } from '../../utils/dates';
import { POLL_KINDS } from './kinds';
import { describeCancellation } from './turnout';

/** Offline, a stored poll counts as closed once its closing time has passed. */
export function usePollStatus({ status, closesAt }: PollSummary): PollStatus {
  const { hasPassedOffline } = useOfflineClock();
  return (status === 'draft' || status === 'open') && hasPassedOffline(closesAt)
    ? 'closed'
    : status;
}

export function PollDeadline({ poll, hasTime }: { poll: PollSummary; hasTime?: boolean }) {
  const { t } = useTranslation();
  const status = usePollStatus(poll);
  const formatDate = hasTime ? formatDateTime : formatShortDate;
  const closesLabel = t('polls.closes', { date: formatDate(poll.closesAt) });

  switch (status) {
    case 'draft':
      if (poll.meetingId) return <Caption>{t('meetingVotes.atMeeting')}</Caption>;
      return <Caption>{t('polls.opens', { date: formatDate(poll.opensAt) })}</Caption>;
    case 'cancelled':
      return (
        <Badge
          tone="red"
          label={poll.meetingId ? describeCancellation(poll) : t('polls.cancelled')}
        />
      );
    case 'counting':
      return <Badge tone="amber" icon="timer-sand" label={t('paperCount.status')} />;
    case 'closed':
      return <Caption>{t('polls.closedAt', { date: formatDate(poll.closesAt) })}</Caption>;
    case 'open':
      if (poll.meetingId) {
        return <Badge tone="red" icon="access-point" label={t('meetingVotes.voting')} />;
      }
      if (!isWithinNextDay(poll.closesAt)) return <Caption>{closesLabel}</Caption>;
      return (
        <Badge
          tone="red"
          icon="clock-outline"
          label={hasTime ? closesLabel : formatTimeLeft(poll.closesAt)}
        />
      );
  }
}

export function PollBadges({ poll, kindDetail }: { poll: PollSummary; kindDetail?: string }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      <Badge
        icon={POLL_KINDS[poll.kind].icon}
        label={joinDetails(t(`pollKinds.${poll.kind}.name`), kindDetail)}
      />
      {poll.anonymous && <Badge tone="blue" icon="incognito" label={t('polls.anonymous')} />}
    </Row>
  );
}
