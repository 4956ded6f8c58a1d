import { useTranslation } from 'react-i18next';
import { useCancelEventMutation, useDeleteEventMutation } from '../../../api/events';
import type { EventDetail } from '../../../api/schema';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity } from '../../../hooks/useCommunities';
import { useShareLink } from '../../../hooks/useShareLink';
import { closeScreen } from '../../../utils/navigation';
import { useScopedAction } from './useScopedAction';

export function EventMenu({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [cancelEvent] = useCancelEventMutation();
  const cancel = useScopedAction(
    event,
    {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
    },
    (scope) => cancelEvent({ id: event.id, scope }).unwrap(),
  );
  const [deleteEvent] = useDeleteEventMutation();
  const deletion = useScopedAction(
    event,
    {
      title: t('events.deleteTitle'),
      message: t('events.deleteMessage'),
      confirmLabel: t('events.delete'),
    },
    async (scope) => {
      await deleteEvent({ id: event.id, scope }).unwrap();
      closeScreen(navigation);
    },
  );
  const shareLink = useShareLink('event', event.id, event.title);
  const canPublish = Boolean(useCommunity(event.communityId)?.canPublish);
  const isEditable = event.canManage && event.status !== 'cancelled';

  return (
    <>
      <MenuButton
        actions={[
          shareLink,
          isEditable && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('EventEditor', { eventId: event.id }),
          },
          isEditable &&
            !event.meeting &&
            !event.hasEnded && {
              icon: 'format-list-numbered',
              label: t('meetings.add'),
              onPress: () =>
                navigation.navigate('MeetingRules', {
                  eventId: event.id,
                  communityId: event.communityId,
                }),
            },
          canPublish &&
            event.series !== null && {
              icon: 'calendar-plus',
              label: t('series.extend'),
              onPress: () =>
                navigation.navigate('EventEditor', {
                  sourceEventId: event.id,
                  extendsSeries: true,
                }),
            },
          canPublish && {
            icon: 'content-duplicate',
            label: t('editors.duplicate'),
            onPress: () => navigation.navigate('EventEditor', { sourceEventId: event.id }),
          },
          isEditable && {
            icon: 'calendar-remove-outline',
            label: t('events.cancel'),
            isDestructive: true,
            onPress: cancel.run,
          },
          event.canDelete && {
            icon: 'delete-outline',
            label: t('events.delete'),
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
      {cancel.sheet}
      {deletion.sheet}
    </>
  );
}
