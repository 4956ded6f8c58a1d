import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { Recurrence } from '../../../api/schema';
import { formatCalendarDate } from '../../../utils/dates';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { addFieldError, findIntegerRangeError } from '../../../utils/validation';

const DEFAULT_MONTH_COUNT = 3;

export function findIntervalError(interval: string): string | undefined {
  return findIntegerRangeError(interval, LIMITS.Recurrence.interval);
}

export const RECURRENCE_SCHEMA = z
  .object({
    frequency: z.enum(['none', 'weekly', 'monthly']),
    interval: z.string(),
    // Monday is 1. An empty list stands for the weekday of the start.
    weekdays: z.array(z.number()),
    monthlyPattern: z.enum(['date', 'weekday', 'last_weekday']),
    until: z.string(),
    excludedDates: z.array(z.string()),
  })
  .superRefine(({ frequency, interval }, context) =>
    addFieldError(context, ['interval'], frequency !== 'none' && findIntervalError(interval)),
  );

export type RecurrenceValues = z.infer<typeof RECURRENCE_SCHEMA>;

export const NO_RECURRENCE: RecurrenceValues = {
  frequency: 'none',
  interval: '1',
  weekdays: [],
  monthlyPattern: 'date',
  until: '',
  excludedDates: [],
};

export function getDefaultUntil(startDate: string): string {
  return formatCalendarDate(dayjs(startDate).add(DEFAULT_MONTH_COUNT, 'month'));
}

/** Returns a function that converts the form's values to a rule in the device's time zone. */
export function useRecurrenceBuilder() {
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  return function buildRecurrence({ frequency, ...values }: RecurrenceValues): Recurrence | null {
    if (frequency === 'none') return null;
    const interval = parseNonNegativeInteger(values.interval).value ?? 1;
    return { ...values, frequency, interval, timeZone };
  };
}
