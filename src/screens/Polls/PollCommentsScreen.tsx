import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/paging';
import { useGetPollQuery, useListPollCommentsInfiniteQuery } from '../../api/polls';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { getOptionLabel } from './pollOptions';
import { CommentCard } from './results/CommentCard';
import { HiddenTextsNotice } from './results/HiddenTextsNotice';
import { NoVotesState } from './results/NoVotesState';

export function PollCommentsScreen({ route }: ScreenProps<'PollComments'>) {
  const { t } = useTranslation();
  const { pollId, optionId } = route.params;
  const query = useListPollCommentsInfiniteQuery({ id: pollId, optionId });
  const pollQuery = useGetPollQuery(pollId);
  const poll = pollQuery.currentData;
  const title = optionId ? t('results.comments') : t('results.answers');

  if (!poll) return <FallbackScreen title={title} query={pollQuery} skeleton="cards" />;
  const heading = optionId ? getOptionLabel(poll, optionId) : poll.question;
  return (
    <Screen header={<Header title={title} />}>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(_comment, index) => String(index)}
        renderItem={(comment) => <CommentCard poll={poll} comment={comment} />}
        header={
          <Column>
            <UserText variant="title">{heading}</UserText>
            <HiddenTextsNotice pages={query.currentData?.pages} />
          </Column>
        }
        empty={<NoVotesState />}
      />
    </Screen>
  );
}
