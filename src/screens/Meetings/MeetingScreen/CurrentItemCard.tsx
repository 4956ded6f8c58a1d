import { useTranslation } from 'react-i18next';
import type { MeetingDetail, VoteSummary } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { BrandCard } from '../../../components/content/MeetingCard';
import { SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../i18n/joinDetails';
import { describeVoteType, getCurrentIndex, listVotes } from '../agenda';
import { VoteBadge } from '../VoteBadge';
import { VoteButton } from '../VoteButton';

function OpenVote({ vote }: { vote: VoteSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <AppText color="onBrandSecondary">
        {joinDetails(describeVoteType(vote), vote.question)}
      </AppText>
      {vote.pendingVoterIds.length > 0 ? (
        <VoteButton vote={vote} variant="highlight" />
      ) : (
        <Button
          isCompact
          variant="tonal"
          label={t('meetingVotes.view')}
          onPress={() => navigation.navigate('Poll', { pollId: vote.id })}
        />
      )}
    </>
  );
}

export function CurrentItemCard({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const index = getCurrentIndex(meeting);
  const item = meeting.items[index];
  // A vote can stay open while the chair moves on.
  const openVotes = listVotes(meeting).filter(({ status }) => status === 'open');
  const lastResult = item?.votes.findLast(
    ({ status }) => status === 'closed' || status === 'counting',
  );

  if (!item) return null;
  return (
    <BrandCard>
      <Caption variant="captionStrong" color="highlight">
        {joinDetails(
          t('agenda.now'),
          t('agenda.position', { number: index + 1, total: meeting.items.length }),
        )}
      </Caption>
      <UserText variant="headline" color="onBrand" aria-live="polite">
        {item.title}
      </UserText>
      {openVotes.map((vote) => (
        <OpenVote key={vote.id} vote={vote} />
      ))}
      {openVotes.length === 0 && lastResult && (
        <SpreadRow>
          <AppText color="onBrandSecondary">{describeVoteType(lastResult)}</AppText>
          <VoteBadge vote={lastResult} />
        </SpreadRow>
      )}
    </BrandCard>
  );
}
