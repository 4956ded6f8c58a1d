import { useTranslation } from 'react-i18next';
import { Notice } from '../states/Notice';

export function ArchivedNotice() {
  const { t } = useTranslation();
  return <Notice icon="archive-outline" tone="amber" message={t('errors.community_archived')} />;
}
