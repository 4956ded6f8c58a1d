import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Leads from a notice to its meeting, where members read the papers and give a proxy. */
export function AgendaLink({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="gavel" tone="primary" />}
        title={t('meetings.agendaAndVotes')}
        onPress={() => navigation.navigate('Meeting', { meetingId }, { pop: true })}
      />
    </RowGroup>
  );
}
