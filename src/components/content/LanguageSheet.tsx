import { useTranslation } from 'react-i18next';
import type { Language } from '../../api/schema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { languageChosen, selectLanguage } from '../../reducers/preferences';
import type { Choice } from '../inputs/ChoiceList';
import { ChoiceSheet } from '../overlays/ChoiceSheet';

export const LANGUAGE_CHOICES: Choice<Language>[] = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  return (
    <ChoiceSheet
      title={t('settings.language')}
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={(value) => dispatch(languageChosen(value))}
      onClose={onClose}
    />
  );
}
