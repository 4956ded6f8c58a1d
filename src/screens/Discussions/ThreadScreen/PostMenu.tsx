import { useTranslation } from 'react-i18next';
import { useDeletePostMutation } from '../../../api/discussions';
import type { PostResponse, ThreadDetail } from '../../../api/schema';
import { Avatar } from '../../../components/graphics/Avatar';
import { Row } from '../../../components/layout/Flex';
import { Quote } from '../../../components/layout/Quote';
import { ActionSheet, type MenuActions } from '../../../components/overlays/ActionSheet';
import { UserText } from '../../../components/text/UserText';
import type { ReportTarget } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBlockAction } from '../../../hooks/useBlockAction';
import { useCommunity } from '../../../hooks/useCommunities';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { copyText } from '../../../utils/clipboard';
import { useComposerActions } from './composerDrafts';
import { convertToMessage } from './threadItems';

type PostMenuProps = { thread: ThreadDetail; post: PostResponse; onClose(): void };

function getDeletionMessageKey(thread: ThreadDetail, post: PostResponse) {
  if (!post.isRoot) return 'discussions.deleteMessage';
  return thread.replyCount > 0 ? 'discussions.deleteRootMessage' : 'discussions.deleteOnlyMessage';
}

export function PostMenu({ thread, post, onClose }: PostMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const community = useCommunity(thread.communityId);
  const { startReply, startEdit } = useComposerActions(thread.id);
  const [deletePost] = useDeletePostMutation();
  const blockAction = useBlockAction(post.author);
  const target: ReportTarget = {
    communityId: thread.communityId,
    targetType: 'post',
    targetId: post.id,
  };
  const body = post.body ?? '';
  const canWrite = !thread.mute && !community?.isArchived;
  const isVisible = post.status === 'visible';

  const deletion = useConfirmedAction(
    {
      title: t('discussions.deleteTitle'),
      message: t(getDeletionMessageKey(thread, post)),
      confirmLabel: t('common.delete'),
    },
    () => deletePost({ id: post.id, threadId: thread.id }).unwrap(),
  );

  const actions: MenuActions = [
    canWrite && {
      icon: 'reply-outline',
      label: t('discussions.reply'),
      onPress: () => startReply(post),
    },
    post.isOwn &&
      isVisible &&
      canWrite && {
        icon: 'pencil-outline',
        label: t('common.edit'),
        onPress: () => startEdit(post.id, convertToMessage(post)),
      },
    post.reactions.length > 0 && {
      icon: 'emoticon-happy-outline',
      label: t('reactions.title'),
      onPress: () => navigation.navigate('Reactions', { postId: post.id }),
    },
    body !== '' && {
      icon: 'content-copy',
      label: t('common.copyText'),
      onPress: () => copyText(body),
    },
    !post.isOwn && {
      icon: 'flag-outline',
      label: t('reports.report'),
      onPress: () => navigation.navigate('Report', target),
    },
    !post.isOwn && !post.isAuthorBlocked && blockAction,
    !post.isOwn &&
      isVisible &&
      community?.canModerate === true && {
        icon: 'eye-off-outline',
        label: t('moderation.hide'),
        isDestructive: true,
        onPress: () => navigation.navigate('Hide', target),
      },
    post.isOwn &&
      !community?.isArchived && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: deletion.run,
      },
  ];

  return (
    <ActionSheet actions={actions} onClose={onClose}>
      <Quote>
        <Row>
          <Avatar user={post.author} size={32} />
          <UserText fill numberOfLines={2}>
            {body || t('photos.photo')}
          </UserText>
        </Row>
      </Quote>
    </ActionSheet>
  );
}
