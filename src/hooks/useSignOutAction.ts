import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { selectDraftCount } from '../reducers/drafts';
import { selectOutbox } from '../reducers/outbox';
import { selectUnfinishedUploads } from '../reducers/uploads';
import { useConfirmedAction } from './useConfirmedAction';
import { useAppSelector } from './useStore';

export function useSignOutAction() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const count =
    useAppSelector(selectOutbox).length +
    useAppSelector(selectUnfinishedUploads).length +
    useAppSelector(selectDraftCount);
  const message = count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage');
  return useConfirmedAction(
    { title: t('settings.signOutTitle'), message, confirmLabel: t('settings.signOut') },
    signOut,
  );
}
