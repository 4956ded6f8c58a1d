import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MeetingRow({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
