import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnnouncementSummary } from '../../api/schema';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { NewAnnouncementRow } from './DashboardItems';

type EarlierAnnouncementsProps = { announcements: AnnouncementSummary[]; totalCount: number };

/** One expandable row for the unconfirmed announcements from before the user joined. */
export function EarlierAnnouncements({ announcements, totalCount }: EarlierAnnouncementsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (totalCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="history" tone="amber" />}
        title={t('dashboard.earlierTitle')}
        subtitle={t('dashboard.earlierCount', { count: totalCount })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="neutral" />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        announcements.map((announcement) => (
          <NewAnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
    </RowGroup>
  );
}
