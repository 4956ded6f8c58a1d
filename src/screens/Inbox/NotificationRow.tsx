import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useMarkNotificationReadMutation } from '../../api/notifications';
import type { NotificationKind, NotificationResponse } from '../../api/schema';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { ListRow } from '../../components/layout/ListRow';
import { Caption } from '../../components/text/AppText';
import { FEATURE_ICONS, type TonedIcon } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { formatAge } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';
import { useColors } from '../../theme/themes';

/** The kinds that their category's icon would not tell apart. */
const KIND_ICONS: Partial<Record<NotificationKind, TonedIcon>> = {
  join_requested: { icon: 'account-clock-outline', tone: 'primary' },
  join_approved: { icon: 'account-check-outline', tone: 'green' },
  join_declined: { icon: 'account-cancel-outline', tone: 'neutral' },
  poll_count_requested: { icon: 'file-document-edit-outline', tone: 'plum' },
  member_mentioned: { icon: 'at', tone: 'blue' },
  poll_closed: { icon: 'poll', tone: 'primary' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'red' },
  series_cancelled: { icon: 'calendar-remove-outline', tone: 'red' },
  waitlist_promoted: { icon: 'calendar-check-outline', tone: 'green' },
  report_filed: { icon: 'flag-outline', tone: 'red' },
  content_auto_hidden: { icon: 'eye-off-outline', tone: 'red' },
  appeal_filed: { icon: 'scale-balance', tone: 'amber' },
  content_restored: { icon: 'shield-check-outline', tone: 'green' },
  member_unmuted: { icon: 'shield-check-outline', tone: 'green' },
  appeal_reversed: { icon: 'shield-check-outline', tone: 'green' },
};

const MEMBERSHIP_ICON: TonedIcon = { icon: 'account-multiple-outline', tone: 'primary' };

function getIcon({ kind, category }: NotificationResponse): TonedIcon {
  return KIND_ICONS[kind] ?? (category ? FEATURE_ICONS[category] : MEMBERSHIP_ICON);
}

function formatSummary(
  { kind, authorName, itemCount }: NotificationResponse,
  t: TFunction,
): string {
  if (kind === 'reply_posted' && itemCount > 1) {
    return t('subscriptions.newReplyCount', { count: itemCount });
  }
  if (kind === 'reply_posted' && authorName) {
    return t('notifications.replyFrom', { name: authorName });
  }
  if (kind === 'member_mentioned' && authorName) return t('mentions.alert', { name: authorName });
  if (kind === 'file_uploaded' && itemCount > 1) {
    return t('notifications.newFileCount', { count: itemCount });
  }
  return t(`notifications.kinds.${kind}`);
}

function SwipeAction() {
  const colors = useColors();
  return (
    <View style={[styles.action, { backgroundColor: colors.primary }]}>
      <Icon name="check" color="onAccent" />
    </View>
  );
}

export function NotificationRow({ notification }: { notification: NotificationResponse }) {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openNotification = useOpenNotification();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const { id, title, communityName, createdAt } = notification;
  const communityLabel = useCommunityLabel(notification.communityId) ?? communityName;
  const isUnread = notification.readAt === null;
  const summary = formatSummary(notification, t);

  const markRead = useAction(() => {
    swipeableRef.current?.close();
    return markNotificationRead(id).unwrap();
  });

  const row = (
    <ListRow
      leading={<IconTile {...getIcon(notification)} />}
      title={title || summary}
      subtitle={title && summary}
      accessory={
        isUnread && (
          <IconButton
            icon="circle-medium"
            color="primary"
            label={t('notifications.markRead')}
            onPress={markRead.run}
          />
        )
      }
      onPress={() => openNotification(notification)}
    >
      {notification.taskTitles.map((taskTitle, index) => (
        <Caption key={index} color="green">
          {t('tasks.reminder', { title: taskTitle })}
        </Caption>
      ))}
      <Caption>{joinDetails(communityLabel, formatAge(createdAt))}</Caption>
    </ListRow>
  );

  if (!isUnread) return row;
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => <SwipeAction />}
      onSwipeableOpen={() => markRead.run()}
    >
      {row}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 80, alignItems: 'center', justifyContent: 'center' },
});
