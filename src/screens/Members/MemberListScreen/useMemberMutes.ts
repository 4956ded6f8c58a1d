import { useTranslation } from 'react-i18next';
import { useGetMemberMutesQuery, useReverseActionMutation } from '../../../api/moderation';
import type { CommunityResponse } from '../../../api/schema';
import { useAction } from '../../../hooks/useAction';
import { showSuccessToast } from '../../../utils/feedback';

export function useMemberMutes(community: CommunityResponse, userId: string) {
  const { t } = useTranslation();
  const [reverseAction] = useReverseActionMutation();
  const { currentData: mutes } = useGetMemberMutesQuery(
    { communityId: community.id, userId },
    { skip: !community.canModerate },
  );

  const unmute = useAction(async (actionId: string) => {
    await reverseAction(actionId).unwrap();
    showSuccessToast(
      mutes?.inheritedMute ? t('moderation.unmutedHereOnly') : t('moderation.actions.unmute'),
    );
  });

  return { ...mutes, unmute };
}
