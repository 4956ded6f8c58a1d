import dayjs from 'dayjs';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { EventCreate } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { buildEveningSpan, formatCalendarDate, getLastDate } from '../../../utils/dates';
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
