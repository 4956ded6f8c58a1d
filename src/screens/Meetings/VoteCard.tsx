import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MeetingDetail, VoteSummary } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/graphics/Badge';
import { Icon } from '../../components/graphics/Icon';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Column, Row, SpreadRow } from '../../components/layout/Flex';
import { Notice } from '../../components/states/Notice';
import { AppText, Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLivePoll } from '../../hooks/useLivePoll';
import { formatNumber } from '../../i18n/formatNumbers';
import { useColors } from '../../theme/themes';
import { getShare } from '../../utils/numbers';
import { getKindDefinition } from '../Polls/kinds';
import { TellerLink } from '../Polls/PollScreen/TellerLink';
import { formatTurnout } from '../Polls/turnout';
import { canOpenVote, describeVoteType, hasPendingAmendment, listVotes } from './agenda';
import { VoteBadge } from './VoteBadge';
import { VoteButton } from './VoteButton';

type VoteCardProps = { meeting: MeetingDetail; vote: VoteSummary };

function HandsButton({ meeting, vote }: VoteCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (vote.anonymous || !getKindDefinition(vote.kind).ballot.getPaperMarks) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="hand-back-right-outline"
      label={t('meetingVotes.countHands')}
      onPress={() => navigation.navigate('ShowOfHands', { meetingId: meeting.id, pollId: vote.id })}
    />
  );
}

/** The first ballot removes this button, so it comes last and moves no other. */
function OpenVoteHandsButton({ meeting, vote }: VoteCardProps) {
  const poll = useLivePoll(vote.id).currentData;
  return poll?.ballotCount === 0 && <HandsButton meeting={meeting} vote={vote} />;
}

function LiveTurnout({ pollId }: { pollId: string }) {
  const { t } = useTranslation();
  const poll = useLivePoll(pollId).currentData;

  if (poll?.status !== 'open') return null;
  const { ballotCount, eligibleCount } = poll;
  return (
    <>
      <Row gap={8} accessible aria-label={formatTurnout(poll)}>
        <AppText variant="display" role="none">
          {formatNumber(ballotCount)}
        </AppText>
        <AppText color="neutral" fill>
          {t('meetingVotes.turnout', { eligibleCount })}
        </AppText>
      </Row>
      <ProgressBar share={getShare(ballotCount, eligibleCount)} />
      <TellerLink poll={poll} />
    </>
  );
}

function DraftActions({ meeting, vote }: VoteCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const votes = listVotes(meeting);
  const isReady = meeting.status === 'in_progress' && canOpenVote(vote, votes);
  const isMotionAmended = votes.some(({ id, isAmended }) => id === vote.motionId && isAmended);

  return (
    <>
      {isMotionAmended && (
        <Notice icon="alert-outline" tone="amber" message={t('amendments.alreadyAmended')} />
      )}
      {isReady && !vote.paperBallots && meeting.withoutAccountCount > 0 && (
        <Notice
          icon="cellphone-off"
          tone="amber"
          message={t('meetingVotes.withoutAccount', { voterCount: meeting.withoutAccountCount })}
        />
      )}
      {vote.isAmendable && (
        <Button
          isCompact
          variant="tonal"
          icon="pencil-plus-outline"
          label={t('amendments.add')}
          onPress={() => navigation.navigate('AmendmentEditor', { motionId: vote.id })}
        />
      )}
      {isReady && <HandsButton meeting={meeting} vote={vote} />}
    </>
  );
}

export function VoteCard({ meeting, vote }: VoteCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const isOpen = vote.status === 'open';

  return (
    <Card style={isOpen && [styles.openCard, { borderColor: colors.primary }]}>
      <Touchable onPress={() => navigation.navigate('Poll', { pollId: vote.id })}>
        <Column gap={10}>
          <SpreadRow>
            <Badge tone={vote.motionId ? 'amber' : 'primary'} label={describeVoteType(vote)} />
            {vote.status === 'draft' && hasPendingAmendment(vote, listVotes(meeting)) && (
              <Caption>{t('amendments.pending')}</Caption>
            )}
            <VoteBadge vote={vote} />
          </SpreadRow>
          <Row gap={4}>
            <UserText variant="title" fill>
              {vote.question}
            </UserText>
            <Icon name="chevron-right" color="neutral" />
          </Row>
        </Column>
      </Touchable>
      {meeting.canManage && isOpen && <LiveTurnout pollId={vote.id} />}
      {meeting.canManage && vote.status === 'draft' && (
        <DraftActions meeting={meeting} vote={vote} />
      )}
      {meeting.canManage && vote.status === 'counting' && (
        <Button
          isCompact
          variant="tonal"
          label={t('paperCount.title')}
          onPress={() => navigation.navigate('PaperCount', { pollId: vote.id })}
        />
      )}
      {vote.pendingVoterIds.length > 0 && <VoteButton vote={vote} variant="tonal" />}
      {meeting.canManage && isOpen && <OpenVoteHandsButton meeting={meeting} vote={vote} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  openCard: { borderWidth: 2 },
});
