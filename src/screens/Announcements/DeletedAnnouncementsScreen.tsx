import { useTranslation } from 'react-i18next';
import { useListDeletedAnnouncementsInfiniteQuery } from '../../api/announcements';
import { flattenPages } from '../../api/paging';
import { IconTile } from '../../components/graphics/Tile';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { formatShortDate } from '../../i18n/formatDates';
import { describeDeletion } from './describeDeletion';

export function DeletedAnnouncementsScreen({ route }: ScreenProps<'DeletedAnnouncements'>) {
  const { t } = useTranslation();
  const query = useListDeletedAnnouncementsInfiniteQuery(route.params.communityId);
  return (
    <Screen header={<Header title={t('announcements.deletedList')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={({ id }) => id}
        renderItem={(deletion) => (
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone="neutral" />}
            title={t('announcements.publishedOn', { date: formatShortDate(deletion.publishedAt) })}
            subtitle={describeDeletion(deletion)}
          />
        )}
        empty={null}
      />
    </Screen>
  );
}
