import { LIMITS } from '../../../api/limits';
import type { OptionContent, PollDetail, PollTranslation } from '../../../api/schema';
import { i18n } from '../../../i18n';
import {
  buildTextContent,
  readTextValues,
  type TextsByKey,
  type TextValues,
  type TranslatedField,
} from '../../../utils/translationValues';

export type PollWording = { question: string; description: string; options: OptionContent[] };

// An index would give an option its neighbour's translation after another option is removed.
const getOptionKey = (option: OptionContent) => option.translationKey || option.label;
const getLabelKey = (option: OptionContent) => `label:${getOptionKey(option)}`;
const getDescriptionKey = (option: OptionContent) => `description:${getOptionKey(option)}`;

function listOptionFields(option: OptionContent): TranslatedField[] {
  const { label, description = '' } = option;
  const limits = LIMITS.OptionTranslationRequest;
  if (!label) return [];
  return [
    {
      key: getLabelKey(option),
      kind: 'option',
      label: i18n.t('translations.optionLabel', { label }),
      original: label,
      limits: limits.label,
    },
    {
      key: getDescriptionKey(option),
      kind: 'multiline',
      label: i18n.t('translations.optionDescription', { label }),
      original: description,
      limits: limits.description,
    },
  ];
}

export function listPollTextFields({
  question,
  description,
  options,
}: PollWording): TranslatedField[] {
  const limits = LIMITS.PollTranslationRequest;
  return [
    {
      key: 'question',
      kind: 'title',
      label: i18n.t('pollEditor.question'),
      original: question,
      limits: limits.question,
    },
    ...options.flatMap(listOptionFields),
    {
      key: 'description',
      kind: 'formatted',
      label: i18n.t('translations.description'),
      original: description,
      limits: limits.description,
    },
  ];
}

function readTexts(translation: PollTranslation, options: OptionContent[]): TextsByKey {
  const texts: TextsByKey = {
    question: translation.question,
    description: translation.description,
  };
  options.forEach((option, index) => {
    texts[getLabelKey(option)] = translation.options[index]?.label;
    texts[getDescriptionKey(option)] = translation.options[index]?.description;
  });
  return texts;
}

export function readPollTextValues(originalPoll: PollDetail): TextValues {
  return readTextValues(originalPoll, listPollTextFields(originalPoll), (translation) =>
    readTexts(translation, originalPoll.options),
  );
}

export function buildPollTextContent(values: TextValues, wording: PollWording) {
  return buildTextContent(values, listPollTextFields(wording), (texts) => ({
    question: texts.question ?? '',
    description: texts.description ?? '',
    options: wording.options.map((option) => ({
      label: texts[getLabelKey(option)] ?? '',
      description: texts[getDescriptionKey(option)] ?? '',
    })),
  }));
}
