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
import { Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useHideAction } from '../../../hooks/useHideAction';
import { showSuccessToast } from '../../../utils/feedback';
import { TargetQuote } from '../TargetQuote';

export function ReportCard({ item }: { item: ReportedItem }) {
  const { t } = useTranslation();
  const [createAction] = useCreateActionMutation();
  const [isMuting, setIsMuting] = useState(false);
  const { communityId, targetType, targetId } = item;
  const target = { communityId, targetType, targetId };

  const hide = useHideAction(target);
  const dismiss = useAction(async () => {
    await createAction({ ...target, action: 'dismiss' }).unwrap();
    showSuccessToast(t('moderation.actions.dismiss'));
  });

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
      {isMuting && (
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
