import { useTranslation } from 'react-i18next';
import { useGetEventQuery } from '../../../api/events';
import type { EventDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Attachment } from '../../../components/content/Attachment';
import { DiscussionLink } from '../../../components/content/DiscussionLink';
import { DateTile } from '../../../components/graphics/Tile';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/states/Notice';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { Caption } from '../../../components/text/AppText';
import { FormattedText } from '../../../components/text/FormattedText';
import { UserText } from '../../../components/text/UserText';
import { TranslationStatus } from '../../../components/translations/TranslationStatus';
import type { ScreenProps } from '../../../constants/routes';
import { ScrollStateContext, useScrollState } from '../../../context/ScrollStateContext';
import { useCommunityLabel } from '../../../hooks/useCommunities';
import { useExport } from '../../../hooks/useExport';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOriginalToggle } from '../../../hooks/useOriginalToggle';
import { hasEndedLocally } from '../../../utils/events';
import { EventFacts } from './EventFacts';
import { EventHeader } from './EventHeader';
import { MeetingLink } from './MeetingLink';
import { PollLink } from './PollLink';
import { RsvpSection } from './RsvpSection';

function ExportButtons({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const communityName = useCommunityLabel(event.communityId) ?? '';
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
  const [event, originalToggle] = useOriginalToggle(query.currentData);
  const communityLabel = useCommunityLabel(event?.communityId);
  const isNarrow = useIsNarrow();
  const scrollState = useScrollState();

  if (!event) return <FallbackScreen title={t('contentTypes.event')} query={query} />;
  const start = event.startDate ?? event.startsAt;
  const isCancelled = event.status === 'cancelled';
  // On a narrow screen these take two rows, which as a footer would cover the answers.
  const exportButtons = !isCancelled && <ExportButtons event={event} />;

  return (
    <Screen
      header={<EventHeader event={event} isScrolled={scrollState.isScrolled} />}
      footer={!isNarrow && exportButtons}
    >
      <ScrollStateContext value={scrollState}>
        <ScrollBody onRefresh={query.refetch}>
          <Row>
            <DateTile date={start} tone={isCancelled ? 'neutral' : 'green'} />
            <Column gap={0} fill>
              <UserText variant="headline" align="start">
                {event.title}
              </UserText>
              <Caption>{communityLabel}</Caption>
            </Column>
          </Row>
          <TranslationStatus item={event} toggle={originalToggle} />
          {isCancelled && (
            <Notice
              icon="calendar-remove-outline"
              tone="red"
              message={t('errors.event_cancelled')}
            />
          )}
          {!isCancelled && hasEndedLocally(event) && (
            <Notice icon="history" tone="neutral" message={t('errors.event_ended')} />
          )}
          <EventFacts event={event} />
          {event.meeting && <MeetingLink meeting={event.meeting} />}
          {event.description !== '' && (
            <FormattedText format={event.textFormat} selectable>
              {event.description}
            </FormattedText>
          )}
          <RsvpSection event={event} />
          {event.attachments.map((file) => (
            <Attachment key={file.id} file={file} />
          ))}
          {event.pollId && <PollLink pollId={event.pollId} />}
          <DiscussionLink threadId={event.threadId} replyCount={event.replyCount} />
          {isNarrow && exportButtons}
        </ScrollBody>
      </ScrollStateContext>
    </Screen>
  );
}
