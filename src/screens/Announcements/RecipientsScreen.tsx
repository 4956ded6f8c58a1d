import { useTranslation } from 'react-i18next';
import { useGetAnnouncementQuery, useListRecipientsInfiniteQuery } from '../../api/announcements';
import { PersonList } from '../../components/content/PersonList';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MenuButton } from '../../components/overlays/ActionSheet';
import type { ScreenProps } from '../../constants/routes';
import { usePrint } from '../../hooks/usePrint';
import { RecipientFilter } from './RecipientFilter';

export function RecipientsScreen({ route, navigation }: ScreenProps<'Recipients'>) {
  const { t } = useTranslation();
  const { announcementId, acknowledged } = route.params;
  const announcement = useGetAnnouncementQuery(announcementId).currentData;
  const progress = announcement?.progress;
  const query = useListRecipientsInfiniteQuery({ id: announcementId, acknowledged });
  const { isBusy, menuActions } = usePrint(
    `/announcements/${announcementId}/unacknowledged/print`,
    announcement?.title ?? '',
  );

  return (
    <Screen
      header={
        <Header title={t('announcements.recipients')}>
          {!acknowledged && (
            <MenuButton icon="printer-outline" isBusy={isBusy} actions={menuActions} />
          )}
        </Header>
      }
    >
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
