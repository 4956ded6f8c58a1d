import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { FEATURE_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function PollLink({ pollId }: { pollId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...FEATURE_ICONS.polls} />}
        title={t('results.pollLink')}
        subtitle={t('results.pollLinkHint')}
        onPress={() => navigation.navigate('Poll', { pollId })}
      />
    </RowGroup>
  );
}
