import { useTranslation } from 'react-i18next';
import type { VoteSummary } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';

export function VoteButton({
  vote,
  variant,
}: {
  vote: VoteSummary;
  variant: 'highlight' | 'tonal';
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = vote.pendingVoterIds.length;
  return (
    <Button
      variant={variant}
      icon="vote"
      label={joinDetails(
        t('meetingVotes.voteNow'),
        count > 1 && t('meetingVotes.ballotCount', { count }),
      )}
      onPress={() => navigation.navigate('Poll', { pollId: vote.id })}
    />
  );
}
