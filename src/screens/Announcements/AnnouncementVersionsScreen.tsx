import { useTranslation } from 'react-i18next';
import { useListAnnouncementVersionsInfiniteQuery } from '../../api/announcements';
import { flattenPages } from '../../api/paging';
import type { AnnouncementVersionResponse } from '../../api/schema';
import { Badge } from '../../components/graphics/Badge';
import { Icon } from '../../components/graphics/Icon';
import { Card } from '../../components/layout/Card';
import { Column, Row, SpreadRow } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { formatDateTime } from '../../i18n/formatDates';

function VersionCard({ version }: { version: AnnouncementVersionResponse }) {
  const { t } = useTranslation();
  return (
    <Card gap={8}>
      <SpreadRow>
        {version.isCurrent ? (
          <Badge tone="blue" icon="bullhorn-outline" label={t('announcements.currentVersion')} />
        ) : (
          <Badge tone="neutral" icon="history" label={t('announcements.earlierVersion')} />
        )}
        <Caption>{formatDateTime(version.publishedAt)}</Caption>
      </SpreadRow>
      <UserText variant="title">{version.title}</UserText>
      <UserText hasLinks selectable>
        {version.body}
      </UserText>
      {version.attachmentNames.map((name, index) => (
        <Row key={index} gap={6}>
          <Icon name="paperclip" color="neutral" size={18} />
          <Column fill>
            <Caption>{name}</Caption>
          </Column>
        </Row>
      ))}
      {version.isAcknowledgedByViewer && (
        <Row>
          <Badge tone="green" icon="check" label={t('announcements.confirmedVersion')} />
        </Row>
      )}
    </Card>
  );
}

export function AnnouncementVersionsScreen({ route }: ScreenProps<'AnnouncementVersions'>) {
  const { t } = useTranslation();
  const query = useListAnnouncementVersionsInfiniteQuery(route.params.announcementId);
  return (
    <Screen header={<Header title={t('announcements.versions')} />}>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={({ version }) => String(version)}
        renderItem={(version) => <VersionCard version={version} />}
        empty={null}
      />
    </Screen>
  );
}
