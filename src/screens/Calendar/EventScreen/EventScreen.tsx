import { useTranslation } from 'react-i18next';
import { useCancelEventMutation, useGetEventQuery } from '../../../api/events';
import type { EventDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { DiscussionLink } from '../../../components/content/DiscussionLink';
import { DateTile, IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { Notice } from '../../../components/states/Notice';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity } from '../../../hooks/useCommunities';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useExport } from '../../../hooks/useDownloads';
import { formatLongDate } from '../../../i18n/formatDates';
import { formatEventTime } from '../../../i18n/formatEvents';
import { copyText } from '../../../utils/clipboard';
import { RsvpSection } from './RsvpSection';

function EventMenu({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [cancelEvent] = useCancelEventMutation();
  const cancel = useConfirmedAction(
    {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
    },
    () => cancelEvent(event.id).unwrap(),
  );

  if (!event.canManage || event.status === 'cancelled') return null;
  return (
    <MenuButton
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () =>
            navigation.navigate('EventEditor', {
              communityId: event.communityId,
              eventId: event.id,
              initialContent: event,
            }),
        },
        {
          icon: 'calendar-remove-outline',
          label: t('events.cancel'),
          isDestructive: true,
          onPress: cancel.run,
        },
      ]}
    />
  );
}

function ExportButtons({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const communityName = useCommunity(event.communityId)?.name ?? '';
  const exportEvent = useExport(`/events/${event.id}/ics`, event.title, 'ics');
  const exportAll = useExport(`/communities/${event.communityId}/ics`, communityName, 'ics');
  return (
    <Row wrap gap={8}>
      <Button
        fill
        icon="calendar-plus"
        label={t('events.addToCalendar')}
        isBusy={exportEvent.isBusy}
        onPress={exportEvent.run}
      />
      <Button
        fill
        variant="tonal"
        label={t('events.exportAll')}
        isBusy={exportAll.isBusy}
        onPress={exportAll.run}
      />
    </Row>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const query = useGetEventQuery(route.params.eventId);
  const event = query.currentData;
  const community = useCommunity(event?.communityId);

  if (!event) return <FallbackScreen title={t('contentTypes.event')} query={query} />;
  const start = event.startDate ?? event.startsAt;
  const isCancelled = event.status === 'cancelled';

  return (
    <Screen
      header={
        <Header title={t('contentTypes.event')}>
          <EventMenu event={event} />
        </Header>
      }
      footer={<ExportButtons event={event} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <Row>
          <DateTile date={start} tone={isCancelled ? 'neutral' : 'green'} />
          <Column gap={0} fill>
            <UserText variant="headline">{event.title}</UserText>
            <Caption>{community?.name}</Caption>
          </Column>
        </Row>
        {isCancelled && (
          <Notice icon="calendar-remove-outline" tone="red" message={t('errors.event_cancelled')} />
        )}
        {!isCancelled && event.hasEnded && (
          <Notice icon="history" tone="neutral" message={t('errors.event_ended')} />
        )}
        <RowGroup>
          <ListRow
            leading={<IconTile icon="clock-outline" tone="green" />}
            title={formatLongDate(start)}
            subtitle={formatEventTime(event)}
          />
          {event.location !== '' && (
            <ListRow
              leading={<IconTile icon="map-marker-outline" tone="green" />}
              title={event.location}
              accessory={
                <IconButton
                  icon="content-copy"
                  color="neutral"
                  label={t('common.copyText')}
                  onPress={() => copyText(event.location)}
                />
              }
            />
          )}
        </RowGroup>
        {event.description !== '' && (
          <UserText hasLinks selectable>
            {event.description}
          </UserText>
        )}
        <RsvpSection event={event} />
        <DiscussionLink threadId={event.threadId} replyCount={event.replyCount} />
      </ScrollBody>
    </Screen>
  );
}
