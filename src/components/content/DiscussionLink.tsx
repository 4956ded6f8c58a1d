import { useTranslation } from 'react-i18next';
import { FEATURE_ICONS } from '../../constants/icons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconTile } from '../graphics/Tile';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

type DiscussionLinkProps = { threadId: string; replyCount: number };

export function DiscussionLink({ threadId, replyCount }: DiscussionLinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...FEATURE_ICONS.discussions} />}
        title={t('contentTypes.thread')}
        subtitle={
          replyCount > 0
            ? t('discussions.replyCount', { count: replyCount })
            : t('discussions.noReplies')
        }
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
    </RowGroup>
  );
}
