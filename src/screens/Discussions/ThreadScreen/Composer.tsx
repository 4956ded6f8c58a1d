import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { LIMITS } from '../../../api/limits';
import type { ThreadDetail } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextLink } from '../../../components/buttons/TextLink';
import { MuteNotice } from '../../../components/content/MuteNotice';
import { Icon } from '../../../components/graphics/Icon';
import { AddPhotosButton } from '../../../components/images/AddPhotosButton';
import { PhotoStrip } from '../../../components/images/PhotoStrip';
import { TextField } from '../../../components/inputs/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Caption } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import { findLengthError } from '../../../utils/validation';
import { MentionSuggestions } from '../MentionSuggestions';
import { useMentionInput } from '../useMentionInput';
import { useComposerDrafts } from './composerDrafts';
import { useSendMessage } from './useSendMessage';

function ComposerMode({
  icon,
  label,
  onCancel,
}: {
  icon: IconName;
  label: string;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  return (
    <Row gap={8}>
      <Icon name={icon} color="primary" size={18} />
      <Caption fill>{label}</Caption>
      <TextLink label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

export function Composer({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { reply, edit, activeDraft } = useComposerDrafts(thread.id);
  const send = useSendMessage(thread);
  const mentionInput = useMentionInput(activeDraft.values, activeDraft.updateValues);
  const { parent } = reply.values;
  const { postId: editedPostId } = edit.values;
  const { body, photos } = activeDraft.values;
  const isSavingEdit = editedPostId !== null && send.isBusy;
  const minLength = photos.length > 0 ? 0 : 1;
  const lengthError = findLengthError(body, { ...LIMITS.PostCreate.body, minLength });

  useEffect(() => {
    if (parent?.id || editedPostId) inputRef.current?.focus();
  }, [editedPostId, parent?.id]);

  return (
    <>
      {thread.mute && <MuteNotice mute={thread.mute} />}
      {editedPostId !== null && (
        <ComposerMode
          icon="pencil-outline"
          label={t('discussions.editing')}
          onCancel={edit.clearValues}
        />
      )}
      {!editedPostId && parent && (
        <ComposerMode
          icon="reply-outline"
          label={t('discussions.replyingTo', { name: parent.authorName })}
          onCancel={() => reply.updateValues({ parent: null })}
        />
      )}
      {mentionInput.query === undefined ? (
        <PhotoStrip
          photos={photos}
          onChange={(newPhotos) => activeDraft.updateValues({ photos: newPhotos })}
        />
      ) : (
        <MentionSuggestions
          communityId={thread.communityId}
          query={mentionInput.query}
          onSelect={mentionInput.insertMention}
        />
      )}
      <Row gap={4} style={[styles.row, !thread.mute && styles.withCamera]}>
        {!thread.mute && (
          <AddPhotosButton
            isLabelHidden
            photoCount={photos.length}
            onAdd={(addedPhotos) =>
              activeDraft.updateValues({ photos: [...photos, ...addedPhotos] })
            }
          />
        )}
        <Column fill>
          <TextField
            ref={inputRef}
            isLabelHidden
            multiline
            label={t('discussions.writeReply')}
            value={body}
            error={body.trim() ? lengthError : undefined}
            editable={!thread.mute && !isSavingEdit}
            aria-disabled={thread.mute !== null}
            style={styles.input}
            onChangeText={mentionInput.changeText}
          />
        </Column>
        <IconButton
          icon={editedPostId ? 'check' : 'send'}
          label={editedPostId ? t('common.save') : t('common.send')}
          color="onAccent"
          background="primary"
          isDisabled={lengthError !== undefined || thread.mute !== null || send.isBusy}
          onPress={send.run}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -4 },
  withCamera: { marginStart: -12 },
  input: { minHeight: 0, maxHeight: 140 },
});
