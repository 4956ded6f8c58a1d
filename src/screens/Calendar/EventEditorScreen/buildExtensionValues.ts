import type { EventDetail, SeriesSummary } from '../../../api/schema';
import { convertToEventValues, type EventValues, moveEventValues } from './eventForm';
import { getDefaultUntil } from './recurrenceValues';

/** More dates for `series`, with the content and the local time of its occurrence `event`. */
export function buildExtensionValues(event: EventDetail, series: SeriesSummary): EventValues {
  const { frequency, interval, weekdays, monthlyPattern, extensionDate, precedingDates } = series;
  return {
    ...moveEventValues(convertToEventValues(event), precedingDates[0] ?? extensionDate),
    recurrence: {
      frequency,
      interval: String(interval),
      // A single weekday follows the start, which the organizer can still move.
      weekdays: weekdays.length > 1 ? weekdays : [],
      monthlyPattern,
      until: getDefaultUntil(extensionDate),
      excludedDates: precedingDates,
    },
  };
}
