import { useTranslation } from 'react-i18next';
import { useOpenContent } from '../../hooks/useOpenContent';
import { formatGuestCount } from '../../i18n/formatEvents';
import { joinDetails } from '../../i18n/joinDetails';
import {
  getSubjectId,
  type OutboxItem,
  type QueuedPost,
  type QueuedRsvp,
} from '../../reducers/outbox';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { ImageGrid } from '../images/ImageGrid';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';
import { UserText } from '../text/UserText';
import { OutboxStatus } from './OutboxStatus';

function SubjectLink({ item }: { item: QueuedPost | QueuedRsvp }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const type = item.kind === 'rsvp' ? 'event' : 'thread';
  return (
    <Touchable hitSlop={12} onPress={() => openContent(type, getSubjectId(item))}>
      <Row>
        <Column gap={2} fill>
          <Caption>{t(`contentTypes.${type}`)}</Caption>
          {item.subjectTitle ? <AppText variant="label">{item.subjectTitle}</AppText> : null}
        </Column>
        <Icon name="chevron-right" color="neutral" />
      </Row>
    </Touchable>
  );
}

export function OutboxCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  return (
    <Card gap={6}>
      {item.kind === 'thread' ? (
        <Column gap={2}>
          <Caption>{t('contentTypes.thread')}</Caption>
          <UserText variant="label" align="start">
            {item.title}
          </UserText>
        </Column>
      ) : (
        <SubjectLink item={item} />
      )}
      <UserText>
        {item.kind === 'rsvp'
          ? joinDetails(t(`events.answers.${item.answer}`), formatGuestCount(item.guestCount))
          : item.body}
      </UserText>
      {item.kind !== 'rsvp' && <ImageGrid images={item.photos ?? []} />}
      <OutboxStatus item={item} />
    </Card>
  );
}
