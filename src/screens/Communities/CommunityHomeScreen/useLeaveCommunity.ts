import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyListCommunitiesQuery } from '../../../api/communities';
import { useRemoveMemberMutation } from '../../../api/memberships';
import type { CommunityResponse } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getFailureCode } from '../../../utils/errors';

export function useLeaveCommunity({ id, name, parentId }: CommunityResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { profile } = useSession();
  const [fetchCommunities] = useLazyListCommunitiesQuery();
  const [removeMember, removal] = useRemoveMemberMutation();
  const [isCounting, setIsCounting] = useState(false);

  async function confirmLeaving(): Promise<boolean> {
    setIsCounting(true);
    // The last member's departure deletes the community, so a cached memberCount is not enough.
    const communities = await fetchCommunities()
      .unwrap()
      .finally(() => setIsCounting(false));
    if (!navigation.isFocused()) return false;
    const memberCount = communities.find((community) => community.id === id)?.memberCount;
    const isLastMember = parentId === null && memberCount === 1;
    return confirm({
      title: t('communities.leaveTitle', { name }),
      message: isLastMember ? t('communities.leaveLastMessage') : t('communities.leaveMessage'),
      confirmLabel: isLastMember ? t('communities.leaveAndDelete') : t('communities.leave'),
    });
  }

  const { run } = useAction(async () => {
    if (!profile || !(await confirmLeaving())) return;
    const { error } = await removeMember({ communityId: id, userId: profile.id });
    if (getFailureCode(error) === 'last_organizer') {
      navigation.navigate('MemberDirectory', { communityId: id });
    }
    if (error) throw error;

    if (parentId) navigation.popTo('Community', { communityId: parentId });
    else navigation.popTo('Tabs');
  });
  return { run, isBusy: isCounting || removal.isLoading };
}
