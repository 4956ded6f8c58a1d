import type { PollComment } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { formatUserName } from '../../../i18n/formatNames';

type CommentCardProps = { comment: PollComment; isAnonymous: boolean };

export function CommentCard({ comment, isAnonymous }: CommentCardProps) {
  return (
    <Card gap={4}>
      <UserText>{comment.text}</UserText>
      {!isAnonymous && <Caption>{formatUserName(comment.author)}</Caption>}
    </Card>
  );
}
