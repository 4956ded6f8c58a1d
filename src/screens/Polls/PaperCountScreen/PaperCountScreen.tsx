import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPaperCountQuery } from '../../../api/elections';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLivePoll } from '../../../hooks/useLivePoll';
import { closeScreen } from '../../../utils/navigation';
import { getKindDefinition } from '../kinds';
import { AnswersEntry } from './AnswersEntry';
import { CountReview } from './CountReview';
import { TotalsEntry } from './TotalsEntry';

export function PaperCountScreen({ route }: ScreenProps<'PaperCount'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pollQuery = useLivePoll(route.params.pollId);
  const countQuery = useGetPaperCountQuery(route.params.pollId);
  const [editedVersion, setEditedVersion] = useState<number>();
  // Kept here to survive another teller's save. Like an anonymous answer, it never reaches the disk.
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>();
  const poll = pollQuery.currentData;
  const count = countQuery.currentData;
  const isConfirmed = poll?.status === 'closed';

  useEffect(() => {
    if (isConfirmed) closeScreen(navigation);
  }, [isConfirmed, navigation]);

  if (!poll) return <FallbackScreen title={t('paperCount.title')} query={pollQuery} />;
  if (!count) return <FallbackScreen title={t('paperCount.title')} query={countQuery} />;
  if (count.isComplete && count.version !== editedVersion) {
    return <CountReview poll={poll} count={count} onEdit={() => setEditedVersion(count.version)} />;
  }
  const marks = getKindDefinition(poll.kind).ballot.getPaperMarks?.(poll);
  if (!marks) return <AnswersEntry poll={poll} count={count} />;
  return (
    <TotalsEntry
      poll={poll}
      count={count}
      marks={marks}
      editedTexts={editedTexts}
      onEdit={setEditedTexts}
    />
  );
}
