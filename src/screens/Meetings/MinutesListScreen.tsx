import { useTranslation } from 'react-i18next';
import { useListMinutesInfiniteQuery } from '../../api/minutes';
import { flattenPages } from '../../api/paging';
import { IconTile } from '../../components/graphics/Tile';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { MINUTES_ICON } from '../../constants/icons';
import type { ScreenProps } from '../../constants/routes';
import { formatLongDate } from '../../i18n/formatDates';

export function MinutesListScreen({ route, navigation }: ScreenProps<'MinutesList'>) {
  const { t } = useTranslation();
  const query = useListMinutesInfiniteQuery(route.params.communityId);
  return (
    <Screen header={<Header title={t('minutes.list')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(meeting) => meeting.id}
        renderItem={({ id, title, startedAt }) => (
          <ListRow
            leading={<IconTile {...MINUTES_ICON} />}
            title={title}
            subtitle={formatLongDate(startedAt)}
            onPress={() => navigation.navigate('Minutes', { meetingId: id })}
          />
        )}
        empty={
          <EmptyState
            {...MINUTES_ICON}
            title={t('minutes.list')}
            message={t('minutes.emptyList')}
          />
        }
      />
    </Screen>
  );
}
