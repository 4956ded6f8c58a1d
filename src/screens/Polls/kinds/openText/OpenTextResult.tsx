import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../../api/paging';
import { useListPollCommentsInfiniteQuery } from '../../../../api/polls';
import { Button } from '../../../../components/buttons/Button';
import { QueryFallback } from '../../../../components/states/QueryFallback';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { CommentCard } from '../../results/CommentCard';
import { HiddenTextsNotice } from '../../results/HiddenTextsNotice';
import type { ChartProps } from '../definition';

const PREVIEW_COUNT = 3;

export function OpenTextResult({ poll }: ChartProps<'open_text'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListPollCommentsInfiniteQuery({ id: poll.id });
  const answers = flattenPages(query.currentData);

  if (!query.currentData) return <QueryFallback query={query} skeleton="cards" />;
  return (
    <>
      {answers.slice(0, PREVIEW_COUNT).map((answer, index) => (
        <CommentCard key={index} poll={poll} comment={answer} />
      ))}
      <HiddenTextsNotice pages={query.currentData.pages} />
      {answers.length > PREVIEW_COUNT && (
        <Button
          variant="tonal"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('PollComments', { pollId: poll.id })}
        />
      )}
    </>
  );
}
