import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../../api/meetings';
import { Button } from '../../../components/buttons/Button';
import { BrandCard } from '../../../components/content/MeetingCard';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../i18n/joinDetails';
import { replaceScreen } from '../../../utils/navigation';
import { describeVoteType, listVotes } from '../../Meetings/agenda';

/** Leads from a vote to its meeting, or to the next vote once the chair has opened it. */
export function MeetingRow({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const { pollId } = useRoute<ScreenProps<'Poll'>['route']>().params;
  const navigation = useAppNavigation();
  // The socket keeps a cached agenda current.
  const meeting = useGetMeetingQuery(meetingId, { refetchOnMountOrArgChange: false }).currentData;
  const nextVote =
    meeting &&
    listVotes(meeting).find(
      ({ id, pendingVoterIds }) => id !== pollId && pendingVoterIds.length > 0,
    );

  if (nextVote) {
    return (
      <BrandCard>
        <Caption variant="captionStrong" color="highlight">
          {joinDetails(t('agenda.now'), describeVoteType(nextVote))}
        </Caption>
        <UserText variant="title" color="onBrand" aria-live="polite">
          {nextVote.question}
        </UserText>
        <Button
          variant="highlight"
          icon="vote"
          label={t('meetingVotes.voteNow')}
          onPress={() => replaceScreen(navigation, 'Poll', { pollId: nextVote.id })}
        />
      </BrandCard>
    );
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="gavel" tone="primary" />}
        title={t('meetings.open')}
        onPress={() => navigation.navigate('Meeting', { meetingId }, { pop: true })}
      />
    </RowGroup>
  );
}
