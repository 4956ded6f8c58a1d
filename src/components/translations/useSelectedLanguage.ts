import { useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import type { Language } from '../../api/schema';
import { LANGUAGES } from '../../i18n/languages';
import { getTranslationName } from '../../utils/translationValues';

/** The selected tab, with null for the original. A failed validation selects a tab with an error. */
export function useSelectedLanguage<Values extends FieldValues>(control: Control<Values>) {
  const [language, selectLanguage] = useState<Language | null>(null);
  const { errors, submitCount } = useFormState({ control });
  const invalidLanguages = Object.keys(errors).map(
    (name) => LANGUAGES.find((candidate) => getTranslationName(candidate) === name) ?? null,
  );
  const [firstInvalidLanguage] = invalidLanguages;
  const isInvalid = invalidLanguages.includes(language);

  const validationKey = `${submitCount}:${invalidLanguages.length > 0}`;
  const [handledValidationKey, setHandledValidationKey] = useState(validationKey);
  if (validationKey !== handledValidationKey) {
    setHandledValidationKey(validationKey);
    if (!isInvalid && firstInvalidLanguage !== undefined) selectLanguage(firstInvalidLanguage);
  }

  return { language, selectLanguage, isInvalid };
}
