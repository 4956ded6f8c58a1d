import { useTranslation } from 'react-i18next';
import type { EventMeeting } from '../../../api/schema';
import { LiveBadge } from '../../../components/content/MeetingCard';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { MINUTES_ICON } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MeetingLink({ meeting: { id, status } }: { meeting: EventMeeting }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFinal = status === 'final';
  return (
    <RowGroup>
      <ListRow
        leading={
          isFinal ? <IconTile {...MINUTES_ICON} /> : <IconTile icon="gavel" tone="primary" />
        }
        title={isFinal ? t('contentTypes.minutes') : t('meetings.agendaAndVotes')}
        badge={status === 'in_progress' && <LiveBadge />}
        onPress={() => navigation.navigate(isFinal ? 'Minutes' : 'Meeting', { meetingId: id })}
      />
    </RowGroup>
  );
}
