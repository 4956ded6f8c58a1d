import { useTranslation } from 'react-i18next';
import type { Language } from '../../api/schema';
import type { OriginalToggle } from '../../hooks/useOriginalToggle';
import { formatDateTime } from '../../i18n/formatDates';
import { LANGUAGES } from '../../i18n/languages';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../text/AppText';
import { OutdatedTranslationsNotice } from './notices';

type TranslationStatusProps = {
  item: {
    canManage: boolean;
    translationLanguage: Language | null;
    translations: Partial<Record<string, { isOutdated: boolean }>>;
    lateTranslationTimes?: Partial<Record<string, string>>;
  };
  toggle: OriginalToggle;
};

/** Tells a reader that the text is translated, and an organizer which translations are outdated. */
export function TranslationStatus({ item, toggle }: TranslationStatusProps) {
  const { t } = useTranslation();
  const { translationLanguage, translations, lateTranslationTimes } = item;
  const { isOriginalShown, setIsOriginalShown } = toggle;
  const addedAt = translationLanguage && lateTranslationTimes?.[translationLanguage];
  return (
    <>
      {translationLanguage && (
        <Column gap={0}>
          <Row wrap gap={6}>
            <Icon name="translate" color="neutral" size={16} />
            <Caption>
              {isOriginalShown ? t('translations.original') : t('translations.translated')}
            </Caption>
            <TextLink
              label={
                isOriginalShown ? t('translations.showTranslation') : t('translations.showOriginal')
              }
              onPress={() => setIsOriginalShown(!isOriginalShown)}
            />
          </Row>
          {addedAt && !isOriginalShown ? (
            <Caption>{t('translations.addedLate', { date: formatDateTime(addedAt) })}</Caption>
          ) : null}
        </Column>
      )}
      {item.canManage && (
        <OutdatedTranslationsNotice
          languages={LANGUAGES.filter((language) => translations[language]?.isOutdated)}
        />
      )}
    </>
  );
}
