import dayjs from 'dayjs';
import type { QuietHoursSetting } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatTimeRange } from '../../i18n/formatDates';

/** Converts HH:MM:SS into an instant that has this wall-clock time on the device. */
export function convertTimeToInstant(time: string): string {
  // A fixed date on which no time zone changes its offset.
  return dayjs(`2025-01-15T${time}`).toISOString();
}

export function describeQuietHours({ window: quietWindow }: QuietHoursSetting): string {
  if (!quietWindow) return i18n.t('settings.channels.off');
  return formatTimeRange(
    convertTimeToInstant(quietWindow.quietStart),
    convertTimeToInstant(quietWindow.quietEnd),
  );
}
