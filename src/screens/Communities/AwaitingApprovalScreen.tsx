import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import { useListOwnJoinRequestsQuery, useWithdrawJoinRequestMutation } from '../../api/memberships';
import { Button } from '../../components/buttons/Button';
import { RosterMatchPrompt } from '../../components/content/RosterMatchCard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useCommunity } from '../../hooks/useCommunities';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { closeScreen } from '../../utils/navigation';

export function AwaitingApprovalScreen({ route, navigation }: ScreenProps<'AwaitingApproval'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const isFocused = useIsFocused();
  const isApproved = useCommunity(communityId) !== undefined;
  const communitiesQuery = useListCommunitiesQuery();
  const query = useListOwnJoinRequestsQuery();
  const [withdrawRequest, withdrawal] = useWithdrawJoinRequestMutation();
  const isSettled = [query, communitiesQuery].every(
    ({ isSuccess, isFetching }) => isSuccess && !isFetching,
  );
  const request = query.data?.items.find((item) => item.communityId === communityId);
  // A withdrawal that failed can have lost only its response.
  const isWithdrawn = !withdrawal.isUninitialized && isSettled && !request;

  useEffect(() => {
    // replace() acts on the focused route, which a link or a push may have opened above this one.
    if (isApproved && isFocused) navigation.replace('Community', { communityId });
    else if (isWithdrawn) closeScreen(navigation);
  }, [communityId, isApproved, isFocused, isWithdrawn, navigation]);

  const withdraw = useConfirmedAction(
    {
      title: t('join.withdrawTitle'),
      message: t('join.withdrawMessage'),
      confirmLabel: t('join.withdraw'),
    },
    async () => {
      await withdrawRequest(communityId).unwrap();
      closeScreen(navigation);
    },
  );

  function renderStatus() {
    if (request) {
      return (
        <EmptyState
          icon="clock-outline"
          tone="amber"
          title={t('join.awaitingTitle')}
          message={t('join.awaitingMessage')}
        >
          <Button
            variant="text"
            label={t('join.withdraw')}
            isBusy={withdraw.isBusy}
            onPress={withdraw.run}
          />
        </EmptyState>
      );
    }
    if (!isSettled || isApproved || isWithdrawn) {
      return <QueryFallback query={query.error ? query : communitiesQuery} />;
    }
    return (
      <EmptyState
        icon="close"
        tone="neutral"
        title={t('join.declinedTitle')}
        message={t('join.declinedMessage')}
      >
        <Button
          variant="tonal"
          label={t('communities.joinOrCreate')}
          onPress={() => navigation.popTo('JoinOrCreate')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen header={<Header title={request?.communityName} />}>
      <ScrollBody onRefresh={() => Promise.all([communitiesQuery.refetch(), query.refetch()])}>
        <RosterMatchPrompt communityId={communityId} />
        {renderStatus()}
      </ScrollBody>
    </Screen>
  );
}
