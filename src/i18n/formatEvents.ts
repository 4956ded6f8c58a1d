import type { EventSummary } from '../api/schema';
import { formatShortDate, formatTimeRange } from './formatDates';
import { joinDetails } from './joinDetails';
import { i18n } from './index';

export function formatEventTime({ startDate, endDate, startsAt, endsAt }: EventSummary): string {
  if (!startDate || !endDate) return formatTimeRange(startsAt, endsAt);
  return joinDetails(
    i18n.t('events.allDay'),
    startDate !== endDate && `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
  );
}
