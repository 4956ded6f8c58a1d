import { useTranslation } from 'react-i18next';
import { useGetThreadQuery } from '../../../api/discussions';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { Composer } from './Composer';
import { PostList } from './PostList';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const query = useGetThreadQuery(route.params.threadId);
  const thread = query.currentData;
  const title = t('contentTypes.thread');

  if (!thread) return <FallbackScreen title={title} query={query} />;
  return (
    <Screen header={<Header title={title} />} footer={<Composer thread={thread} />}>
      <PostList thread={thread} initialPostId={route.params.postId} />
    </Screen>
  );
}
