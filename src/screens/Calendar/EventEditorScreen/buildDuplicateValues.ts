import dayjs from 'dayjs';
import type { EventDetail } from '../../../api/schema';
import { addWeeks, countWeeksUntilFuture, formatCalendarDate } from '../../../utils/dates';
import { getLocalStart } from '../../../utils/events';
import { convertToEventValues, type EventValues } from './eventForm';

/** A single new event with the content of `event`, but without its attachments. */
export function buildDuplicateValues(event: EventDetail): EventValues {
  const values = convertToEventValues(event);
  const weekCount = countWeeksUntilFuture(getLocalStart(event));
  return {
    ...values,
    ...addWeeks(values, weekCount),
    startDate: formatCalendarDate(dayjs(values.startDate).add(weekCount, 'week')),
    endDate: formatCalendarDate(dayjs(values.endDate).add(weekCount, 'week')),
  };
}
