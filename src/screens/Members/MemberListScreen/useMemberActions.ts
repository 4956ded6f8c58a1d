import { useTranslation } from 'react-i18next';
import { useChangeRoleMutation, useRemoveMemberMutation } from '../../../api/memberships';
import type { CommunityResponse, Member, Role } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { formatUserName } from '../../../i18n/formatNames';
import { showSuccessToast } from '../../../utils/feedback';

export function useMemberActions(community: CommunityResponse, member: Member) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isSelf = member.userId === useSession().profile?.id;
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const memberKey = { communityId: community.id, userId: member.userId };

  const confirmSelfDemotion = () =>
    confirm({
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: t('members.stepDown'),
    });

  const assignRole = useAction(async (role: Role) => {
    if (role === member.role) return;
    if (isSelf && !(await confirmSelfDemotion())) return;
    await changeRole({ ...memberKey, role }).unwrap();
    showSuccessToast(t('members.roleChanged'));
  });

  const remove = useConfirmedAction(
    {
      title: t('members.removeTitle', { name: formatUserName(member) }),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
    },
    () => removeMember(memberKey).unwrap(),
  );

  return { isSelf, assignRole, remove };
}
