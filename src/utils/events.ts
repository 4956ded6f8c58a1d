import dayjs from 'dayjs';
import type { EventDetail, EventSummary } from '../api/schema';
import { formatCalendarDate, getLastDate } from './dates';

export const SERIES_SCOPES = ['this', 'following'] as const;

export function getFreeCapacity({ capacity, goingCount, guestCount }: EventSummary): number {
  return (capacity ?? Infinity) - goingCount - guestCount;
}

export function isEventFull(event: EventSummary): boolean {
  return getFreeCapacity(event) <= 0;
}

export function hasStarted(event: EventSummary): boolean {
  return !dayjs().isBefore(getLocalStart(event));
}

export function canChangeFollowing(event: EventDetail): boolean {
  return event.series !== null && !hasStarted(event);
}

/** `hasEnded` waits for the last time zone, but an all-day event ends at the viewer's midnight. */
export function hasEndedLocally({ hasEnded, endDate }: EventDetail): boolean {
  return hasEnded || (endDate !== null && dayjs().isAfter(endDate, 'day'));
}

/** `date` is YYYY-MM-DD in the device's time zone. */
export function occursOnDate(event: EventSummary, date: string): boolean {
  const firstDate = event.startDate ?? formatCalendarDate(event.startsAt);
  const lastDate = event.endDate ?? getLastDate(event.endsAt);
  return firstDate <= date && date <= lastDate;
}

/** An all-day event starts and ends at the viewer's midnight. */
export function getLocalStart({ startDate, startsAt }: EventSummary): dayjs.Dayjs {
  return dayjs(startDate ?? startsAt);
}

export function getLocalEnd({ endDate, endsAt }: EventSummary): dayjs.Dayjs {
  return endDate ? dayjs(endDate).add(1, 'day') : dayjs(endsAt);
}
