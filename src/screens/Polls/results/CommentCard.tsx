import type { PollComment } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { formatUserName } from '../../../i18n/formatNames';

export function CommentCard({ comment }: { comment: PollComment }) {
  return (
    <Card gap={4}>
      <UserText>{comment.text}</UserText>
      {comment.author && <Caption>{formatUserName(comment.author)}</Caption>}
    </Card>
  );
}
