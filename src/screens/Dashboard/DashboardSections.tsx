import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnnouncementSummary, Dashboard } from '../../api/schema';
import { MeetingCard } from '../../components/content/MeetingCard';
import { RowGroup } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { AnimatedItem } from './AnimatedItem';
import {
  NewAnnouncementRow,
  NewFileRow,
  NewRepliesRow,
  PendingPollRow,
  PinnedAnnouncementCard,
  UpcomingEventRow,
} from './DashboardItems';
import { EarlierAnnouncements } from './EarlierAnnouncements';
import { ReviewRow } from './ReviewRow';
import { useCurrentItems } from './useCurrentItems';

function Section({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <AnimatedItem>
      <SectionTitle title={title} />
      <RowGroup>
        {children.map((row) => (
          <AnimatedItem key={row.key}>{row}</AnimatedItem>
        ))}
      </RowGroup>
    </AnimatedItem>
  );
}

function listActivityRows({ files, threads }: Dashboard): ReactElement[] {
  const rows = [
    ...files.map((file) => ({
      time: file.createdAt,
      row: <NewFileRow key={file.id} file={file} />,
    })),
    ...threads.map((thread) => ({
      time: thread.lastActivityAt,
      row: <NewRepliesRow key={thread.id} thread={thread} />,
    })),
  ];
  return rows.sort((first, second) => dayjs(second.time).diff(first.time)).map(({ row }) => row);
}

/** Memoized, because Home renders twice when it loses focus, and can have over 100 rows. */
export const DashboardSections = memo(function DashboardSections({
  dashboard,
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation();
  const { polls, events } = useCurrentItems(dashboard);
  const isEarlier = ({ id }: AnnouncementSummary) => dashboard.earlierAnnouncementIds.includes(id);
  const newAnnouncements = dashboard.announcements.filter((item) => !isEarlier(item));
  const pinnedAnnouncements = newAnnouncements.filter(({ requiresAck }) => requiresAck);
  const otherAnnouncements = newAnnouncements.filter(({ requiresAck }) => !requiresAck);
  const taskCount =
    dashboard.reviews.length +
    pinnedAnnouncements.length +
    polls.length +
    dashboard.earlierAnnouncementCount +
    dashboard.unlistedTaskCount;

  return (
    <>
      {dashboard.meetings?.map((meeting) => (
        <AnimatedItem key={meeting.id}>
          <MeetingCard meeting={meeting} />
        </AnimatedItem>
      ))}
      <AppText variant="display">
        {taskCount > 0 ? t('dashboard.taskCount', { count: taskCount }) : t('dashboard.noTasks')}
      </AppText>
      <RowGroup>
        {dashboard.reviews.map((review) => (
          <ReviewRow key={`${review.kind}:${review.communityId}`} review={review} />
        ))}
      </RowGroup>
      {pinnedAnnouncements.map((announcement) => (
        <AnimatedItem key={announcement.id}>
          <PinnedAnnouncementCard announcement={announcement} />
        </AnimatedItem>
      ))}
      <Section title={t('dashboard.polls')}>
        {polls.map((poll) => (
          <PendingPollRow key={poll.id} poll={poll} />
        ))}
      </Section>
      <Section title={t('dashboard.announcements')}>
        {otherAnnouncements.map((announcement) => (
          <NewAnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </Section>
      <EarlierAnnouncements
        announcements={dashboard.announcements.filter(isEarlier)}
        totalCount={dashboard.earlierAnnouncementCount}
      />
      <Section title={t('dashboard.events')}>
        {events.map((event) => (
          <UpcomingEventRow key={event.id} event={event} />
        ))}
      </Section>
      <Section title={t('dashboard.activity')}>{listActivityRows(dashboard)}</Section>
    </>
  );
});
