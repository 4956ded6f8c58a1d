import { useTranslation } from 'react-i18next';
import { useSetBlockMutation } from '../api/conversation';
import { formatUserName, type NamedUser } from '../i18n/formatNames';
import { showSuccessToast } from '../utils/feedback';
import { useConfirmedAction } from './useConfirmedAction';

/** Returns the menu action that blocks `user`, or false for a deleted account. */
export function useBlockAction(user: (NamedUser & { id: string }) | null) {
  const { t } = useTranslation();
  const [setBlock] = useSetBlockMutation();
  const block = useConfirmedAction(
    {
      title: t('blocks.confirmTitle', { name: formatUserName(user) }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
    },
    async () => {
      if (!user) return;
      await setBlock({ userId: user.id, isBlocked: true }).unwrap();
      showSuccessToast(t('blocks.blocked'));
    },
  );

  return (
    user !== null && ({ icon: 'cancel', label: t('blocks.block'), onPress: block.run } as const)
  );
}
