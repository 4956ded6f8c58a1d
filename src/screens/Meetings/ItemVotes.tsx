import { useTranslation } from 'react-i18next';
import type { AgendaItemSummary, MeetingDetail } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isActiveMeeting } from './agenda';
import { VoteCard } from './VoteCard';

export function ItemVotes({ meeting, item }: { meeting: MeetingDetail; item: AgendaItemSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { communityId } = meeting;
  return (
    <>
      {item.votes.map((vote) => (
        <VoteCard key={vote.id} meeting={meeting} vote={vote} />
      ))}
      {meeting.canManage && isActiveMeeting(meeting) && (
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('meetingVotes.add')}
          onPress={() => navigation.navigate('PollEditor', { communityId, agendaItemId: item.id })}
        />
      )}
    </>
  );
}
