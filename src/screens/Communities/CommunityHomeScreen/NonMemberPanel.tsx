import { useTranslation } from 'react-i18next';
import { useJoinSubCommunityMutation } from '../../../api/memberships';
import { Button } from '../../../components/buttons/Button';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState } from '../../../components/states/EmptyState';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';

export function NonMemberPanel({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const [joinSubCommunity] = useJoinSubCommunityMutation();
  const join = useAction(() => joinSubCommunity(community.id).unwrap());
  const { name, description, canJoin } = community;

  return (
    <ScrollBody>
      <EmptyState
        icon={canJoin ? 'account-plus' : 'lock'}
        tone="primary"
        title={t('communities.notMemberTitle', { name })}
        message={canJoin ? description || t('communities.joinHint') : t('communities.closedHint')}
      >
        {canJoin && (
          <Button label={t('join.joinNamed', { name })} isBusy={join.isBusy} onPress={join.run} />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
