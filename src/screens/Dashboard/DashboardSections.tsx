import dayjs from 'dayjs';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../api/schema';
import { EventRow } from '../../components/content/EventRow';
import { RowGroup } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import {
  NewAnnouncementRow,
  NewFileRow,
  NewRepliesRow,
  PendingPollRow,
  PinnedAnnouncementCard,
} from './DashboardItems';

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.count(children) === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </>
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

export function DashboardSections({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const pinnedAnnouncements = dashboard.announcements.filter(({ requiresAck }) => requiresAck);
  const otherAnnouncements = dashboard.announcements.filter(({ requiresAck }) => !requiresAck);
  const taskCount = pinnedAnnouncements.length + dashboard.polls.length;

  return (
    <>
      <AppText variant="display">
        {taskCount > 0 ? t('dashboard.taskCount', { count: taskCount }) : t('dashboard.noTasks')}
      </AppText>
      {pinnedAnnouncements.map((announcement) => (
        <PinnedAnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
      <Section title={t('dashboard.polls')}>
        {dashboard.polls.map((poll) => (
          <PendingPollRow key={poll.id} poll={poll} />
        ))}
      </Section>
      <Section title={t('dashboard.announcements')}>
        {otherAnnouncements.map((announcement) => (
          <NewAnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </Section>
      <Section title={t('dashboard.events')}>
        {dashboard.events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Section>
      <Section title={t('dashboard.activity')}>{listActivityRows(dashboard)}</Section>
    </>
  );
}
