import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../../api/schema';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { OutboxStatus } from '../../../components/content/OutboxStatus';
import { AvatarStack } from '../../../components/graphics/AvatarStack';
import { Badge } from '../../../components/graphics/Badge';
import { Icon } from '../../../components/graphics/Icon';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { AnswerTile, AnswerTileRow } from '../../../components/inputs/AnswerTile';
import { Card } from '../../../components/layout/Card';
import { Row, SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsArchived } from '../../../hooks/useCommunities';
import { formatGuestCount } from '../../../i18n/formatEvents';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { getFreeCapacity, hasEndedLocally, hasStarted, isEventFull } from '../../../utils/events';
import { RSVP_CHOICES } from '../rsvpChoices';
import { GuestRow } from './GuestRow';
import { TaskSection } from './TaskSection';
import { useOwnRsvp } from './useOwnRsvp';
import { WaitlistBanner } from './WaitlistBanner';

function AttendanceCard({ event, isClosed }: { event: EventDetail; isClosed: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goingCount, guestCount, waitlistCount, unansweredCount, firstAttendees } = event;
  // The other members see the waitlist in its banner.
  const showsWaitlist = event.myAnswer === 'going' && waitlistCount > 0 && !isClosed;
  const details = joinDetails(
    formatGuestCount(guestCount),
    showsWaitlist && t('waitlist.waitingCount', { count: waitlistCount }),
    unansweredCount && !isClosed
      ? t('attendees.unansweredCount', { count: unansweredCount })
      : null,
  );
  const capacity = isClosed ? null : event.capacity;
  return (
    <Card onPress={() => navigation.navigate('Attendees', { eventId: event.id })}>
      <SpreadRow>
        <Row gap={4}>
          <AvatarStack users={firstAttendees} />
          <AppText variant="label" style={styles.goingCount}>
            {t('events.goingCount', { count: goingCount })}
          </AppText>
        </Row>
        {capacity === null && <Icon name="chevron-right" color="neutral" />}
        {capacity !== null && isEventFull(event) && <Badge tone="amber" label={t('events.full')} />}
        {capacity !== null && !isEventFull(event) && (
          <Caption>{t('events.spotsLeft', { count: getFreeCapacity(event) })}</Caption>
        )}
      </SpreadRow>
      {capacity !== null && (
        <ProgressBar color="green" share={(goingCount + guestCount) / capacity} />
      )}
      {details !== '' && <Caption>{details}</Caption>}
    </Card>
  );
}

export function RsvpSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const rsvp = useOwnRsvp(event);
  const { queuedRsvp, pendingAnswer } = rsvp;
  const isArchived = useIsArchived(event.communityId);
  const isClosed = isArchived || event.status === 'cancelled' || hasEndedLocally(event);

  return (
    <>
      {isArchived && <ArchivedNotice />}
      {!isClosed && <SectionTitle title={t('events.rsvpQuestion')} />}
      <AnswerTileRow>
        {RSVP_CHOICES.map(({ answer, countField, icon, tone }) => (
          <AnswerTile
            key={answer}
            icon={answer === pendingAnswer ? 'clock-outline' : icon}
            tone={answer === pendingAnswer ? 'neutral' : tone}
            label={t(`events.answers.${answer}`)}
            detail={formatNumber(event[countField])}
            isChecked={answer === rsvp.answer}
            isDisabled={isClosed}
            onPress={() => rsvp.chooseAnswer(answer)}
          />
        ))}
      </AnswerTileRow>
      {!isClosed && rsvp.hasGuestChoice && (
        <GuestRow
          guestCount={rsvp.guestCount}
          maximum={event.maxGuestsPerMember}
          onChange={rsvp.setGuestCount}
        />
      )}
      {!isClosed && !hasStarted(event) && <WaitlistBanner event={event} rsvp={rsvp} />}
      {queuedRsvp && <OutboxStatus item={queuedRsvp} />}
      <AttendanceCard event={event} isClosed={isClosed} />
      <TaskSection event={event} isClosed={isClosed} />
    </>
  );
}

const styles = StyleSheet.create({
  goingCount: { marginHorizontal: 4 },
});
