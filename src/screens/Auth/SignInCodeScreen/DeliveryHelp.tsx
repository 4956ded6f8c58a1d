import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconTile } from '../../../components/graphics/Tile';
import { Row } from '../../../components/layout/Flex';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

function Advice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <IconTile icon={icon} tone="primary" />
      <AppText fill>{text}</AppText>
    </Row>
  );
}

export function DeliveryHelp({ email }: { email: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="text" label={t('auth.noEmail')} onPress={openSheet} />
      {isOpen && (
        <BottomSheet title={t('auth.noEmail')} onClose={() => setIsOpen(false)}>
          <Advice icon="email-search-outline" text={t('auth.checkSpam')} />
          <Advice icon="clock-outline" text={t('auth.waitForEmail')} />
          <Advice icon="at" text={t('auth.checkAddress', { email })} />
          <Advice icon="account-question-outline" text={t('auth.askOrganizer')} />
          <Button
            variant="tonal"
            label={t('auth.changeAddress')}
            onPress={() => navigation.popTo('SignIn')}
          />
        </BottomSheet>
      )}
    </>
  );
}
