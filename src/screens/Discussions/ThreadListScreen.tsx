import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListThreadsInfiniteQuery } from '../../api/discussions';
import { flattenPages } from '../../api/paging';
import type { ThreadSummary } from '../../api/schema';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { OutboxCard } from '../../components/content/OutboxCard';
import { Badge } from '../../components/graphics/Badge';
import { IconTile } from '../../components/graphics/Tile';
import { Row } from '../../components/layout/Flex';
import { ListRow } from '../../components/layout/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { Caption } from '../../components/text/AppText';
import type { CommunityTabProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import { formatAge } from '../../i18n/formatDates';
import { formatThreadTitle } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { selectOutbox } from '../../reducers/outbox';
import { SUBJECT_ICONS } from './subjectIcons';

/** Separate texts, because in one paragraph an excerpt of the other direction loses its start. */
function LatestPost({ authorName, excerpt }: { authorName: string; excerpt: string }) {
  const isNarrow = useIsNarrow();
  if (isNarrow) {
    return (
      <>
        <Caption numberOfLines={1}>{authorName}</Caption>
        <Caption numberOfLines={1}>{excerpt}</Caption>
      </>
    );
  }
  return (
    <Row gap={4}>
      <Caption numberOfLines={1} style={styles.unshrunk}>
        {authorName}
      </Caption>
      <Caption aria-hidden style={styles.unshrunk}>
        ·
      </Caption>
      <Caption numberOfLines={1}>{excerpt}</Caption>
    </Row>
  );
}

function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { unreadCount, latestExcerpt } = thread;
  return (
    <ListRow
      leading={<IconTile {...SUBJECT_ICONS[thread.subjectType]} />}
      title={formatThreadTitle(thread.title)}
      badge={unreadCount > 0 && <Badge label={t('discussions.newCount', { count: unreadCount })} />}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      {latestExcerpt !== null && (
        <LatestPost
          authorName={thread.latestAuthorName ?? t('members.deleted')}
          excerpt={latestExcerpt || t('photos.photo')}
        />
      )}
      <Caption>
        {joinDetails(
          t('discussions.replyCount', { count: thread.replyCount }),
          formatAge(thread.lastActivityAt),
        )}
      </Caption>
    </ListRow>
  );
}

export function ThreadListScreen({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListThreadsInfiniteQuery(community.id);
  const threads = flattenPages(query.currentData);
  const queuedCards = useAppSelector(selectOutbox)
    .filter((item) => item.kind === 'thread' && item.communityId === community.id)
    .filter((item) => !threads.some(({ id }) => id === item.id))
    .map((item) => <OutboxCard key={item.id} item={item} />);
  const emptyState = (
    <EmptyState
      icon="forum"
      tone="blue"
      title={t('discussions.emptyTitle')}
      message={community.isArchived ? t('archive.empty') : t('discussions.emptyMessage')}
    />
  );

  return (
    <>
      <PagedList
        layout="rows"
        query={query}
        items={threads}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        header={queuedCards.length > 0 && queuedCards}
        empty={queuedCards.length > 0 ? null : emptyState}
      />
      {!community.isArchived && (
        <FloatingButton
          label={t('discussions.new')}
          onPress={() => navigation.navigate('ThreadEditor', { communityId: community.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unshrunk: { flexShrink: 0, maxWidth: '45%' },
});
