import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../reducers/connectivity';
import { itemRemoved, itemRetried, type OutboxItem } from '../../reducers/outbox';
import { copyText } from '../../utils/clipboard';
import { describeFailure } from '../../utils/errors';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../text/AppText';

/** Says that an item is waiting, or why it was refused and what the user can do about it. */
export function OutboxStatus({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const removeItem = () => dispatch(itemRemoved(item.id));
  const discardItem = useConfirmedAction(
    {
      title: t('outbox.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('outbox.discard'),
    },
    removeItem,
  );

  if (!item.failureCode) {
    return (
      <Row gap={6} style={styles.status}>
        <Icon name="clock-outline" color="neutral" size={15} />
        <Caption>{isOnline ? t('outbox.sending') : t('outbox.waiting')}</Caption>
      </Row>
    );
  }
  return (
    <Column gap={0} style={styles.status}>
      <Caption color="red">
        {t('outbox.refused', { reason: describeFailure(item.failureCode) })}
      </Caption>
      <Row wrap gap={0} style={styles.actions}>
        <TextLink label={t('common.retry')} onPress={() => dispatch(itemRetried(item.id))} />
        {item.kind !== 'rsvp' && (
          <TextLink
            label={t('common.copyText')}
            onPress={() =>
              copyText(item.kind === 'thread' ? `${item.title}\n\n${item.body}` : item.body)
            }
          />
        )}
        <TextLink
          color="red"
          label={t('outbox.discard')}
          onPress={item.kind === 'rsvp' ? removeItem : discardItem.run}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: 4 },
  actions: { columnGap: 20 },
});
