import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '../../../api/schema';
import { EmptyState } from '../../../components/states/EmptyState';
import { PostErrorBoundary } from '../../../components/states/ErrorBoundaries';
import { PagedList } from '../../../components/states/PagedList';
import { useIsArchived } from '../../../hooks/useCommunities';
import { JumpButtons } from './JumpButtons';
import { NewDivider } from './NewDivider';
import { EarlierPostButtons, SubjectLink } from './PostListHeader';
import type { ThreadItem } from './threadItems';
import { ThreadItemView } from './ThreadItemView';
import { useInitialPosition } from './useInitialPosition';
import { useNewPosts } from './useNewPosts';
import { useScrollToPosition } from './useScrollToPosition';
import { useThreadItems } from './useThreadItems';
import { useViewedPosts, VIEWABILITY_CONFIG } from './useViewedPosts';

type PostListProps = {
  thread: ThreadDetail;
  /** The post of an alert or a search result. Without it, the list opens at the first new post. */
  linkedPostId?: string;
};

export function PostList({ thread, linkedPostId }: PostListProps) {
  const { t } = useTranslation();
  const isArchived = useIsArchived(thread.communityId);
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const { firstNewPostId, initialPostCount, isNewPost } = useNewPosts(thread);
  const initialPosition = useInitialPosition(
    thread.id,
    linkedPostId ?? firstNewPostId,
    initialPostCount,
  );
  const { query, items, position, showPost, loadEarlierPosts, showFromStart } = useThreadItems(
    thread.id,
    initialPosition,
  );
  const isJumping = useScrollToPosition(listRef, items, position);
  const { hasNextPage, hasPreviousPage } = query;
  const { handleViewableItems, nextNewPostId, lastPostId } = useViewedPosts({
    listRef,
    thread,
    items,
    hasNextPage,
    isJumping,
  });

  function renderItem(item: ThreadItem) {
    return (
      <PostErrorBoundary item={item}>
        {item.id === firstNewPostId && !item.post?.isRoot && <NewDivider />}
        <ThreadItemView
          thread={thread}
          {...item}
          isNew={item.post !== undefined && isNewPost(item.post)}
          isHighlighted={item.id === linkedPostId}
        />
      </PostErrorBoundary>
    );
  }

  const header = (thread.subjectId !== null || hasPreviousPage) && (
    <>
      <SubjectLink thread={thread} />
      {hasPreviousPage && (
        <EarlierPostButtons onLoadEarlier={loadEarlierPosts} onShowFromStart={showFromStart} />
      )}
    </>
  );

  return (
    <>
      <PagedList
        key={position.fromPostId}
        layout="plain"
        keepsScrollPosition
        listRef={listRef}
        query={query}
        items={items}
        getKey={(item) => item.id}
        renderItem={renderItem}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        header={header}
        empty={
          <EmptyState
            icon="forum"
            tone="blue"
            title={t('discussions.noReplies')}
            message={isArchived ? t('archive.empty') : t('discussions.noRepliesMessage')}
          />
        }
      />
      <JumpButtons nextNewPostId={nextNewPostId} lastPostId={lastPostId} onJump={showPost} />
    </>
  );
}
