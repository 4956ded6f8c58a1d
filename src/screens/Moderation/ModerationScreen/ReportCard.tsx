import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateActionMutation } from '../../../api/moderation';
import type { ReportedItem } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { MuteSheet } from '../../../components/content/MuteSheet';
import { Badge } from '../../../components/graphics/Badge';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/layout/Card';
import { Row, SpreadRow } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showSuccessToast } from '../../../utils/feedback';
import { describeHideEffect } from '../describeHideEffect';
import { TargetQuote } from '../TargetQuote';

export function ReportCard({ item }: { item: ReportedItem }) {
  const { t } = useTranslation();
  const [createAction] = useCreateActionMutation();
  const [isMuting, setIsMuting] = useState(false);
  const { communityId, targetType, targetId } = item;
  const target = { communityId, targetType, targetId };

  async function decideCase(action: 'hide' | 'dismiss') {
    await createAction({ ...target, action }).unwrap();
    showSuccessToast(t(`moderation.actions.${action}`));
  }
  const dismiss = useAction(() => decideCase('dismiss'));
  const hide = useConfirmedAction(
    {
      title: t('moderation.hideTitle'),
      message: describeHideEffect(targetType),
      confirmLabel: t('moderation.hide'),
    },
    () => decideCase('hide'),
  );

  return (
    <Card>
      <SpreadRow>
        <Row wrap gap={6}>
          {item.reasons.map((reason) => (
            <Badge key={reason} tone="red" icon="flag" label={t(`reports.reasons.${reason}`)} />
          ))}
          {item.target?.isHidden && <Badge tone="amber" label={t('moderation.hidden')} />}
        </Row>
        <Caption>{t('moderation.reportCount', { count: item.reporterCount })}</Caption>
      </SpreadRow>
      <TargetQuote {...item} />
      {item.notes.map((note, index) => (
        <Row key={index} gap={8}>
          <Icon name="comment-quote-outline" color="neutral" size={16} />
          <Caption fill>{note}</Caption>
        </Row>
      ))}
      {item.dismissalRestoresTarget && (
        <Notice icon="eye-outline" tone="blue" message={t('moderation.dismissalRestores')} />
      )}
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          label={t('moderation.dismiss')}
          isBusy={dismiss.isBusy}
          onPress={dismiss.run}
        />
        {item.canMute && (
          <Button
            fill
            isCompact
            variant="tonal"
            label={t('moderation.mute')}
            onPress={() => setIsMuting(true)}
          />
        )}
        {item.target && (
          <Button
            fill
            isCompact
            label={t('moderation.hide')}
            isBusy={hide.isBusy}
            onPress={hide.run}
          />
        )}
      </Row>
      {isMuting && item.canMute && (
        <MuteSheet
          target={target}
          user={item.affectedUser}
          canHideContent={targetType !== 'user' && item.target?.isHidden === false}
          onClose={() => setIsMuting(false)}
        />
      )}
    </Card>
  );
}
