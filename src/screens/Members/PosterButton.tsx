import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommunityResponse, Language } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { ChoiceCard } from '../../components/inputs/ChoiceList';
import { Column, Row } from '../../components/layout/Flex';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { usePrint } from '../../hooks/usePrint';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';

export function PosterButton({ community }: { community: CommunityResponse }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [languages, setLanguages] = useState([community.language]);
  const query = languages.map((language) => `languages=${language}`).join('&');
  const { print, savePdf } = usePrint(
    `/communities/${community.id}/invite-code/print?${query}`,
    community.name,
  );

  function toggleLanguage(language: Language) {
    const otherLanguages = languages.filter((chosenLanguage) => chosenLanguage !== language);
    setLanguages(languages.includes(language) ? otherLanguages : [...languages, language]);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="printer-outline"
        label={t('sharing.printPoster')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('sharing.posterLanguages')} onClose={() => setIsOpen(false)}>
          <Column gap={8}>
            {LANGUAGES.map((language) => (
              <ChoiceCard
                key={language}
                role="checkbox"
                label={LANGUAGE_NAMES[language]}
                isChecked={languages.includes(language)}
                onPress={() => toggleLanguage(language)}
              />
            ))}
          </Column>
          <Row wrap gap={8}>
            <Button
              fill
              icon="printer-outline"
              label={t('sharing.print')}
              isBusy={print.isBusy}
              isDisabled={languages.length === 0}
              onPress={print.run}
            />
            <Button
              fill
              variant="tonal"
              label={t('sharing.savePdf')}
              isBusy={savePdf.isBusy}
              isDisabled={languages.length === 0}
              onPress={savePdf.run}
            />
          </Row>
        </BottomSheet>
      )}
    </>
  );
}
