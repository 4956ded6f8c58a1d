import { useTranslation } from 'react-i18next';
import { useCreateActionMutation } from '../api/moderation';
import type { ReportTarget } from '../constants/routes';
import { showSuccessToast } from '../utils/feedback';
import type { AsyncAction } from './useAction';
import { useConfirmedAction } from './useConfirmedAction';

export function useHideAction(target: ReportTarget): AsyncAction {
  const { t } = useTranslation();
  const [createAction] = useCreateActionMutation();
  return useConfirmedAction(
    {
      title: t('moderation.hideTitle'),
      message: t('moderation.hideMessage'),
      confirmLabel: t('moderation.hide'),
    },
    async () => {
      await createAction({ ...target, action: 'hide' }).unwrap();
      showSuccessToast(t('moderation.actions.hide'));
    },
  );
}
