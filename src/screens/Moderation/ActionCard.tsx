import { useTranslation } from 'react-i18next';
import { useDecideAppealMutation, useReverseActionMutation } from '../../api/moderation';
import type { ActionResponse, ActionType, AppealDecision } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { OtherMuteNotice } from '../../components/content/OtherMuteNotice';
import { Badge } from '../../components/graphics/Badge';
import { Card } from '../../components/layout/Card';
import { Row, SpreadRow } from '../../components/layout/Flex';
import { Notice } from '../../components/states/Notice';
import { AppText, Caption } from '../../components/text/AppText';
import type { TonedIcon } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatAge, formatDateTime, formatShortDate } from '../../i18n/formatDates';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { showSuccessToast } from '../../utils/feedback';
import { AppealDetails } from './AppealDetails';
import { TargetQuote } from './TargetQuote';

const ACTION_ICONS: Record<ActionType, TonedIcon> = {
  hide: { icon: 'eye-off-outline', tone: 'red' },
  mute: { icon: 'volume-off', tone: 'red' },
  restore: { icon: 'eye-outline', tone: 'green' },
  unmute: { icon: 'volume-high', tone: 'green' },
  dismiss: { icon: 'flag-off-outline', tone: 'neutral' },
};

function ActionButtons({ action }: { action: ActionResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [decideAppeal, { isLoading, originalArgs }] = useDecideAppealMutation();
  const pendingStatus = isLoading && originalArgs?.status;
  const [reverseAction] = useReverseActionMutation();
  const decide = useAction(async (status: AppealDecision['status']) => {
    await decideAppeal({ actionId: action.id, status }).unwrap();
    showSuccessToast(t(`appeals.statuses.${status}`));
  });
  const reverse = useAction(() => reverseAction(action.id).unwrap());
  const reverseLabel = action.action === 'mute' ? t('moderation.unmute') : t('moderation.restore');
  const isHideOfDeletedTarget = action.action === 'hide' && !action.target;

  if (action.canReverseAppeal) {
    return (
      <Row wrap gap={8}>
        {action.canUpholdAppeal && (
          <Button
            fill
            isCompact
            variant="tonal"
            label={t('appeals.uphold')}
            isBusy={pendingStatus === 'upheld'}
            onPress={() => decide.run('upheld')}
          />
        )}
        <Button
          fill
          isCompact
          label={isHideOfDeletedTarget ? t('appeals.accept') : reverseLabel}
          isBusy={pendingStatus === 'reversed'}
          onPress={() => decide.run('reversed')}
        />
      </Row>
    );
  }
  if (action.canReverse && !isHideOfDeletedTarget) {
    return (
      <Button
        isCompact
        variant="tonal"
        label={reverseLabel}
        isBusy={reverse.isBusy}
        onPress={reverse.run}
      />
    );
  }
  if (action.canAppeal) {
    return (
      <Button
        isCompact
        label={t('appeals.appeal')}
        onPress={() => navigation.navigate('Appeal', { actionId: action.id })}
      />
    );
  }
  return null;
}

export function ActionSummary({ action }: { action: ActionResponse }) {
  const { t } = useTranslation();
  const details = joinDetails(
    action.isAutomatic
      ? t('moderation.automatic')
      : action.moderator && formatUserName(action.moderator),
    action.isSuperseded
      ? t('moderation.superseded')
      : action.until && t('moderation.until', { date: formatDateTime(action.until) }),
    action.reversedAt && t('moderation.reversedAt', { date: formatShortDate(action.reversedAt) }),
  );
  return (
    <>
      <SpreadRow>
        <Badge {...ACTION_ICONS[action.action]} label={t(`moderation.actions.${action.action}`)} />
        <Caption>{formatAge(action.createdAt)}</Caption>
      </SpreadRow>
      <TargetQuote {...action} />
      {action.reason && (
        <AppText variant="label">
          {t('moderation.reason', { reason: t(`reports.reasons.${action.reason}`) })}
        </AppText>
      )}
      {details !== '' && <Caption>{details}</Caption>}
      {action.isOwnCase && (
        <Notice icon="alert-outline" tone="amber" message={t('moderation.ownCase')} />
      )}
    </>
  );
}

export function ActionCard({ action }: { action: ActionResponse }) {
  return (
    <Card>
      <ActionSummary action={action} />
      <AppealDetails action={action} />
      {action.otherMute && <OtherMuteNotice mute={action.otherMute} />}
      <ActionButtons action={action} />
    </Card>
  );
}
