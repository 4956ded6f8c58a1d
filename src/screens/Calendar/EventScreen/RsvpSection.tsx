import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail, RsvpAnswer } from '../../../api/schema';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { OutboxStatus } from '../../../components/content/OutboxStatus';
import { Avatar } from '../../../components/graphics/Avatar';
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
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatNumber } from '../../../i18n/formatNumbers';
import { itemQueued, selectQueuedRsvp } from '../../../reducers/outbox';
import { hasEndedLocally, isEventFull } from '../../../utils/events';
import { playConfirmationHaptic } from '../../../utils/feedback';
import { RSVP_CHOICES } from '../rsvpChoices';

function AttendanceCard({ event, isClosed }: { event: EventDetail; isClosed: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goingCount, firstAttendees } = event;
  const capacity = isClosed ? null : event.capacity;
  return (
    <Card onPress={() => navigation.navigate('Attendees', { eventId: event.id })}>
      <SpreadRow>
        <Row gap={4}>
          {firstAttendees.map(({ id, displayName }) => (
            <Avatar key={id} name={displayName} size={30} />
          ))}
          <AppText variant="label" style={styles.goingCount}>
            {t('events.goingCount', { count: goingCount })}
          </AppText>
        </Row>
        {capacity === null && <Icon name="chevron-right" color="neutral" />}
        {capacity !== null && isEventFull(event) && <Badge tone="amber" label={t('events.full')} />}
        {capacity !== null && !isEventFull(event) && (
          <Caption>{t('events.spotsLeft', { count: capacity - goingCount })}</Caption>
        )}
      </SpreadRow>
      {capacity !== null && <ProgressBar color="green" share={goingCount / capacity} />}
    </Card>
  );
}

export function RsvpSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedRsvp = useAppSelector((state) => selectQueuedRsvp(state, event.id));
  const pendingAnswer = queuedRsvp?.failureCode ? undefined : queuedRsvp?.answer;
  const isArchived = useIsArchived(event.communityId);
  const isClosed = isArchived || event.status === 'cancelled' || hasEndedLocally(event);

  function queueAnswer(answer: RsvpAnswer) {
    playConfirmationHaptic();
    dispatch(
      itemQueued({
        kind: 'rsvp',
        id: randomUUID(),
        eventId: event.id,
        subjectTitle: event.title,
        answer,
      }),
    );
  }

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
            isChecked={answer === (pendingAnswer ?? event.myAnswer)}
            isDisabled={isClosed}
            onPress={() => queueAnswer(answer)}
          />
        ))}
      </AnswerTileRow>
      {queuedRsvp && <OutboxStatus item={queuedRsvp} />}
      <AttendanceCard event={event} isClosed={isClosed} />
    </>
  );
}

const styles = StyleSheet.create({
  goingCount: { marginHorizontal: 4 },
});
