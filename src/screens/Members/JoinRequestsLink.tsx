import { useTranslation } from 'react-i18next';
import { useListJoinRequestsInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';

const PREVIEW_COUNT = 3;

export function JoinRequestsLink({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = flattenPages(useListJoinRequestsInfiniteQuery(communityId).currentData);
  if (requests.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="account-clock-outline" tone="amber" />}
        title={t('joinRequests.title')}
        subtitle={joinDetails(
          ...requests.slice(0, PREVIEW_COUNT).map(({ user }) => formatUserName(user)),
        )}
        onPress={() => navigation.navigate('JoinRequests', { communityId })}
      />
    </RowGroup>
  );
}
