import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../components/buttons/Button';
import { LanguageSheet } from '../../components/content/LanguageSheet';
import { Avatar } from '../../components/graphics/Avatar';
import { Badge } from '../../components/graphics/Badge';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { TabHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useAdapters } from '../../context/AdaptersContext';
import { useRegistryState, useServerRegistry } from '../../context/ServersContext';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExport } from '../../hooks/useExport';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { useAppSelector } from '../../hooks/useStore';
import { formatNumber } from '../../i18n/formatNumbers';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { selectOutbox } from '../../reducers/outbox';
import { selectLanguage } from '../../reducers/preferences';
import { getHost } from '../../utils/urls';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useSession();
  const { apiUrl } = useAdapters();
  const { connections } = useRegistryState(useServerRegistry());
  const language = useAppSelector(selectLanguage);
  const unsentCount = useAppSelector(selectOutbox).length;
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const exportData = useExport('/me/export', `Convoca ${profile?.displayName}`, 'json');
  const signOut = useSignOutAction();

  return (
    <Screen hasTabBar header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar user={profile} size={52} />}
            title={profile?.displayName ?? ''}
            subtitle={profile?.email}
            trailing={<Icon name="pencil-outline" color="neutral" />}
            onPress={() => navigation.navigate('DisplayName')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="translate" tone="blue" />}
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => setIsChoosingLanguage(true)}
          />
          <ListRow
            leading={<IconTile icon="bell-outline" tone="amber" />}
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {unsentCount > 0 && (
            <ListRow
              leading={<IconTile icon="tray-arrow-up" tone="primary" />}
              title={t('outbox.title')}
              trailing={<Badge label={formatNumber(unsentCount)} />}
              onPress={() => navigation.navigate('Outbox')}
            />
          )}
        </RowGroup>
        <SectionTitle title={t('settings.privacy')} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="scale-balance" tone="plum" />}
            title={t('appeals.decisions')}
            onPress={() => navigation.navigate('Decisions')}
          />
          <ListRow
            leading={<IconTile icon="cancel" tone="neutral" />}
            title={t('blocks.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            leading={<IconTile icon="tray-arrow-down" tone="green" />}
            title={t('settings.export')}
            trailing={exportData.isBusy && <ActivityIndicator size={20} />}
            onPress={exportData.run}
          />
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone="red" />}
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <RowGroup>
          {connections.length > 1 && (
            <ListRow
              leading={<IconTile icon="dns-outline" tone="primary" />}
              title={t('servers.change')}
              subtitle={getHost(apiUrl)}
              onPress={() => navigation.navigate('Servers')}
            />
          )}
          <ListRow
            leading={<IconTile icon="information-outline" tone="neutral" />}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <Button
          variant="tonal"
          icon="logout"
          label={t('settings.signOut')}
          isBusy={signOut.isBusy}
          onPress={signOut.run}
        />
      </ScrollBody>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </Screen>
  );
}
