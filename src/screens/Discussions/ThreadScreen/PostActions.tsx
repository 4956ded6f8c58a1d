import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PostResponse, ReactionKind, ThreadDetail } from '../../../api/schema';
import { TextLink } from '../../../components/buttons/TextLink';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/graphics/Icon';
import { Row } from '../../../components/layout/Flex';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsArchived } from '../../../hooks/useCommunities';
import { useComposerActions } from './composerDrafts';
import { ReactionChips, ReactionPicker } from './Reactions';
import { useReactions } from './useReactions';

type PostActionsProps = { thread: ThreadDetail; post: PostResponse; onOpenMenu(): void };

export function PostActions({ thread, post, onOpenMenu }: PostActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startReply } = useComposerActions(thread.id);
  const { reactions, toggleReaction } = useReactions(post);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canWrite = !useIsArchived(thread.communityId) && !thread.mute;
  const canReact = canWrite && post.status === 'visible';
  const showWhoReacted = () => navigation.navigate('Reactions', { postId: post.id });

  function pickReaction(kind: ReactionKind) {
    setIsPickerOpen(false);
    void toggleReaction(kind);
  }

  return (
    <Row wrap style={[styles.actions, reactions.length > 0 && styles.withChips]}>
      <ReactionChips reactions={reactions} onPress={canReact ? toggleReaction : showWhoReacted} />
      <Row gap={22}>
        {canReact && (
          <Touchable
            aria-label={t('reactions.add')}
            hitSlop={14}
            onPress={() => setIsPickerOpen(true)}
          >
            <Icon name="emoticon-plus-outline" color="neutral" size={20} />
          </Touchable>
        )}
        {canWrite && (
          <TextLink
            color="neutral"
            label={t('discussions.reply')}
            onPress={() => startReply(post)}
          />
        )}
        <Touchable aria-label={t('discussions.messageOptions')} hitSlop={14} onPress={onOpenMenu}>
          <Icon name="dots-horizontal" color="neutral" size={20} />
        </Touchable>
      </Row>
      {isPickerOpen && (
        <BottomSheet title={t('reactions.add')} onClose={() => setIsPickerOpen(false)}>
          <ReactionPicker reactions={reactions} onPress={pickReaction} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 14, rowGap: 4 },
  withChips: { paddingVertical: 4 },
});
