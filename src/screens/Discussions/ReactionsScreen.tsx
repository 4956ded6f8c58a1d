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
import { ReactionIcon } from './ReactionIcon';

export function ReactionsScreen({ route }: ScreenProps<'Reactions'>) {
  const { t } = useTranslation();
  const query = useListReactionsInfiniteQuery(route.params.postId);

  function renderReaction({ user, kind }: ReactionResponse) {
    const icon = (
      <View accessible role="img" aria-label={t(`reactions.kinds.${kind}`)}>
        <ReactionIcon kind={kind} size={24} />
      </View>
    );
    return <PersonRow user={user} trailing={icon} />;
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
