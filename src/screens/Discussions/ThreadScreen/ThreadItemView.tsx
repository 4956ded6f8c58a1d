import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThreadDetail } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { UserText } from '../../../components/text/UserText';
import { formatThreadTitle } from '../../../i18n/formatNames';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import { PostView } from './PostView';
import { QueuedPostView } from './QueuedPostView';
import type { ThreadItem } from './threadItems';

type ThreadItemViewProps = ThreadItem & {
  thread: ThreadDetail;
  isNew: boolean;
  isHighlighted: boolean;
};

/** Memoized, because the list renders whenever another post changes or scrolls into view. */
export const ThreadItemView = memo(function ThreadItemView({
  thread,
  isNew,
  isHighlighted,
  ...item
}: ThreadItemViewProps) {
  const colors = useColors();
  const content = item.post ? (
    <PostView thread={thread} post={item.post} isNew={isNew} />
  ) : (
    <QueuedPostView thread={thread} post={item.queued} />
  );

  if (item.post?.isRoot) {
    return (
      <Card gap={4} style={styles.root}>
        <UserText variant="title" role="heading">
          {formatThreadTitle(thread.title)}
        </UserText>
        {content}
      </Card>
    );
  }

  // In a general thread all replies descend from the root post, which adds no indent.
  const indentCount = thread.subjectType === 'general' ? item.depth - 1 : item.depth;
  return (
    <View
      style={[
        styles.reply,
        isHighlighted && [styles.highlighted, { backgroundColor: colors.amberContainer }],
      ]}
    >
      {Array.from({ length: indentCount }, (_, index) => (
        <View key={index} style={[styles.indent, { backgroundColor: colors.outline }]} />
      ))}
      <Column fill>{content}</Column>
    </View>
  );
});

const styles = StyleSheet.create({
  root: { marginBottom: 8, paddingBottom: 6 },
  reply: { flexDirection: 'row' },
  highlighted: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: RADIUS.field },
  indent: { width: 2, marginStart: 14, marginEnd: 10 },
});
