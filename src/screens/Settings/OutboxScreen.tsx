import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../api/events';
import { OutboxStatus } from '../../components/content/OutboxStatus';
import { Card } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutbox } from '../../reducers/outbox';

/** Read from the cache, so that the title is purged together with a lost membership. */
function EventTitle({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { currentData: event } = eventsApi.endpoints.getEvent.useQueryState(eventId);
  return event?.title ?? t('contentTypes.event');
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useAppSelector(selectOutbox);
  return (
    <Screen header={<Header title={t('outbox.title')} />}>
      <ScrollBody>
        {items.map((item) => (
          <Card key={item.id} gap={2}>
            <Caption>
              {item.kind === 'post' ? (
                t('contentTypes.post')
              ) : (
                <EventTitle eventId={item.eventId} />
              )}
            </Caption>
            <UserText>
              {item.kind === 'post' ? item.body : t(`events.answers.${item.answer}`)}
            </UserText>
            <OutboxStatus item={item} />
          </Card>
        ))}
        {items.length === 0 && (
          <EmptyState
            icon="check-bold"
            tone="green"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
