import dayjs from 'dayjs';
import { getLastDate } from '../utils/dates';
import { capitalizeFirstLetter } from '../utils/text';
import { formatIntlDate } from './intl';
import { i18n } from './index';

/** An instant, or a calendar date as YYYY-MM-DD, which dayjs reads in the device's time zone. */
type DateInput = string | number | Date;

export function formatDateParts(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  return formatIntlDate(i18n.language, dayjs(date).toDate(), options);
}

export function isCurrentYear(date: DateInput): boolean {
  return dayjs().isSame(date, 'year');
}

function getYearOption(date: DateInput): Intl.DateTimeFormatOptions {
  return isCurrentYear(date) ? {} : { year: 'numeric' };
}

function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00a0');
}

export function formatTime(date: DateInput): string {
  return preventLineBreaks(formatDateParts(date, { hour: 'numeric', minute: '2-digit' }));
}

/** Omits the minutes of a full hour before AM or PM. */
function formatShortTime(date: DateInput): string {
  return formatTime(date).replace(/:00(?=\s)/, '');
}

export function formatShortDate(date: DateInput): string {
  const options = { month: 'short', day: 'numeric' } as const;
  return preventLineBreaks(formatDateParts(date, { ...options, ...getYearOption(date) }));
}

export function formatLongDate(date: DateInput): string {
  const options = { weekday: 'long', month: 'long', day: 'numeric' } as const;
  return capitalizeFirstLetter(formatDateParts(date, { ...options, ...getYearOption(date) }));
}

export function formatDateTime(date: DateInput): string {
  return i18n.t('time.dateAndTime', { date: formatShortDate(date), time: formatTime(date) });
}

export function formatTimeRange(start: DateInput, end: DateInput): string {
  const formatEndpoint = dayjs(start).isSame(getLastDate(end), 'day')
    ? formatShortTime
    : formatDateTime;
  return `${formatEndpoint(start)} – ${formatEndpoint(end)}`;
}

export function formatAge(date: DateInput): string {
  const minuteCount = dayjs().diff(date, 'minute');
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (minuteCount < 60) return i18n.t('time.minutesAgo', { count: minuteCount });
  const hourCount = dayjs().diff(date, 'hour');
  if (hourCount < 24) return i18n.t('time.hoursAgo', { count: hourCount });
  if (dayjs().subtract(1, 'day').isSame(date, 'day')) return i18n.t('time.yesterday');
  return formatShortDate(date);
}

export function formatTimeLeft(deadline: DateInput): string {
  const minuteCount = Math.max(1, dayjs(deadline).diff(dayjs(), 'minute'));
  if (minuteCount < 60) return i18n.t('time.minutesLeft', { count: minuteCount });
  return i18n.t('time.hoursLeft', { count: Math.floor(minuteCount / 60) });
}
