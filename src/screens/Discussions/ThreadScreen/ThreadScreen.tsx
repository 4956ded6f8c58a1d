import { useTranslation } from 'react-i18next';
import { useGetThreadQuery } from '../../../api/discussions';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { Composer } from './Composer';
import { PostList } from './PostList';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { threadId, postId } = route.params;
  const query = useGetThreadQuery(threadId);
  const thread = query.currentData;
  const title = t('contentTypes.thread');

  if (!thread) return <FallbackScreen title={title} query={query} />;
  const header = (
    <Header title={title}>
      <MenuButton
        actions={[
          thread.canEditTitle &&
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
    <Screen header={header} footer={<Composer thread={thread} />}>
      <PostList key={`${threadId}/${postId}`} thread={thread} linkedPostId={postId} />
    </Screen>
  );
}
