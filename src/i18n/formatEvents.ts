import type { EventSummary } from '../api/schema';
import { formatShortDate, formatTimeRange } from './formatDates';
import { i18n } from './index';
import { joinDetails } from './joinDetails';

export function formatEventTime({ startDate, endDate, startsAt, endsAt }: EventSummary): string {
  if (!startDate || !endDate) return formatTimeRange(startsAt, endsAt);
  return joinDetails(
    i18n.t('events.allDay'),
    startDate !== endDate && `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
  );
}
