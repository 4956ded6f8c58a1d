import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPostsInfiniteQuery } from '../../../api/discussions';
import { flattenPages } from '../../../api/paging';
import type { ThreadDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useAppSelector } from '../../../hooks/useStore';
import { formatThreadTitle } from '../../../i18n/formatNames';
import { type QueuedPost, selectOutbox } from '../../../reducers/outbox';
import { SUBJECT_ICONS } from '../subjectIcons';
import { mergeQueuedPosts, type ThreadItem } from './threadItems';
import { ThreadItemView } from './ThreadItemView';

type PostListProps = {
  thread: ThreadDetail;
  focusedPostId?: string;
  onFocusPost(postId: string | undefined): void;
};

function SubjectLink({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { subjectType, subjectId, title } = thread;
  if (subjectType === 'general' || subjectId === null) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...SUBJECT_ICONS[subjectType]} />}
        title={formatThreadTitle(title)}
        subtitle={t(`contentTypes.${subjectType}`)}
        onPress={() => openContent(subjectType, subjectId)}
      />
    </RowGroup>
  );
}

export function PostList({ thread, focusedPostId, onFocusPost }: PostListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [fromPostId, setFromPostId] = useState<string>();
  const query = useListPostsInfiniteQuery({ threadId: thread.id, fromPostId });
  const queuedPosts = useAppSelector(selectOutbox).filter(
    (item): item is QueuedPost => item.kind === 'post' && item.threadId === thread.id,
  );
  const items = mergeQueuedPosts(flattenPages(query.currentData), queuedPosts);
  const focusedIndex = items.findIndex(({ id }) => id === focusedPostId);
  const { firstUnreadPostId } = thread;
  const hasUnloadedUnread =
    firstUnreadPostId !== null &&
    query.hasNextPage &&
    !items.some(({ id }) => id === firstUnreadPostId);

  // A post beyond the loaded pages is reached by restarting the list at that post.
  const isFocusedPostMissing = focusedIndex === -1 && query.isSuccess && !query.isFetching;
  if (focusedPostId && isFocusedPostMissing && fromPostId !== focusedPostId) {
    setFromPostId(focusedPostId);
  }

  useEffect(() => {
    if (focusedIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: focusedIndex, viewPosition: 0.5 });
    }
  }, [focusedIndex]);

  function showFromStart() {
    onFocusPost(undefined);
    setFromPostId(undefined);
  }

  const header = (
    <>
      <SubjectLink thread={thread} />
      {fromPostId !== undefined && (
        <Button
          isCompact
          variant="tonal"
          icon="arrow-up"
          label={t('discussions.showEarlier')}
          onPress={showFromStart}
        />
      )}
      {hasUnloadedUnread && (
        <Button
          isCompact
          variant="tonal"
          icon="arrow-down"
          label={t('discussions.jumpToNew')}
          onPress={() => onFocusPost(firstUnreadPostId)}
        />
      )}
    </>
  );

  return (
    <PagedList
      layout="plain"
      listRef={listRef}
      query={query}
      items={items}
      getKey={(item) => item.id}
      renderItem={(item) => <ThreadItemView thread={thread} item={item} />}
      header={header}
      empty={
        <EmptyState
          icon="forum"
          tone="blue"
          title={t('discussions.noReplies')}
          message={t('discussions.noRepliesMessage')}
        />
      }
    />
  );
}
