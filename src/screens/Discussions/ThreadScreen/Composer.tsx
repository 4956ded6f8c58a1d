import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useEditPostMutation } from '../../../api/discussions';
import { LIMITS } from '../../../api/limits';
import type { ThreadDetail } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextLink } from '../../../components/buttons/TextLink';
import { MuteNotice } from '../../../components/content/MuteNotice';
import { Icon } from '../../../components/graphics/Icon';
import { TextField } from '../../../components/inputs/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Caption } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import { useAction } from '../../../hooks/useAction';
import { useAppStore } from '../../../hooks/useStore';
import { itemQueued, queuedPostEdited, selectOutboxEntry } from '../../../reducers/outbox';
import { findLengthError } from '../../../utils/validation';
import { useComposerDrafts } from './composerDrafts';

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
  const { dispatch, getState } = useAppStore();
  const inputRef = useRef<TextInput>(null);
  const [editPost] = useEditPostMutation();
  const { reply, edit } = useComposerDrafts(thread.id);
  const { parent } = reply.values;
  const { postId: editedPostId } = edit.values;
  const activeDraft = editedPostId ? edit : reply;
  const { body } = activeDraft.values;
  const lengthError = findLengthError(body, LIMITS.PostCreate.body);

  useEffect(() => {
    if (parent?.id || editedPostId) inputRef.current?.focus();
  }, [editedPostId, parent?.id]);

  const send = useAction(async () => {
    if (editedPostId && selectOutboxEntry(getState(), editedPostId)?.kind === 'post') {
      dispatch(queuedPostEdited({ id: editedPostId, body: body.trim() }));
    } else if (editedPostId) {
      await editPost({ id: editedPostId, threadId: thread.id, body }).unwrap();
    } else {
      // The root post of a general thread has the thread's id.
      const rootPostId = thread.subjectType === 'general' ? thread.id : null;
      dispatch(
        itemQueued({
          kind: 'post',
          id: randomUUID(),
          threadId: thread.id,
          subjectTitle: thread.title,
          parentId: parent?.id ?? rootPostId,
          body: body.trim(),
        }),
      );
    }
    activeDraft.clear();
  });

  return (
    <>
      {thread.mute && <MuteNotice mute={thread.mute} />}
      {editedPostId !== null && (
        <ComposerMode
          icon="pencil-outline"
          label={t('discussions.editing')}
          onCancel={edit.clear}
        />
      )}
      {!editedPostId && parent && (
        <ComposerMode
          icon="reply-outline"
          label={t('discussions.replyingTo', { name: parent.authorName })}
          onCancel={() => reply.update({ parent: null })}
        />
      )}
      <Row gap={4} style={styles.row}>
        <Column fill>
          <TextField
            ref={inputRef}
            isLabelHidden
            multiline
            label={t('discussions.writeReply')}
            value={body}
            error={body.trim() ? lengthError : undefined}
            editable={!thread.mute}
            aria-disabled={thread.mute !== null}
            style={styles.input}
            onChangeText={(text) => activeDraft.update({ body: text })}
          />
        </Column>
        <IconButton
          icon={editedPostId ? 'check' : 'send'}
          label={editedPostId ? t('common.save') : t('common.send')}
          color="onAccent"
          background="primary"
          isDisabled={lengthError !== undefined || thread.mute !== null}
          onPress={send.run}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -4 },
  input: { minHeight: 0, maxHeight: 140 },
});
