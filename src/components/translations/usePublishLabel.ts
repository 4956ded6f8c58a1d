import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../i18n/languages';
import { findTranslation, type TextValues } from '../../utils/translationValues';

export function usePublishLabel<Values extends TextValues>(control: Control<Values>): string {
  const { t } = useTranslation();
  const count = useWatch({
    control,
    compute: (values: Values) =>
      1 + LANGUAGES.filter((language) => findTranslation(values, language)).length,
  });
  return count > 1 ? t('translations.publishInLanguages', { count }) : t('common.publish');
}
