import { useTranslation } from 'react-i18next';
import { useGetAnnouncementQuery, useListRecipientsInfiniteQuery } from '../../api/announcements';
import { PersonList } from '../../components/content/PersonList';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../constants/routes';
import { RecipientFilter } from './RecipientFilter';

export function RecipientsScreen({ route, navigation }: ScreenProps<'Recipients'>) {
  const { t } = useTranslation();
  const { announcementId, acknowledged } = route.params;
  const progress = useGetAnnouncementQuery(announcementId).currentData?.progress;
  const query = useListRecipientsInfiniteQuery({ id: announcementId, acknowledged });

  return (
    <Screen header={<Header title={t('announcements.recipients')} />}>
      <PersonList
        query={query}
        header={
          progress && (
            <RecipientFilter
              progress={progress}
              acknowledged={acknowledged}
              onChange={(value) => navigation.setParams({ acknowledged: value })}
            />
          )
        }
      />
    </Screen>
  );
}
