import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnVotersQuery } from '../../../api/meetingVotes';
import { useGetOwnBallotQuery } from '../../../api/polls';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useLivePoll } from '../../../hooks/useLivePoll';
import { useOriginalToggle } from '../../../hooks/useOriginalToggle';
import { BallotView } from './BallotView';
import { HolderBallots } from './HolderBallots';
import { OriginalToggleContext } from './OriginalToggleContext';
import { StatusView } from './StatusView';
import { useBallotDraftCleanup } from './useBallotDraft';

export function PollScreen({ route }: ScreenProps<'Poll'>) {
  const { t } = useTranslation();
  const { pollId } = route.params;
  const [isChangingVote, setIsChangingVote] = useState(false);
  const query = useLivePoll(pollId);
  const [poll, originalToggle] = useOriginalToggle(query.currentData);
  const ballotQuery = useGetOwnBallotQuery(pollId, {
    skip: !poll?.hasVoted,
    refetchOnMountOrArgChange: false,
  });
  const ownAnswer = ballotQuery.currentData?.answer ?? null;
  const mayHoldProxies = Boolean(poll?.canVote && poll.meetingVote?.proxyCount);
  const votersQuery = useListOwnVotersQuery(pollId, { skip: !mayHoldProxies });
  const voters = votersQuery.currentData;
  useBallotDraftCleanup(poll);

  if (!poll) return <FallbackScreen title={t('contentTypes.poll')} query={query} />;
  if (mayHoldProxies && !voters) {
    return <FallbackScreen title={t('contentTypes.poll')} query={votersQuery} />;
  }
  if (mayHoldProxies && voters?.some(({ hasProxy }) => hasProxy)) {
    return (
      <OriginalToggleContext value={originalToggle}>
        <HolderBallots poll={poll} voters={voters} onRefresh={query.refetch} />
      </OriginalToggleContext>
    );
  }
  if (poll.canVote && (!poll.hasVoted || isChangingVote)) {
    if (isChangingVote && !ballotQuery.currentData) {
      return <FallbackScreen title={t('contentTypes.poll')} query={ballotQuery} />;
    }
    return (
      <OriginalToggleContext value={originalToggle}>
        <BallotView poll={poll} ownAnswer={ownAnswer} onClose={() => setIsChangingVote(false)} />
      </OriginalToggleContext>
    );
  }
  return (
    <OriginalToggleContext value={originalToggle}>
      <StatusView
        poll={poll}
        ownAnswer={ownAnswer}
        onRefresh={query.refetch}
        onChangeVote={() => setIsChangingVote(true)}
      />
    </OriginalToggleContext>
  );
}
