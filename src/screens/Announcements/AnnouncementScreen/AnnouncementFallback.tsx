import { useTranslation } from 'react-i18next';
import { useGetDeletedAnnouncementQuery } from '../../../api/announcements';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryFallback, type QueryProgress } from '../../../components/states/QueryFallback';
import { getFailureCode } from '../../../utils/errors';
import { describeDeletion } from '../describeDeletion';

type AnnouncementFallbackProps = { announcementId: string; query: QueryProgress };

/** Shown while `query` has no announcement. It says who deleted one that is gone. */
export function AnnouncementFallback({ announcementId, query }: AnnouncementFallbackProps) {
  const { t } = useTranslation();
  const deletionQuery = useGetDeletedAnnouncementQuery(announcementId, {
    skip: getFailureCode(query.error) !== 'not_found',
  });
  return (
    <Screen header={<Header title={t('contentTypes.announcement')} />}>
      <ScrollBody>
        {deletionQuery.currentData ? (
          <EmptyState
            icon="trash-can-outline"
            tone="neutral"
            title={t('announcements.wasDeleted')}
            message={describeDeletion(deletionQuery.currentData)}
          />
        ) : (
          <QueryFallback query={deletionQuery.isFetching ? deletionQuery : query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
