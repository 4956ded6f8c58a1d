import dayjs from 'dayjs';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListEventsInfiniteQuery } from '../../../api/events';
import { flattenPages } from '../../../api/paging';
import { FloatingButton } from '../../../components/buttons/FloatingButton';
import { EventRow } from '../../../components/content/EventRow';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useExport } from '../../../hooks/useExport';
import { formatLongDate } from '../../../i18n/formatDates';
import { formatCalendarDate } from '../../../utils/dates';
import { occursOnDate } from '../../../utils/events';
import { MonthGrid } from './MonthGrid';

type CalendarViewProps = CommunityTabProps & { viewSwitch: ReactNode };
type MonthViewProps = CalendarViewProps & {
  selectedDate: string;
  onSelectDate(date: string): void;
};

const MONTH_PAGE_SIZE = 100;

function MonthView({ community, viewSwitch, selectedDate, onSelectDate }: MonthViewProps) {
  const { t } = useTranslation();
  const monthStart = dayjs(selectedDate).startOf('month');
  const query = useListEventsInfiniteQuery({
    communityId: community.id,
    endsAfter: monthStart.toISOString(),
    startsBefore: monthStart.add(1, 'month').toISOString(),
    limit: MONTH_PAGE_SIZE,
  });
  const events = flattenPages(query.currentData);
  const dayEvents = events.filter((event) => occursOnDate(event, selectedDate));
  const laterEvents = events.filter(
    (event) => formatCalendarDate(event.startDate ?? event.startsAt) > selectedDate,
  );
  const { fetchNextPage } = query;
  const needsNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  // The grid marks every day that has an event, so it needs the whole month.
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  return (
    <ScrollBody hasFloatingButton onRefresh={query.refetch}>
      {viewSwitch}
      <MonthGrid events={events} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      <SectionTitle title={formatLongDate(selectedDate)} />
      {!query.currentData && <QueryFallback query={query} skeleton="rows" />}
      {query.currentData && dayEvents.length === 0 && (
        <AppText color="neutral">{t('events.emptyDay')}</AppText>
      )}
      <RowGroup>
        {dayEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
      {laterEvents.length > 0 && <SectionTitle title={t('events.laterInMonth')} />}
      <RowGroup>
        {laterEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

function ListView({ community, viewSwitch }: CalendarViewProps) {
  const { t } = useTranslation();
  const query = useListEventsInfiniteQuery({ communityId: community.id });
  const emptyMessage = community.canPublish ? t('events.emptyOrganizer') : t('events.emptyMember');
  return (
    <PagedList
      layout="rows"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(event) => event.id}
      renderItem={(event) => <EventRow event={event} />}
      header={viewSwitch}
      empty={
        <EmptyState
          icon="calendar-month"
          tone="green"
          title={t('events.emptyTitle')}
          message={emptyMessage}
        />
      }
    />
  );
}

export function CalendarScreen({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState('month');
  const exportAll = useExport(`/communities/${community.id}/ics`, community.name, 'ics');
  const today = formatCalendarDate(dayjs());
  const [selectedDate, setSelectedDate] = useState(today);

  function openEditor() {
    const startDate = view === 'month' && selectedDate > today ? selectedDate : undefined;
    navigation.navigate('EventEditor', { communityId: community.id, startDate });
  }

  const viewSwitch = (
    <Row gap={4}>
      <Column fill>
        <SegmentedControl
          choices={[
            { value: 'month', label: t('events.monthView') },
            { value: 'list', label: t('events.listView') },
          ]}
          value={view}
          onChange={setView}
        />
      </Column>
      <MenuButton
        icon="calendar-export-outline"
        title={t('tabs.calendar')}
        actions={[
          { icon: 'tray-arrow-down', label: t('events.exportAll'), onPress: exportAll.run },
          {
            icon: 'calendar-sync-outline',
            label: t('calendarFeed.title'),
            onPress: () => navigation.navigate('CalendarFeed', { communityId: community.id }),
          },
        ]}
      />
    </Row>
  );

  return (
    <>
      {view === 'month' ? (
        <MonthView
          community={community}
          viewSwitch={viewSwitch}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      ) : (
        <ListView community={community} viewSwitch={viewSwitch} />
      )}
      {community.canPublish && <FloatingButton label={t('events.new')} onPress={openEditor} />}
    </>
  );
}
