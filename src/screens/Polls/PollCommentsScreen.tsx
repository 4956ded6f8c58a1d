import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/paging';
import { useListPollCommentsInfiniteQuery } from '../../api/polls';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { CommentCard } from './results/CommentCard';
import { NoVotesState } from './results/NoVotesState';

export function PollCommentsScreen({ route }: ScreenProps<'PollComments'>) {
  const { t } = useTranslation();
  const { pollId, optionId, heading, isAnonymous } = route.params;
  const query = useListPollCommentsInfiniteQuery({ id: pollId, optionId });

  return (
    <Screen header={<Header title={optionId ? t('results.comments') : t('results.answers')} />}>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(_comment, index) => String(index)}
        renderItem={(comment) => <CommentCard comment={comment} isAnonymous={isAnonymous} />}
        header={<UserText variant="title">{heading}</UserText>}
        empty={<NoVotesState />}
      />
    </Screen>
  );
}
