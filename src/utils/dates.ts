import dayjs from 'dayjs';

export function formatCalendarDate(date: dayjs.ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** A span that ends at midnight does not include the day that starts then. */
export function getLastDate(endsAt: dayjs.ConfigType): string {
  return formatCalendarDate(dayjs(endsAt).subtract(1, 'second'));
}

export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

export function isWithinNextDay(instant: string): boolean {
  return dayjs().isBefore(instant) && dayjs(instant).diff(dayjs(), 'hour') < 24;
}

export type TimeSpan = { startsAt: string; endsAt: string };

/** The default time of a meeting: 19:00 to 20:30 on `date`, in the device's time zone. */
export function buildEveningSpan(date: dayjs.ConfigType): TimeSpan {
  const start = dayjs(date).hour(19).startOf('hour');
  return { startsAt: start.toISOString(), endsAt: start.add(90, 'minute').toISOString() };
}

/** Moves a span to a new start, and keeps its duration. */
export function moveSpan(span: TimeSpan, startsAt: string): TimeSpan {
  return {
    startsAt,
    endsAt: dayjs(startsAt).add(dayjs(span.endsAt).diff(span.startsAt)).toISOString(),
  };
}

/** Returns the smallest number of weeks that moves `start` into the future. */
export function countWeeksUntilFuture(start: dayjs.ConfigType): number {
  return dayjs().isBefore(start) ? 0 : dayjs().diff(start, 'week') + 1;
}

/** Keeps the weekday and the local time of day. */
export function addWeeks({ startsAt, endsAt }: TimeSpan, weekCount: number): TimeSpan {
  return {
    startsAt: dayjs(startsAt).add(weekCount, 'week').toISOString(),
    endsAt: dayjs(endsAt).add(weekCount, 'week').toISOString(),
  };
}
