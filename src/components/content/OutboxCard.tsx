import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../api/events';
import type { OutboxItem, QueuedRsvp } from '../../reducers/outbox';
import { Card } from '../layout/Card';
import { AppText, Caption } from '../text/AppText';
import { UserText } from '../text/UserText';
import { OutboxStatus } from './OutboxStatus';

function RsvpContent({ rsvp }: { rsvp: QueuedRsvp }) {
  const { t } = useTranslation();
  // Read from the cache, so that the title is purged together with a lost membership.
  const { currentData: event } = eventsApi.endpoints.getEvent.useQueryState(rsvp.eventId);
  return (
    <>
      <Caption>{event?.title ?? t('contentTypes.event')}</Caption>
      <AppText>{t(`events.answers.${rsvp.answer}`)}</AppText>
    </>
  );
}

export function OutboxCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  return (
    <Card gap={2}>
      {item.kind === 'rsvp' ? (
        <RsvpContent rsvp={item} />
      ) : (
        <>
          <Caption>{t(`contentTypes.${item.kind}`)}</Caption>
          {item.kind === 'thread' && <UserText variant="label">{item.title}</UserText>}
          <UserText>{item.body}</UserText>
        </>
      )}
      <OutboxStatus item={item} />
    </Card>
  );
}
