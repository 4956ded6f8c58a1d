import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetQueueCountsQuery,
  useListActionsInfiniteQuery,
  useListReportedItemsInfiniteQuery,
} from '../../../api/moderation';
import { flattenPages } from '../../../api/paging';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import type { ScreenProps } from '../../../constants/routes';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { ActionList } from '../ActionList';
import { ReportCard } from './ReportCard';

type QueueSection = 'reports' | 'appeals' | 'history';
type SectionProps = { communityId: string; header: ReactNode };

function ReportSection({ communityId, header }: SectionProps) {
  const { t } = useTranslation();
  const query = useListReportedItemsInfiniteQuery(communityId);
  return (
    <PagedList
      layout="cards"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(item) => `${item.communityId}:${item.targetType}:${item.targetId}`}
      renderItem={(item) => <ReportCard item={item} />}
      header={header}
      empty={
        <EmptyState
          icon="shield-check"
          tone="green"
          title={t('moderation.reports.emptyTitle')}
          message={t('moderation.reports.emptyMessage')}
        />
      }
    />
  );
}

function ActionSection({
  communityId,
  header,
  section,
}: SectionProps & { section: 'appeals' | 'history' }) {
  const { t } = useTranslation();
  const query = useListActionsInfiniteQuery({
    communityId,
    resource: section === 'appeals' ? 'appeals' : 'moderation-actions',
  });
  return (
    <ActionList
      query={query}
      header={header}
      emptyTitle={t(`moderation.${section}.emptyTitle`)}
      emptyMessage={t(`moderation.${section}.emptyMessage`)}
    />
  );
}

export function ModerationScreen({ route }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const { communityId, initialSection = 'reports' } = route.params;
  const [section, setSection] = useState<QueueSection>(initialSection);
  const { currentData: counts } = useGetQueueCountsQuery(communityId);

  const buildChoice = (value: QueueSection, count = 0) => ({
    value,
    label: joinDetails(t(`moderation.${value}.title`), count > 0 && formatNumber(count)),
  });
  const choices = [
    buildChoice('reports', counts?.reportCount),
    buildChoice('appeals', counts?.appealCount),
    buildChoice('history'),
  ];
  const header = <SegmentedControl choices={choices} value={section} onChange={setSection} />;

  return (
    <Screen header={<Header title={t('moderation.title')} />}>
      {section === 'reports' ? (
        <ReportSection communityId={communityId} header={header} />
      ) : (
        <ActionSection communityId={communityId} header={header} section={section} />
      )}
    </Screen>
  );
}
