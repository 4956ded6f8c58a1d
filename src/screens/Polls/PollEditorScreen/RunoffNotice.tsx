import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function RunoffNotice({ runoffId }: { runoffId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="alert-outline"
      tone="amber"
      message={t('errors.poll_has_runoff')}
      actionLabel={t('seats.openRunoff')}
      onAction={() => navigation.navigate('Poll', { pollId: runoffId })}
    />
  );
}
