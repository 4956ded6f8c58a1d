import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/paging';
import { useListPollsInfiniteQuery } from '../../api/polls';
import type { PollPhase, PollSummary } from '../../api/schema';
import { ButtonFace } from '../../components/buttons/Button';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { Badge } from '../../components/graphics/Badge';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { SpreadRow } from '../../components/layout/Flex';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { CommunityTabProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWatchedCounts } from '../../hooks/useWatchedCounts';
import { joinDetails } from '../../i18n/joinDetails';
import { getShare } from '../../utils/numbers';
import { PollBadges, PollDeadline, usePollStatus } from './PollBadges';
import { formatTurnout } from './turnout';

const PHASES: PollPhase[] = ['open', 'upcoming', 'ended'];

function PollCard({ poll }: { poll: PollSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOpen = usePollStatus(poll) === 'open';
  const isAwaitingVote = isOpen && poll.canVote && (!poll.hasVoted || poll.hasPendingBallot);
  const hasTurnout = poll.eligibleCount > 0;
  const details = joinDetails(
    hasTurnout && formatTurnout(poll),
    poll.replyCount > 0 && t('discussions.replyCount', { count: poll.replyCount }),
  );

  return (
    <Card onPress={() => navigation.navigate('Poll', { pollId: poll.id })}>
      <SpreadRow>
        <PollBadges poll={poll} />
        <PollDeadline poll={poll} />
      </SpreadRow>
      <UserText variant="title">{poll.question}</UserText>
      {hasTurnout && (
        <ProgressBar
          share={getShare(poll.ballotCount, poll.eligibleCount)}
          color={isOpen ? 'primary' : 'secondaryBar'}
        />
      )}
      {details !== '' && (
        <SpreadRow>
          <Caption>{details}</Caption>
          {poll.hasVoted && !isAwaitingVote && (
            <Badge tone="green" icon="check" label={t('polls.youVoted')} />
          )}
          {isAwaitingVote && <ButtonFace isCompact label={t('polls.vote')} />}
        </SpreadRow>
      )}
    </Card>
  );
}

export function PollListScreen({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [phase, setPhase] = useState<PollPhase>('open');
  const query = useListPollsInfiniteQuery({ communityId: community.id, phase });
  useWatchedCounts('poll.updated', community.id);
  const emptyMessage = community.canPublish ? t('polls.emptyOrganizer') : t('polls.emptyMember');

  return (
    <>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(poll) => poll.id}
        renderItem={(poll) => <PollCard poll={poll} />}
        header={
          <SegmentedControl
            choices={PHASES.map((value) => ({ value, label: t(`polls.phases.${value}`) }))}
            value={phase}
            onChange={setPhase}
          />
        }
        empty={
          <EmptyState
            icon="vote"
            tone="primary"
            title={t(`polls.emptyTitles.${phase}`)}
            message={emptyMessage}
          />
        }
      />
      {community.canPublish && (
        <FloatingButton
          label={t('polls.new')}
          onPress={() => navigation.navigate('PollEditor', { communityId: community.id })}
        />
      )}
    </>
  );
}
