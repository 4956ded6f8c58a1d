import { useTranslation } from 'react-i18next';
import type { Language, LanguageUsage } from '../../api/schema';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { isolateDirection } from '../../utils/text';
import { Notice } from '../states/Notice';

export function OutdatedTranslationsNotice({ languages }: { languages: Language[] }) {
  const { t } = useTranslation();
  if (languages.length === 0) return null;
  const names = languages.map((language) => isolateDirection(LANGUAGE_NAMES[language])).join(' · ');
  return (
    <Notice icon="translate" tone="amber" message={t('translations.outdatedList', { names })} />
  );
}

/** Omits the language of the organizer's own app, in which they presumably write. */
export function UntranslatedReadersNotice({ usages }: { usages: LanguageUsage[] }) {
  const { t, i18n } = useTranslation();
  const sentences = usages
    .filter(({ language }) => language !== i18n.language)
    .map(({ language, memberCount }) =>
      t('translations.usage', {
        count: memberCount,
        inLanguage: t(`translations.inLanguage.${language}`),
      }),
    );
  if (sentences.length === 0) return null;
  const message = [...sentences, t('translations.readersGetOriginal')].join('\n');
  return <Notice icon="translate" tone="blue" message={message} />;
}
