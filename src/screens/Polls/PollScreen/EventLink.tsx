import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { FEATURE_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function EventLink({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...FEATURE_ICONS.events} />}
        title={t('results.eventLink')}
        subtitle={t('results.eventLinkHint')}
        onPress={() => navigation.navigate('Event', { eventId })}
      />
    </RowGroup>
  );
}
