import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '../../api/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDateParts } from '../../i18n/formatDates';
import { formatEventTime } from '../../i18n/formatEvents';
import { joinDetails } from '../../i18n/joinDetails';
import { isEventFull } from '../../utils/events';
import { Badge } from '../graphics/Badge';
import { DateTile } from '../graphics/Tile';
import { ListRow } from '../layout/ListRow';

function renderBadge(event: EventSummary, t: TFunction) {
  if (event.status === 'cancelled') return <Badge tone="red" label={t('events.cancelled')} />;
  if (event.myAnswer === 'going') return <Badge tone="green" label={t('events.answers.going')} />;
  if (event.myAnswer === 'waitlisted') {
    return <Badge tone="amber" label={t('events.answers.waitlisted')} />;
  }
  if (isEventFull(event)) return <Badge tone="amber" label={t('events.full')} />;
  if (event.myAnswer === 'maybe') return <Badge tone="amber" label={t('events.answers.maybe')} />;
  return null;
}

type EventRowProps = { event: EventSummary; communityName?: string };

export function EventRow({ event, communityName }: EventRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastsFullDay = event.allDay || dayjs(event.endsAt).diff(event.startsAt, 'day') > 0;
  const time = lastsFullDay
    ? formatEventTime(event)
    : formatDateParts(event.startsAt, { weekday: 'short', hour: 'numeric', minute: '2-digit' });
  return (
    <ListRow
      leading={
        <DateTile
          date={event.startDate ?? event.startsAt}
          tone={event.status === 'cancelled' ? 'neutral' : 'green'}
        />
      }
      title={event.title}
      subtitle={joinDetails(communityName, time, event.location)}
      badge={renderBadge(event, t)}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
