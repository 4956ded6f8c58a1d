import dayjs from 'dayjs';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { EventCreate, EventDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatDateTime, formatShortDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { ATTACHMENT_CHANGES_SCHEMA } from '../../../utils/attachments';
import { COVER_SCHEMA } from '../../../utils/covers';
import { buildEveningSpan, formatCalendarDate, getLastDate } from '../../../utils/dates';
import { SERIES_SCOPES } from '../../../utils/events';
import type { MergeField, MergeFields } from '../../../utils/merge';
import {
  buildTranslationMergeFields,
  checkTranslations,
  NEW_TEXT_VALUES,
  TEXT_SCHEMA_FIELDS,
} from '../../../utils/translationValues';
import {
  addFieldError,
  buildOptionalNumberSchema,
  buildTextSchema,
  findIntegerRangeError,
} from '../../../utils/validation';
import { listEventTextFields, readEventTextValues } from './eventTranslations';
import { NO_RECURRENCE, RECURRENCE_SCHEMA } from './recurrenceValues';

const TASK_SCHEMA = z.object({
  taskId: z.string(),
  title: buildTextSchema(LIMITS.TaskRequest.title),
  slotCount: z
    .string()
    .superRefine((text, context) =>
      addFieldError(context, [], findIntegerRangeError(text, LIMITS.TaskRequest.slotCount)),
    ),
});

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
    recurrence: RECURRENCE_SCHEMA,
    editScope: z.enum(SERIES_SCOPES),
    maxGuestsPerMember: buildOptionalNumberSchema(LIMITS.EventCreate.maxGuestsPerMember),
    tasks: z.array(TASK_SCHEMA),
    cover: COVER_SCHEMA.nullable(),
    ...ATTACHMENT_CHANGES_SCHEMA.shape,
    ...TEXT_SCHEMA_FIELDS,
  })
  .superRefine((values, context) => checkTranslations(values, listEventTextFields(values), context))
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
    ...NEW_TEXT_VALUES,
    capacity: String(content.capacity ?? ''),
    maxGuestsPerMember: String(content.maxGuestsPerMember || ''),
    recurrence: NO_RECURRENCE,
    editScope: 'this',
    tasks: [],
    cover: content.cover ?? null,
    addedAttachments: [],
    removedAttachmentIds: [],
    allDay: content.allDay ?? false,
    startsAt,
    endsAt,
    startDate: content.startDate ?? formatCalendarDate(startsAt),
    endDate: content.endDate ?? getLastDate(endsAt),
  };
}

export function convertToEventValues(event: EventDetail): EventValues {
  return {
    ...buildEventValues(event.communityId, event),
    ...readEventTextValues(event),
    tasks: event.tasks.map(({ id, title, slotCount }) => ({
      taskId: id,
      title,
      slotCount: String(slotCount),
    })),
  };
}

/** Moves the event to `startDate`, and keeps its local times. */
export function moveEventValues(values: EventValues, startDate: string): EventValues {
  const oldDate = values.allDay ? values.startDate : formatCalendarDate(values.startsAt);
  const addOffset = (date: string) => dayjs(date).add(dayjs(startDate).diff(oldDate, 'day'), 'day');
  return {
    ...values,
    startsAt: addOffset(values.startsAt).toISOString(),
    endsAt: addOffset(values.endsAt).toISOString(),
    startDate,
    endDate: formatCalendarDate(addOffset(values.endDate)),
  };
}

function formatSchedule({ allDay, startsAt, endsAt, startDate, endDate }: EventValues): string {
  if (!allDay) return `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`;
  const dateRange = `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  return joinDetails(i18n.t('events.allDay'), dateRange);
}

function formatCover({ cover }: EventValues): string {
  if (!cover) return '';
  return cover.scene ? i18n.t(`covers.scenes.${cover.scene}`) : i18n.t('covers.photo');
}

export function buildEventMergeFields(): MergeFields<EventValues> {
  const formattedDescription: MergeField<EventValues> = {
    label: i18n.t('common.optionalDescription'),
    formatValue: ({ description }) => description,
    getContent: ({ description, textFormat }) => [description, textFormat],
  };
  const schedule = { label: i18n.t('events.schedule'), formatValue: formatSchedule };
  return {
    communityId: null,
    title: { label: i18n.t('common.title'), formatValue: ({ title }) => title },
    location: { label: i18n.t('events.location'), formatValue: ({ location }) => location },
    description: formattedDescription,
    textFormat: formattedDescription,
    ...buildTranslationMergeFields(),
    capacity: { label: i18n.t('events.capacity'), formatValue: ({ capacity }) => capacity },
    maxGuestsPerMember: {
      label: i18n.t('guests.limitLabel'),
      formatValue: ({ maxGuestsPerMember }) => maxGuestsPerMember,
    },
    tasks: {
      label: i18n.t('tasks.title'),
      formatValue: ({ tasks }) =>
        tasks.map(({ title, slotCount }) => joinDetails(title, slotCount)).join('\n'),
    },
    cover: {
      label: i18n.t('covers.title'),
      formatValue: formatCover,
      getContent: ({ cover }) => cover?.scene ?? cover?.imageId,
    },
    recurrence: null,
    editScope: null,
    addedAttachments: null,
    removedAttachmentIds: null,
    allDay: schedule,
    startsAt: schedule,
    endsAt: schedule,
    startDate: schedule,
    endDate: schedule,
  };
}
