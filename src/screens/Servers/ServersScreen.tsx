import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import type { ScreenProps } from '../../constants/routes';
import { useRegistryState, useServerRegistry } from '../../context/ServersContext';
import { closeScreen } from '../../utils/navigation';
import type { ServerLink } from '../../utils/serverLinks';
import { SavedServerRow } from './SavedServerRow';
import { ServerAddressForm } from './ServerAddressForm';

export function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const { t } = useTranslation();
  const registry = useServerRegistry();
  const { connections, activeConnection } = useRegistryState(registry);

  function openLink(link: ServerLink) {
    // Any other server replaces the whole navigator.
    if (link.apiUrl === activeConnection?.server.apiUrl) closeScreen(navigation);
    registry.openLink(link);
  }

  return (
    <Screen header={<Header title={t('servers.title')} />}>
      <ScrollBody>
        <AppText color="neutral">{t('servers.explanation')}</AppText>
        <RowGroup>
          {connections.map((connection) => (
            <SavedServerRow
              key={connection.server.apiUrl}
              connection={connection}
              isActive={connection === activeConnection}
              onPress={() => openLink({ apiUrl: connection.server.apiUrl, target: null })}
            />
          ))}
        </RowGroup>
        <SectionTitle title={t('servers.add')} />
        <ServerAddressForm onSubmit={openLink} />
      </ScrollBody>
    </Screen>
  );
}
