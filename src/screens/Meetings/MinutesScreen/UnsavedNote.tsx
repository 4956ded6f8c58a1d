import { useTranslation } from 'react-i18next';
import { useAddCorrectionMutation } from '../../../api/minutes';
import type { Minutes } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import type { NoteDraft } from '../notes/useNoteDraft';

/** A note that was still being typed when another organizer made the minutes final. */
export function UnsavedNote({ minutes, draft }: { minutes: Minutes; draft: NoteDraft }) {
  const { t } = useTranslation();
  const [addCorrection] = useAddCorrectionMutation();
  const item = minutes.items.find(({ id }) => id === draft.itemId);
  const text = [item?.title, draft.text].join('\n');

  const publish = useConfirmedAction(
    {
      title: t('minutes.addAsCorrection'),
      message: t('minutes.finalNotice'),
      confirmLabel: t('common.publish'),
      variant: 'filled',
    },
    async () => {
      await addCorrection({ meetingId: minutes.id, id: draft.id, text }).unwrap();
      draft.discardNote();
    },
  );
  const discard = useConfirmedAction(
    {
      title: t('notes.deleteTitle'),
      message: t('notes.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    draft.discardNote,
  );

  // After a lost response, the note can be in the minutes although its draft remains.
  if (!item || item.notes.some((note) => note.text === draft.text.trim())) return null;
  return (
    <Card>
      <Caption variant="captionStrong" color="amber">
        {t('minutes.unsavedNote')}
      </Caption>
      <UserText selectable>{text}</UserText>
      <Button
        isCompact
        variant="tonal"
        label={t('minutes.addAsCorrection')}
        isBusy={publish.isBusy}
        onPress={publish.run}
      />
      <Button isCompact variant="text" label={t('common.delete')} onPress={discard.run} />
    </Card>
  );
}
