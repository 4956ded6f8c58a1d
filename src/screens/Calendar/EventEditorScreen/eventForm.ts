import dayjs from 'dayjs';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { EventCreate } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatDateTime, formatShortDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { buildEveningSpan, formatCalendarDate, getLastDate } from '../../../utils/dates';
import type { MergeFields } from '../../../utils/merge';
import {
  addFieldError,
  buildOptionalNumberSchema,
  buildTextSchema,
} from '../../../utils/validation';

export const EVENT_SCHEMA = z
  .object({
    communityId: z.string(),
    title: buildTextSchema(LIMITS.EventCreate.title),
    location: buildTextSchema(LIMITS.EventCreate.location),
    description: buildTextSchema(LIMITS.EventCreate.description),
    capacity: buildOptionalNumberSchema(LIMITS.EventCreate.capacity),
    allDay: z.boolean(),
    startsAt: z.string(),
    endsAt: z.string(),
    startDate: z.string(),
    endDate: z.string(),
  })
  .superRefine(({ allDay, startsAt, endsAt, startDate, endDate }, context) => {
    const isValid = allDay ? endDate >= startDate : dayjs(endsAt).isAfter(startsAt);
    addFieldError(
      context,
      [allDay ? 'endDate' : 'endsAt'],
      !isValid && i18n.t('events.endBeforeStart'),
    );
  });

export type EventValues = z.infer<typeof EVENT_SCHEMA>;

export function buildEventValues(
  communityId: string,
  content: Partial<EventCreate> = {},
): EventValues {
  const defaultSpan = buildEveningSpan(content.startDate ?? dayjs().add(7, 'day'));
  const { startsAt, endsAt } =
    content.startsAt && content.endsAt && !content.allDay
      ? { startsAt: content.startsAt, endsAt: content.endsAt }
      : defaultSpan;
  return {
    communityId,
    title: content.title ?? '',
    location: content.location ?? '',
    description: content.description ?? '',
    capacity: String(content.capacity ?? ''),
    allDay: content.allDay ?? false,
    startsAt,
    endsAt,
    startDate: content.startDate ?? formatCalendarDate(startsAt),
    endDate: content.endDate ?? getLastDate(endsAt),
  };
}

function formatSchedule({ allDay, startsAt, endsAt, startDate, endDate }: EventValues): string {
  if (!allDay) return `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`;
  const dateRange = `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  return joinDetails(i18n.t('events.allDay'), dateRange);
}

export function buildEventMergeFields(): MergeFields<EventValues> {
  const schedule = { label: i18n.t('events.schedule'), formatValue: formatSchedule };
  return {
    communityId: null,
    title: { label: i18n.t('common.title'), formatValue: ({ title }) => title },
    location: { label: i18n.t('events.location'), formatValue: ({ location }) => location },
    description: {
      label: i18n.t('common.optionalDescription'),
      formatValue: ({ description }) => description,
    },
    capacity: { label: i18n.t('events.capacity'), formatValue: ({ capacity }) => capacity },
    allDay: schedule,
    startsAt: schedule,
    endsAt: schedule,
    startDate: schedule,
    endDate: schedule,
  };
}
