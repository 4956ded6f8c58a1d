import type { EventSummary, SeriesSummary } from '../api/schema';
import { formatCalendarDate, getLastDate } from '../utils/dates';
import { formatLongDate, formatShortDate, formatTime, formatTimeRange } from './formatDates';
import { joinDetails } from './joinDetails';
import { i18n } from './index';

export function formatEventTime({ startDate, endDate, startsAt, endsAt }: EventSummary): string {
  if (!startDate || !endDate) return formatTimeRange(startsAt, endsAt);
  return joinDetails(
    i18n.t('events.allDay'),
    startDate !== endDate && `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
  );
}

/** Names each date once. A timed event of several days has a line for its start and for its end. */
export function listScheduleLines(event: EventSummary): { date: string; time: string }[] {
  const { startDate, endDate, startsAt, endsAt } = event;
  if (startDate && endDate) {
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    return [{ date: dates.map(formatLongDate).join(' – '), time: i18n.t('events.allDay') }];
  }
  if (formatCalendarDate(startsAt) === getLastDate(endsAt)) {
    return [{ date: formatLongDate(startsAt), time: formatTimeRange(startsAt, endsAt) }];
  }
  return [
    {
      date: formatLongDate(startsAt),
      time: joinDetails(i18n.t('events.starts'), formatTime(startsAt)),
    },
    { date: formatLongDate(endsAt), time: joinDetails(i18n.t('events.ends'), formatTime(endsAt)) },
  ];
}

export function formatFrequency({ frequency, interval }: SeriesSummary): string {
  if (interval === 1) return i18n.t(`series.frequencies.${frequency}`);
  return i18n.t(`series.intervals.${frequency}`, { count: interval });
}

export function formatGuestCount(count = 0): string {
  return count > 0 ? i18n.t('guests.count', { count }) : '';
}
