import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkThreadReadMutation } from '../../../api/discussions';
import type { ThreadDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { useAction } from '../../../hooks/useAction';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { formatThreadTitle } from '../../../i18n/formatNames';
import { SUBJECT_ICONS } from '../subjectIcons';
import { type ThreadItem } from './threadItems';
import { ThreadItemView } from './ThreadItemView';
import { useThreadItems } from './useThreadItems';

/** About as many posts as fit on one screen. */
const FIRST_SCREEN_POST_COUNT = 4;

type PostListProps = { thread: ThreadDetail; initialPostId?: string };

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

function useReadMarker({ id: threadId, lastPostNumber }: ThreadDetail, hasLoadedPosts: boolean) {
  const [markRead] = useMarkThreadReadMutation();
  const isReading = useIsFocused() && hasLoadedPosts;
  useEffect(() => {
    if (isReading) void markRead({ threadId, lastPostNumber });
  }, [isReading, lastPostNumber, markRead, threadId]);
}

export function PostList({ thread, initialPostId }: PostListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const { query, items, focusedItem, focusPost, loadEarlierPosts, showFromStart } = useThreadItems(
    thread.id,
    initialPostId,
  );
  useReadMarker(thread, query.isSuccess);
  const showEarlier = useAction(loadEarlierPosts);
  const { firstUnreadPostId } = thread;
  const canJumpToUnread =
    firstUnreadPostId !== null &&
    firstUnreadPostId !== focusedItem?.id &&
    items.length > FIRST_SCREEN_POST_COUNT &&
    !items.slice(0, FIRST_SCREEN_POST_COUNT).some(({ id }) => id === firstUnreadPostId);

  const scrollToFocusedItem = useEffectEvent(() => {
    if (!focusedItem) return;
    // The padding at the end leaves room for the actions of a refused reply.
    if (focusedItem.queued && focusedItem === items.at(-1)) listRef.current?.scrollToEnd();
    else listRef.current?.scrollToItem({ item: focusedItem, viewPosition: 0.5 });
  });
  // Depends only on the ids, so that a post arriving above does not scroll the list again.
  useEffect(() => {
    scrollToFocusedItem();
  }, [focusedItem?.queued?.id, focusedItem?.post?.id]);

  const hasHeader = thread.subjectId !== null || query.hasPreviousPage || canJumpToUnread;
  const header = hasHeader && (
    <>
      <SubjectLink thread={thread} />
      {query.hasPreviousPage && (
        <Row gap={4}>
          <Button
            fill
            isCompact
            variant="tonal"
            icon="arrow-up"
            label={t('discussions.showEarlier')}
            isBusy={showEarlier.isBusy}
            onPress={showEarlier.run}
          />
          <IconButton
            icon="arrow-collapse-up"
            color="primary"
            background="primaryContainer"
            label={t('discussions.showFromStart')}
            onPress={showFromStart}
          />
        </Row>
      )}
      {canJumpToUnread && (
        <Button
          isCompact
          variant="tonal"
          icon="arrow-down"
          label={t('discussions.jumpToNew')}
          onPress={() => focusPost(firstUnreadPostId)}
        />
      )}
    </>
  );

  return (
    <PagedList
      layout="plain"
      keepsScrollPosition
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
