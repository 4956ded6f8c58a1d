import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notifications';
import { flattenPages } from '../../api/paging';
import type { NotificationResponse } from '../../api/schema';
import { TextLink } from '../../components/buttons/TextLink';
import { PushPermissionNotice } from '../../components/content/PushPermissionNotice';
import { RowGroupItem } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useAction } from '../../hooks/useAction';
import { GAP } from '../../theme/metrics';
import { NotificationRow } from './NotificationRow';

const isToday = (notification: NotificationResponse) =>
  dayjs().isSame(notification.createdAt, 'day');

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useListNotificationsInfiniteQuery();
  const notifications = flattenPages(query.currentData);
  const countQuery = useGetUnreadCountQuery();
  const unreadCount = countQuery.currentData?.count ?? 0;
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const markAllRead = useAction(() => markAllNotificationsRead().unwrap());

  function renderNotification(notification: NotificationResponse, index: number) {
    const isInSameSection = (other: NotificationResponse | undefined) =>
      other !== undefined && isToday(other) === isToday(notification);
    const isFirst = !isInSameSection(notifications[index - 1]);
    return (
      <Column style={isFirst && index > 0 && styles.laterSection}>
        {isFirst && (
          <SectionTitle title={isToday(notification) ? t('time.today') : t('time.earlier')} />
        )}
        <RowGroupItem isFirst={isFirst} isLast={!isInSameSection(notifications[index + 1])}>
          <NotificationRow notification={notification} />
        </RowGroupItem>
      </Column>
    );
  }

  const header = (
    <TabHeader title={t('tabs.inbox')}>
      {unreadCount > 0 && (
        <View>
          <TextLink label={t('notifications.markAllRead')} onPress={markAllRead.run} />
        </View>
      )}
    </TabHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      <PagedList
        layout="plain"
        query={{ ...query, refetch: () => Promise.all([query.refetch(), countQuery.refetch()]) }}
        items={notifications}
        getKey={(notification) => notification.id}
        renderItem={renderNotification}
        header={<PushPermissionNotice />}
        empty={
          <EmptyState
            icon="bell"
            tone="primary"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  laterSection: { paddingTop: GAP },
});
