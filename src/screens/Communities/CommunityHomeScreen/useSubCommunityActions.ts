import { useTranslation } from 'react-i18next';
import {
  useDeleteSubCommunityMutation,
  useSetCommunityArchivedMutation,
} from '../../../api/communities';
import type { CommunityResponse } from '../../../api/schema';
import type { MenuActions } from '../../../components/overlays/ActionSheet';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity, useCommunityLabel } from '../../../hooks/useCommunities';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { describeError, getFailureCode } from '../../../utils/errors';
import { showSuccessToast } from '../../../utils/feedback';

/** The menu rows that archive, restore and delete a sub-community. */
export function useSubCommunityActions({ id, parentId, isArchived, canManage }: CommunityResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const name = useCommunityLabel(id);
  const parent = useCommunity(parentId ?? undefined);
  const [setArchived, archiving] = useSetCommunityArchivedMutation();
  const [deleteSubCommunity, deletion] = useDeleteSubCommunityMutation();

  const archive = useAction(async (message: string) => {
    const title = t('archive.title', { name });
    if (!(await confirm({ title, message, confirmLabel: t('archive.confirm') }))) return;
    await setArchived({ id, isArchived: true }).unwrap();
  });

  const restore = useAction(async () => {
    await setArchived({ id, isArchived: false }).unwrap();
    showSuccessToast(t('archive.restored'));
  });

  const remove = useConfirmedAction(
    {
      title: t('communities.deleteTitle', { name }),
      message: t('communities.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      const { error } = await deleteSubCommunity(id);
      if (getFailureCode(error) === 'community_not_empty') {
        return archive.run(`${describeError(error)}\n\n${t('archive.message')}`);
      }
      if (error) throw error;
      if (parent) navigation.popTo('Community', { communityId: parent.id });
    },
  );

  const isManaged = canManage && parent !== undefined;
  const actions: MenuActions = [
    isManaged &&
      !isArchived && {
        icon: 'archive-outline',
        label: t('archive.action'),
        onPress: () => archive.run(t('archive.message')),
      },
    isManaged &&
      isArchived &&
      !parent.isArchived && {
        icon: 'archive-arrow-up-outline',
        label: t('archive.restore'),
        onPress: restore.run,
      },
    isManaged && {
      icon: 'trash-can-outline',
      label: t('communities.delete'),
      isDestructive: true,
      onPress: remove.run,
    },
  ];
  return { actions, isBusy: archiving.isLoading || deletion.isLoading };
}
