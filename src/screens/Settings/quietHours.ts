import dayjs from 'dayjs';
import type { QuietHoursSetting } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatTimeRange } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';

/** Converts HH:MM:SS into an instant that has this wall-clock time on the device. */
export function convertTimeToInstant(time: string): string {
  // A fixed date on which no time zone changes its offset.
  return dayjs(`2025-01-15T${time}`).toISOString();
}

export function convertInstantToTime(instant: string): string {
  return dayjs(instant).format('HH:mm');
}

export function describeQuietHours(
  { window: quietWindow }: QuietHoursSetting,
  deviceTimeZone: string | null,
): string {
  if (!quietWindow) return i18n.t('settings.channels.off');
  const timeRange = formatTimeRange(
    convertTimeToInstant(quietWindow.quietStart),
    convertTimeToInstant(quietWindow.quietEnd),
  );
  return joinDetails(timeRange, quietWindow.timeZone !== deviceTimeZone && quietWindow.timeZone);
}
