import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecideJoinRequestMutation } from '../../api/memberships';
import type { JoinRequestResponse } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { GuardedTouchable } from '../../components/buttons/GuardedTouchable';
import { Byline } from '../../components/content/PersonRow';
import { CheckIcon } from '../../components/inputs/ChoiceList';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Notice } from '../../components/states/Notice';
import { AppText, Caption } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatAge } from '../../i18n/formatDates';
import { formatUserName } from '../../i18n/formatNames';
import { TOUCH_TARGET } from '../../theme/metrics';

type JoinRequestCardProps = { request: JoinRequestResponse; isSelected: boolean; onToggle(): void };

export function JoinRequestCard({ request, isSelected, onToggle }: JoinRequestCardProps) {
  const { t } = useTranslation();
  const [decideJoinRequest, { isLoading, originalArgs }] = useDecideJoinRequestMutation();
  const pendingDecision = isLoading ? originalArgs?.decision : undefined;
  const decide = useAction((decision: 'approve' | 'decline') =>
    decideJoinRequest({
      communityId: request.communityId,
      userId: request.user.id,
      decision,
    }).unwrap(),
  );
  const decline = useConfirmedAction(
    {
      title: t('joinRequests.declineTitle'),
      message: t('joinRequests.declineMessage'),
      confirmLabel: t('joinRequests.decline'),
    },
    () => decide.run('decline'),
  );

  return (
    <Card>
      <GuardedTouchable
        role="checkbox"
        aria-label={formatUserName(request.user)}
        aria-checked={isSelected}
        style={styles.applicant}
        onPress={onToggle}
      >
        <Byline user={request.user} detail={formatAge(request.createdAt)}>
          <CheckIcon role="checkbox" isChecked={isSelected} />
        </Byline>
      </GuardedTouchable>
      {request.question !== '' && (
        <Column gap={2}>
          <Caption>{request.question}</Caption>
          <AppText>{request.answer || t('joinRequests.noAnswer')}</AppText>
        </Column>
      )}
      {request.wasRemoved && (
        <Notice icon="alert-outline" tone="amber" message={t('joinRequests.wasRemoved')} />
      )}
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          label={t('joinRequests.decline')}
          isBusy={pendingDecision === 'decline'}
          onPress={decline.run}
        />
        <Button
          fill
          isCompact
          label={t('joinRequests.approve')}
          isBusy={pendingDecision === 'approve'}
          onPress={() => decide.run('approve')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  applicant: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});
