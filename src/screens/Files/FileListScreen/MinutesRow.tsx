import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/graphics/Tile';
import { ListRow } from '../../../components/layout/ListRow';
import { MINUTES_ICON } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MinutesRow({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile {...MINUTES_ICON} />}
      title={t('minutes.list')}
      onPress={() => navigation.navigate('MinutesList', { communityId })}
    />
  );
}
