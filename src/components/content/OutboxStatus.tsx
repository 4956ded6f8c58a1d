import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../reducers/connectivity';
import { itemDiscarded, itemRetried, type OutboxItem } from '../../reducers/outbox';
import { copyText } from '../../utils/clipboard';
import { describeFailure } from '../../utils/errors';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../text/AppText';

function PendingLabel() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Row gap={6}>
      <Icon name="clock-outline" color="neutral" size={15} />
      <Caption>{isOnline ? t('outbox.sending') : t('outbox.waiting')}</Caption>
    </Row>
  );
}

/** Says that an item is waiting or why it was refused, and what the user can do about it. */
export function OutboxStatus({ item, onEdit }: { item: OutboxItem; onEdit?(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failureCode } = item;
  const discardItem = () => dispatch(itemDiscarded(item));
  const discardMessage = useConfirmedAction(
    {
      title: t('outbox.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('outbox.discard'),
    },
    discardItem,
  );

  return (
    <Column gap={0} style={styles.status}>
      {failureCode ? (
        <Caption color="red">
          {t('outbox.refused', { reason: describeFailure(failureCode) })}
        </Caption>
      ) : (
        <PendingLabel />
      )}
      <Row wrap gap={0} style={styles.actions}>
        {failureCode && (
          <TextLink label={t('common.retry')} onPress={() => dispatch(itemRetried(item.id))} />
        )}
        {onEdit && <TextLink label={t('common.edit')} onPress={onEdit} />}
        {failureCode && item.kind !== 'rsvp' && (
          <TextLink
            label={t('common.copyText')}
            onPress={() =>
              copyText(item.kind === 'thread' ? `${item.title}\n\n${item.body}` : item.body)
            }
          />
        )}
        {(failureCode || item.kind !== 'rsvp') && (
          <TextLink
            color="red"
            label={t('outbox.discard')}
            onPress={item.kind === 'rsvp' ? discardItem : discardMessage.run}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: 4 },
  actions: { columnGap: 20 },
});
