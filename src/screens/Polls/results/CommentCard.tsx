import { useTranslation } from 'react-i18next';
import { useRegisterCommentTargetMutation } from '../../../api/moderation';
import type { PollComment, PollDetail } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { type MenuActions, MenuButton } from '../../../components/overlays/ActionSheet';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity } from '../../../hooks/useCommunities';
import { formatUserName } from '../../../i18n/formatNames';

type CommentCardProps = { poll: PollDetail; comment: PollComment };

export function CommentCard({ poll, comment }: CommentCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canModerate = useCommunity(poll.communityId)?.canModerate ?? false;
  const [registerTarget] = useRegisterCommentTargetMutation();

  const openForm = useAction(async (screenName: 'Report' | 'Hide') => {
    const { targetId } = await registerTarget({ pollId: poll.id, text: comment.text }).unwrap();
    navigation.navigate(screenName, {
      communityId: poll.communityId,
      targetType: 'comment',
      targetId,
    });
  });
  const actions: MenuActions = [
    { icon: 'flag-outline', label: t('reports.report'), onPress: () => openForm.run('Report') },
    canModerate && {
      icon: 'eye-off-outline',
      label: t('moderation.hide'),
      isDestructive: true,
      onPress: () => openForm.run('Hide'),
    },
  ];

  return (
    <Card>
      <Row gap={4}>
        <Column gap={4} fill>
          <UserText>{comment.text}</UserText>
          {!poll.anonymous && <Caption>{formatUserName(comment.author)}</Caption>}
        </Column>
        <MenuButton actions={actions} title={t('contentTypes.comment')} isBusy={openForm.isBusy} />
      </Row>
    </Card>
  );
}
