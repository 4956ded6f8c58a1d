import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListReactionsInfiniteQuery } from '../../api/conversation';
import { flattenPages } from '../../api/paging';
import type { ReactionResponse } from '../../api/schema';
import { PersonRow } from '../../components/content/PersonRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { ReactionEmoji } from './ReactionEmoji';

export function ReactionsScreen({ route }: ScreenProps<'Reactions'>) {
  const { t } = useTranslation();
  const query = useListReactionsInfiniteQuery(route.params.postId);

  function renderReaction({ user, kind }: ReactionResponse) {
    const emoji = (
      <View accessible role="img" aria-label={t(`reactions.kinds.${kind}`)}>
        <ReactionEmoji kind={kind} size={22} />
      </View>
    );
    return <PersonRow user={user} trailing={emoji} />;
  }

  return (
    <Screen header={<Header title={t('reactions.title')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={({ user, kind }) => `${user.id}/${kind}`}
        renderItem={renderReaction}
        empty={
          <EmptyState
            icon="emoticon-happy"
            tone="neutral"
            title={t('reactions.emptyTitle')}
            message={t('reactions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
