import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Card, RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Notice } from '../../../components/states/Notice';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDateTime } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { formatAnswer } from '../answers';
import type { Answer } from '../ballots/ballotDraft';
import { getKindDefinition } from '../kinds';
import { formatOption } from '../pollOptions';
import { findRunoff } from '../seats/runoff';
import { CountLinks } from './CountLinks';
import { EventLink } from './EventLink';
import { IneligibilityNotice } from './IneligibilityNotice';
import { MeetingRow } from './MeetingRow';
import { OutcomeCard } from './OutcomeCard';
import { PollLayout } from './PollLayout';
import { ResultView } from './ResultView';
import { RulesCard } from './RulesCard';
import { RunoffButton } from './RunoffButton';
import { RunoffLinks } from './RunoffLinks';
import { TellerLink } from './TellerLink';
import { TurnoutCard } from './TurnoutCard';
import { VoteConfirmation } from './VoteConfirmation';

type StatusViewProps = {
  poll: PollDetail;
  ownAnswer: Answer | null;
  onRefresh(): unknown;
  onChangeVote(): void;
};

function StatusNotice({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const endedByParams = { name: formatUserName(poll.endedBy), date: formatDateTime(poll.closesAt) };

  switch (poll.status) {
    case 'draft':
      return (
        <Notice
          icon="clock-outline"
          tone="amber"
          message={t(poll.meetingId ? 'meetingVotes.waitsForChair' : 'polls.upcomingNotice')}
        />
      );
    case 'cancelled':
      if (poll.meetingId && poll.eligibleCount === 0) return null;
      return (
        <Notice
          icon="cancel"
          tone="red"
          message={t(
            poll.endedByOperator ? 'polls.cancelledByOperator' : 'polls.cancelledBy',
            endedByParams,
          )}
        />
      );
    case 'counting':
      return <Notice icon="timer-sand" tone="amber" message={t('errors.poll_counting')} />;
    case 'closed':
      if (poll.meetingVote?.isShowOfHands) {
        return (
          <Notice
            icon="hand-back-right-outline"
            tone="blue"
            message={t('meetingVotes.showOfHands')}
          />
        );
      }
      if (poll.hasVoted && !poll.endedEarly) return null;
      return (
        <Notice
          icon="flag-checkered"
          tone="neutral"
          message={
            poll.endedEarly ? t('polls.closedEarlyBy', endedByParams) : t('errors.poll_closed')
          }
        />
      );
    case 'open':
      if (poll.hasPaperBallot) {
        return (
          <Notice
            icon="file-document-edit-outline"
            tone="blue"
            message={t('paperBallots.ownPaper')}
          />
        );
      }
      if (!poll.canVote) return <IneligibilityNotice poll={poll} />;
      return (
        <VoteConfirmation
          message={poll.liveResults ? t('polls.votedLive') : t('polls.votedHidden')}
        />
      );
  }
}

/** Every state of a poll in which the viewer is not filling in a ballot. */
export function StatusView({ poll, ownAnswer, onRefresh, onChangeVote }: StatusViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { results } = poll;
  // Results are often shown to a neighbor, so a secret ballot appears only under Change my vote.
  const shownAnswer = poll.anonymous ? null : ownAnswer;
  const isAnswerInChart =
    results && shownAnswer && getKindDefinition(poll.kind).result.marksAnswer?.(shownAnswer);

  function renderFooter() {
    if (poll.canVote) {
      return <Button variant="tonal" label={t('ballots.change')} onPress={onChangeVote} />;
    }
    const needsRunoff = findRunoff(poll) && !poll.runoffId;
    return poll.canManage && needsRunoff && <RunoffButton pollId={poll.id} />;
  }

  return (
    <PollLayout
      poll={poll}
      title={results ? t('results.title') : t('contentTypes.poll')}
      onRefresh={onRefresh}
      footer={renderFooter()}
    >
      <StatusNotice poll={poll} />
      {poll.isTeller && poll.status === 'counting' && (
        <Button
          label={t('paperCount.title')}
          onPress={() => navigation.navigate('PaperCount', { pollId: poll.id })}
        />
      )}
      {poll.meetingId && <MeetingRow meetingId={poll.meetingId} />}
      {poll.eventId && <EventLink eventId={poll.eventId} />}
      {poll.runoffId && <RunoffLinks poll={poll} runoffId={poll.runoffId} />}
      {results && <ResultView poll={poll} results={results} ownAnswer={shownAnswer} />}
      {!results && !poll.hasVoted && (
        <RowGroup>
          {poll.options.map((option) => (
            <ListRow key={option.id} title={formatOption(option)} />
          ))}
        </RowGroup>
      )}
      {poll.status === 'draft' && <RulesCard poll={poll} />}
      {poll.eligibleCount > 0 && <TurnoutCard poll={poll} />}
      <TellerLink poll={poll} />
      {poll.status === 'closed' && <OutcomeCard poll={poll} />}
      {shownAnswer && !isAnswerInChart && (
        <Card gap={2}>
          <Caption>{t('ballots.yourVote')}</Caption>
          <AppText>{formatAnswer(poll, shownAnswer)}</AppText>
        </Card>
      )}
      <CountLinks poll={poll} />
    </PollLayout>
  );
}
