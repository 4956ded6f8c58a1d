import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetThreadQuery, useMarkThreadReadMutation } from '../../../api/discussions';
import type { ThreadDetail } from '../../../api/schema';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { Composer } from './Composer';
import { PostList } from './PostList';

function ThreadView({ thread, initialPostId }: { thread: ThreadDetail; initialPostId?: string }) {
  const { t } = useTranslation();
  const [focusedPostId, setFocusedPostId] = useState(initialPostId);
  const [markRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const { id: threadId, lastPostNumber } = thread;

  useEffect(() => {
    if (isFocused) void markRead({ threadId, lastPostNumber });
  }, [isFocused, lastPostNumber, markRead, threadId]);

  return (
    <Screen
      header={<Header title={t('contentTypes.thread')} />}
      footer={<Composer thread={thread} onQueued={setFocusedPostId} />}
    >
      <PostList thread={thread} focusedPostId={focusedPostId} onFocusPost={setFocusedPostId} />
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const query = useGetThreadQuery(route.params.threadId);
  if (!query.currentData) return <FallbackScreen title={t('contentTypes.thread')} query={query} />;
  return <ThreadView thread={query.currentData} initialPostId={route.params.postId} />;
}
