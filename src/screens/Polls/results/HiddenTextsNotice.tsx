import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';

export function HiddenTextsNotice({ pages = [] }: { pages?: { hasHiddenTexts: boolean }[] }) {
  const { t } = useTranslation();
  if (!pages.some((page) => page.hasHiddenTexts)) return null;
  return <Notice icon="eye-off-outline" tone="neutral" message={t('moderation.hiddenComments')} />;
}
