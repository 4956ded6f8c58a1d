import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import appConfig from '../../../app.json';
import { BrandMark } from '../../components/graphics/BrandMark';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/states/Notice';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import type { ScreenProps } from '../../constants/routes';
import { useAdapters } from '../../context/AdaptersContext';
import { useServerStatus } from '../../hooks/useServerStatus';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { openExternalLink } from '../../utils/externalLinks';
import { OPERATOR_PAGES } from './operatorPages';
import { ServerCard } from './ServerCard';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { apiUrl } = useAdapters();
  const { data: status, isFetching, refetch } = useServerStatus();
  const info = status?.info;

  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollBody>
        <Column gap={4} style={[styles.brand, { backgroundColor: colors.brand }]}>
          <BrandMark />
          <AppText selectable color="onBrandSecondary">
            {t('about.version', { version: appConfig.expo.version })}
          </AppText>
        </Column>
        <SectionTitle title={t('about.server')} />
        <ServerCard
          apiUrl={apiUrl}
          name={info?.name}
          onPress={() => navigation.navigate('Servers')}
        />
        {info && (
          <RowGroup>
            {OPERATOR_PAGES.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`about.pages.${name}`)}
                trailing={<Icon name="open-in-new" color="neutral" size={20} />}
                onPress={() => openExternalLink(info.links[name])}
              />
            ))}
          </RowGroup>
        )}
        {!info && isFetching && <ActivityIndicator aria-label={t('states.loading')} />}
        {!info && !isFetching && (
          <Notice
            icon="cloud-off-outline"
            tone="neutral"
            message={t('about.pagesUnavailable')}
            actionLabel={t('common.retry')}
            onAction={refetch}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', padding: 24, borderRadius: RADIUS.card },
});
