import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language, PollDetail } from '../../api/schema';
import { useCommunity } from '../../hooks/useCommunities';
import { usePrint } from '../../hooks/usePrint';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';

/** If the poll has translations, `printBallot` first asks for the language in `languageSheet`. */
export function usePrintBlankBallot(poll: PollDetail) {
  const { t } = useTranslation();
  const community = useCommunity(poll.communityId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { print, printInLanguage } = usePrint(`/polls/${poll.id}/blank-ballot`, poll.question);

  const isTranslated = (language: Language) => poll.translations[language]?.isOutdated === false;
  const translatedLanguages = LANGUAGES.filter(isTranslated);
  // The original's language is not stored. Any language without a translation prints the original.
  const originalLanguage = [community?.language, ...LANGUAGES].find(
    (language) => language && !isTranslated(language),
  );
  const actions = [originalLanguage, ...translatedLanguages]
    .filter((language) => language !== undefined)
    .map((language) => ({
      icon: 'printer-outline' as const,
      label: isTranslated(language) ? LANGUAGE_NAMES[language] : t('translations.original'),
      onPress: () => printInLanguage.run(language),
    }));

  return {
    printBallot: translatedLanguages.length > 0 ? () => setIsSheetOpen(true) : print.run,
    languageSheet: isSheetOpen && {
      title: t('paperBallots.language'),
      actions,
      onClose: () => setIsSheetOpen(false),
    },
  };
}
