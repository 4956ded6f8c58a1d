import { useTranslation } from 'react-i18next';
import { useListOwnJoinRequestsQuery } from '../../api/memberships';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconTile } from '../graphics/Tile';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export function PendingRequestList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: requests } = useListOwnJoinRequestsQuery();
  return (
    <RowGroup>
      {requests?.items.map(({ communityId, communityName }) => (
        <ListRow
          key={communityId}
          leading={<IconTile icon="clock-outline" tone="amber" />}
          title={communityName}
          subtitle={t('join.awaitingTitle')}
          onPress={() => navigation.navigate('AwaitingApproval', { communityId })}
        />
      ))}
    </RowGroup>
  );
}
