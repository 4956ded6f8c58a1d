import dayjs from 'dayjs';
import type { EventSummary } from '../api/schema';
import { formatCalendarDate } from './dates';

export function isEventFull({ capacity, goingCount }: EventSummary): boolean {
  return capacity !== null && goingCount >= capacity;
}

/** `date` is YYYY-MM-DD in the device's time zone. */
export function occursOnDate(event: EventSummary, date: string): boolean {
  const firstDate = event.startDate ?? formatCalendarDate(event.startsAt);
  // An event that ends at midnight does not occur on the day that starts then.
  const lastDate = event.endDate ?? formatCalendarDate(dayjs(event.endsAt).subtract(1, 'second'));
  return firstDate <= date && date <= lastDate;
}
