import { LIMITS } from '../../../api/limits';
import type { EventDetail, EventTextResponse } from '../../../api/schema';
import { i18n } from '../../../i18n';
import {
  buildTextContent,
  readTextValues,
  restoreOriginal,
  type TextValues,
  type TranslatedField,
} from '../../../utils/translationValues';

export function listEventTextFields(text: EventTextResponse): TranslatedField[] {
  const limits = LIMITS.EventTranslationRequest;
  return [
    {
      key: 'title',
      kind: 'title',
      label: i18n.t('common.title'),
      original: text.title,
      limits: limits.title,
    },
    {
      key: 'location',
      kind: 'line',
      label: i18n.t('translations.location'),
      original: text.location,
      limits: limits.location,
    },
    {
      key: 'description',
      kind: 'formatted',
      label: i18n.t('translations.description'),
      original: text.description,
      limits: limits.description,
    },
  ];
}

function pickTexts({ title = '', location = '', description = '' }: Partial<EventTextResponse>) {
  return { title, location, description };
}

/** Returns the original texts too, because `event` holds those of the organizer's language. */
export function readEventTextValues(event: EventDetail): EventTextResponse & TextValues {
  const original = pickTexts(restoreOriginal(event));
  return { ...original, ...readTextValues(event, listEventTextFields(original), pickTexts) };
}

export function buildEventTextContent(values: EventTextResponse & TextValues) {
  return buildTextContent(values, listEventTextFields(values), pickTexts);
}
