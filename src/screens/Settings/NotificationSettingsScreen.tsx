import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useGetEmailAlertsQuery,
  useGetQuietHoursQuery,
  useListPreferencesQuery,
  useSetPreferenceMutation,
} from '../../api/notifications';
import type { NotificationChannel, PreferenceResponse } from '../../api/schema';
import { PushPermissionNotice } from '../../components/content/PushPermissionNotice';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { ChipRow } from '../../components/inputs/ChipRow';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueryFallback } from '../../components/states/QueryFallback';
import { AppText } from '../../components/text/AppText';
import { FEATURE_ICONS } from '../../constants/icons';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useCommunity, useRootCommunities } from '../../hooks/useCommunities';
import { EmailAlertsSwitch } from './EmailAlertsSwitch';
import { describeQuietHours } from './quietHours';

const CHANNELS: NotificationChannel[] = ['push', 'inapp', 'off'];

function PreferenceControl({
  communityId,
  preference,
}: {
  communityId: string;
  preference: PreferenceResponse;
}) {
  const { t } = useTranslation();
  const [setPreference] = useSetPreferenceMutation();
  const { category } = preference;
  const { icon, tone } = FEATURE_ICONS[category];
  const label = t(`settings.categories.${category}`);
  const save = useAction((newChannel: NotificationChannel) =>
    setPreference({ communityId, category, channel: newChannel }).unwrap(),
  );

  return (
    <Column gap={8} style={styles.preference}>
      <Row gap={8}>
        <Icon name={icon} color={tone} size={20} />
        <AppText variant="label">{label}</AppText>
      </Row>
      <SegmentedControl
        label={label}
        choices={CHANNELS.map((value) => ({ value, label: t(`settings.channels.${value}`) }))}
        value={preference.channel}
        onChange={save.run}
      />
    </Column>
  );
}

function CommunityPreferences({ communityId }: { communityId: string }) {
  const query = useListPreferencesQuery(communityId);
  if (!query.currentData) return <QueryFallback query={query} skeleton="rows" />;
  return (
    <RowGroup>
      {query.currentData.items.map((preference) => (
        <PreferenceControl
          key={preference.category}
          communityId={communityId}
          preference={preference}
        />
      ))}
    </RowGroup>
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const roots = useRootCommunities();
  const [selectedId, setSelectedId] = useState<string>();
  const communityId = (useCommunity(selectedId) ?? roots[0])?.id;
  const [{ timeZone }] = useCalendars();
  const { currentData: quietHours } = useGetQuietHoursQuery();
  const { currentData: emailAlerts } = useGetEmailAlertsQuery();

  return (
    <Screen header={<Header title={t('settings.notifications')} />}>
      <ScrollBody>
        <PushPermissionNotice />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="weather-night" tone="primary" />}
            title={t('quietHours.title')}
            subtitle={quietHours && describeQuietHours(quietHours, timeZone)}
            onPress={() => navigation.navigate('QuietHours')}
          />
          {emailAlerts && <EmailAlertsSwitch isEnabled={emailAlerts.isEnabled} />}
        </RowGroup>
        <ChipRow
          isInset
          choices={roots.map(({ id, name }) => ({ value: id, label: name }))}
          value={communityId}
          onChange={setSelectedId}
        />
        {communityId !== undefined && <CommunityPreferences communityId={communityId} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preference: { paddingHorizontal: 16, paddingVertical: 12 },
});
