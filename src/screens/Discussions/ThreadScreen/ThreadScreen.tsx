import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetThreadQuery } from '../../../api/discussions';
import { isAccessDenied } from '../../../api/offlineCache';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useUnexpiredMute } from '../../../hooks/useActiveMute';
import { useIsArchived } from '../../../hooks/useCommunities';
import { usePinAction } from '../../../hooks/usePinAction';
import { useWatchedCounts } from '../../../hooks/useWatchedCounts';
import { Composer } from './Composer';
import { PostList } from './PostList';
import { SubscriptionButton } from './SubscriptionButton';
import { UnsentReply } from './UnsentReply';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { threadId, postId } = route.params;
  const query = useGetThreadQuery(threadId);
  const { currentData } = query;
  const mute = useUnexpiredMute(currentData?.mute);
  const thread = useMemo(() => currentData && { ...currentData, mute }, [currentData, mute]);
  const isArchived = useIsArchived(thread?.communityId);
  const pinAction = usePinAction('thread', thread);
  useWatchedCounts('reactions.changed', thread?.communityId);
  const title = t('contentTypes.thread');

  if (!thread) {
    return (
      <FallbackScreen title={title} query={query}>
        {isAccessDenied(query.error) && <UnsentReply threadId={threadId} />}
      </FallbackScreen>
    );
  }
  const header = (
    <Header title={title}>
      <SubscriptionButton thread={thread} />
      <MenuButton
        actions={[
          Boolean(thread.title) && pinAction,
          thread.canEditTitle &&
            !isArchived &&
            !thread.mute && {
              icon: 'pencil-outline',
              label: t('discussions.editTitle'),
              onPress: () => navigation.navigate('ThreadTitle', { threadId }),
            },
        ]}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={isArchived ? <ArchivedNotice /> : <Composer thread={thread} />}>
      <PostList key={`${threadId}/${postId}`} thread={thread} linkedPostId={postId} />
    </Screen>
  );
}
