import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PostResponse, PostStatus, ThreadDetail } from '../../../api/schema';
import { HiddenContentNotice } from '../../../components/content/HiddenContentNotice';
import { RoleBadge } from '../../../components/graphics/Badge';
import { Row } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { formatAge } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { useColors } from '../../../theme/themes';
import { MessageLayout } from './MessageLayout';
import { PostActions } from './PostActions';
import { PostMenu } from './PostMenu';
import { convertToMessage } from './threadItems';

type PostViewProps = { thread: ThreadDetail; post: PostResponse; isNew: boolean };

function Placeholder({ status }: { status: PostStatus }) {
  const { t } = useTranslation();
  const isHidden = status === 'hidden';
  return (
    <View style={styles.notice}>
      <Notice
        tone="neutral"
        icon={isHidden ? 'eye-off-outline' : 'trash-can-outline'}
        message={isHidden ? t('discussions.hiddenPost') : t('discussions.deletedPost')}
      />
    </View>
  );
}

export function PostView({ thread, post, isNew }: PostViewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`post-${post.id}`)
        .runOnJS(true)
        .onStart(() => setIsMenuOpen(true)),
    [post.id],
  );
  if (post.body === null) return <Placeholder status={post.status} />;
  if (post.isAuthorBlocked && !isRevealed) {
    return (
      <View style={styles.notice}>
        <Notice
          tone="neutral"
          icon="cancel"
          message={t('blocks.collapsedPost')}
          actionLabel={t('blocks.show')}
          onAction={() => setIsRevealed(true)}
        />
      </View>
    );
  }

  const details = (
    <>
      <RoleBadge role={post.authorRole} />
      <Row gap={6} style={styles.age}>
        <Caption>
          {joinDetails(formatAge(post.createdAt), post.editedAt && t('common.edited'))}
        </Caption>
        {isNew && (
          <View
            accessible
            role="img"
            aria-label={t('discussions.newPost')}
            style={[styles.newDot, { backgroundColor: colors.primary }]}
          />
        )}
      </Row>
    </>
  );

  return (
    <GestureDetector gesture={longPress}>
      <View role="article" collapsable={false}>
        <MessageLayout
          author={post.author}
          name={post.isOwn ? t('common.you') : formatUserName(post.author)}
          details={details}
          message={convertToMessage(post)}
        >
          {post.status === 'hidden' && (
            <View style={styles.notice}>
              <HiddenContentNotice targetId={post.id} isOwn={post.isOwn} />
            </View>
          )}
          <PostActions thread={thread} post={post} onOpenMenu={() => setIsMenuOpen(true)} />
        </MessageLayout>
        {isMenuOpen && (
          <PostMenu thread={thread} post={post} onClose={() => setIsMenuOpen(false)} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 6 },
  age: { maxWidth: '100%' },
  newDot: { width: 8, height: 8, borderRadius: 4 },
});
