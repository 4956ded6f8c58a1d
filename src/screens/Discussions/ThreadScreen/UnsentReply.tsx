import { useTranslation } from 'react-i18next';
import { TextLink } from '../../../components/buttons/TextLink';
import { Card } from '../../../components/layout/Card';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useAction } from '../../../hooks/useAction';
import { copyText } from '../../../utils/clipboard';
import { useComposerDrafts } from './composerDrafts';

/** Keeps a reply readable that was typed before its thread became unavailable. */
export function UnsentReply({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const { body } = useComposerDrafts(threadId).activeDraft.values;
  const copy = useAction(copyText);

  if (!body.trim()) return null;
  return (
    <Card gap={6}>
      <Caption variant="captionStrong">{t('drafts.unsentReply')}</Caption>
      <UserText>{body}</UserText>
      <TextLink label={t('common.copyText')} onPress={() => copy.run(body)} />
    </Card>
  );
}
