import { useTranslation } from 'react-i18next';
import type { AgendaItemSummary, MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/graphics/Badge';
import { Icon } from '../../../components/graphics/Icon';
import { Tile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { getCurrentIndex, isActiveMeeting } from '../agenda';
import { VoteBadge } from '../VoteBadge';

type AgendaRowProps = { meeting: MeetingDetail; item: AgendaItemSummary; index: number };

function AgendaRow({ meeting, item, index }: AgendaRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentIndex = getCurrentIndex(meeting);
  const isPast = index < currentIndex;
  const [mainVote, ...otherVotes] = item.votes.filter(({ motionId }) => !motionId);

  function renderBadge() {
    if (index === currentIndex) return <Badge label={t('agenda.now')} />;
    return mainVote && otherVotes.length === 0 && <VoteBadge vote={mainVote} />;
  }

  return (
    <ListRow
      leading={
        <Tile isRound size={32} background={isPast ? 'greenContainer' : 'primaryContainer'}>
          {isPast ? (
            <Icon name="check" color="green" size={20} />
          ) : (
            <AppText variant="captionStrong" color="primary" allowFontScaling={false}>
              {formatNumber(index + 1)}
            </AppText>
          )}
        </Tile>
      }
      title={item.title}
      subtitle={joinDetails(
        item.attachmentCount > 0 && t('agenda.paperCount', { count: item.attachmentCount }),
        item.votes.length > 0 && t('agenda.voteCount', { count: item.votes.length }),
      )}
      badge={renderBadge()}
      onPress={() => navigation.navigate('AgendaItem', { meetingId: meeting.id, itemId: item.id })}
    />
  );
}

export function AgendaList({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = meeting.canManage && isActiveMeeting(meeting);
  const isEmpty = meeting.items.length === 0;
  return (
    <>
      <SectionTitle title={t('agenda.title')} />
      {isEmpty && (
        <AppText color="neutral">
          {canEdit ? t('agenda.emptyOrganizer') : t('agenda.emptyMember')}
        </AppText>
      )}
      <RowGroup>
        {meeting.items.map((item, index) => (
          <AgendaRow key={item.id} meeting={meeting} item={item} index={index} />
        ))}
      </RowGroup>
      {canEdit && (
        <Button
          isCompact
          variant={isEmpty ? 'tonal' : 'text'}
          icon="plus"
          label={t('agenda.addItem')}
          onPress={() =>
            navigation.navigate('AgendaItemEditor', {
              meetingId: meeting.id,
              communityId: meeting.communityId,
            })
          }
        />
      )}
    </>
  );
}
