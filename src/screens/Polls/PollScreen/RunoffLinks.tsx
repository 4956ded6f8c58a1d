import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { FEATURE_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft } from '../../../reducers/drafts';
import { getRunoffDraftKey } from '../seats/runoff';

export function RunoffLinks({ poll, runoffId }: { poll: PollDetail; runoffId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useAppSelector((state) => Boolean(selectDraft(state, getRunoffDraftKey(poll))));
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...FEATURE_ICONS.polls} />}
        title={t('seats.openRunoff')}
        onPress={() => navigation.push('Poll', { pollId: runoffId })}
      />
      {hasDraft && (
        <ListRow
          leading={<IconTile icon="history" tone="blue" />}
          title={t('seats.runoffDraft')}
          onPress={() => navigation.navigate('PollEditor', { tiedPollId: poll.id })}
        />
      )}
    </RowGroup>
  );
}
