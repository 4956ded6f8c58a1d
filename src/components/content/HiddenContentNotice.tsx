import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Notice } from '../states/Notice';

/** Shown to the author and the moderators, who can still see hidden content. */
export function HiddenContentNotice({ targetId, isOwn }: { targetId: string; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="eye-off-outline"
      tone="amber"
      message={t('moderation.hiddenFromMembers')}
      actionLabel={isOwn ? t('appeals.seeDecision') : undefined}
      onAction={() => navigation.navigate('Decisions', { refId: targetId })}
    />
  );
}
