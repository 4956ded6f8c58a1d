import { useTranslation } from 'react-i18next';
import { useListDeletedAnnouncementsInfiniteQuery } from '../../api/announcements';
import { flattenPages } from '../../api/paging';
import { Button } from '../../components/buttons/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function DeletedAnnouncementsLink({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDeletedAnnouncementsInfiniteQuery(communityId);
  if (flattenPages(query.currentData).length === 0) return null;
  return (
    <Button
      variant="text"
      label={t('announcements.deletedList')}
      onPress={() => navigation.navigate('DeletedAnnouncements', { communityId })}
    />
  );
}
