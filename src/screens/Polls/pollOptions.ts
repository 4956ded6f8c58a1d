import type { OptionContent, PollDetail } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatShortDate, formatTimeRange } from '../../i18n/formatDates';

export function getSlotDate(option: OptionContent): string {
  return option.date ?? option.startsAt ?? '';
}

export function formatSlotTime({ startsAt, endsAt }: OptionContent): string {
  return startsAt && endsAt ? formatTimeRange(startsAt, endsAt) : i18n.t('events.allDay');
}

export function formatOption(option: OptionContent): string {
  const date = getSlotDate(option);
  if (!date) return option.label;
  if (option.date) return formatShortDate(date);
  return i18n.t('time.dateAndTime', { date: formatShortDate(date), time: formatSlotTime(option) });
}

export function getOptionLabel(poll: PollDetail, optionId: string): string {
  const option = poll.options.find(({ id }) => id === optionId);
  return option ? formatOption(option) : '';
}
