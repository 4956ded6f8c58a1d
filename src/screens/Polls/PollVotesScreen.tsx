import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/paging';
import { useGetPollQuery, useListNamedVotesInfiniteQuery } from '../../api/polls';
import { PersonRow } from '../../components/content/PersonRow';
import { Badge } from '../../components/graphics/Badge';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { formatAnswer } from './answers';
import { HiddenTextsNotice } from './results/HiddenTextsNotice';
import { NoVotesState } from './results/NoVotesState';

export function PollVotesScreen({ route }: ScreenProps<'PollVotes'>) {
  const { t } = useTranslation();
  const pollQuery = useGetPollQuery(route.params.pollId);
  const query = useListNamedVotesInfiniteQuery(route.params.pollId);
  const poll = pollQuery.currentData;

  if (!poll) return <FallbackScreen title={t('results.votes')} query={pollQuery} skeleton="rows" />;
  return (
    <Screen header={<Header title={t('results.votes')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(_vote, index) => String(index)}
        renderItem={({ voter, answer, isProxy }) => (
          <PersonRow
            user={voter}
            badge={isProxy && <Badge tone="blue" label={t('proxies.badge')} />}
          >
            <Caption>{formatAnswer(poll, answer)}</Caption>
          </PersonRow>
        )}
        header={
          <Column>
            <UserText variant="title">{poll.question}</UserText>
            <HiddenTextsNotice pages={query.currentData?.pages} />
          </Column>
        }
        empty={<NoVotesState />}
      />
    </Screen>
  );
}
