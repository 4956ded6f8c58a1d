import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { useServerRegistry } from '../../../context/ServersContext';
import { ServerAddressForm } from '../../Servers/ServerAddressForm';

/** The first step in a build without a default server. */
export function FirstServerForm() {
  const { t } = useTranslation();
  const registry = useServerRegistry();
  return (
    <Column>
      <AppText variant="headline">{t('servers.firstTitle')}</AppText>
      <AppText color="neutral">{t('servers.firstMessage')}</AppText>
      <ServerAddressForm onSubmit={(link) => registry.openLink(link)} />
    </Column>
  );
}
