import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function TellerLink({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (!poll.isTeller || (poll.status !== 'open' && poll.status !== 'counting')) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="file-document-edit-outline" tone="plum" />}
        title={t('paperBallots.title')}
        subtitle={t('paperBallots.issued', { issuedCount: poll.issuedPaperCount })}
        onPress={() => navigation.navigate('PollVoters', { pollId: poll.id })}
      />
    </RowGroup>
  );
}
