import { useTranslation } from 'react-i18next';
import {
  useDecideJoinRequestMutation,
  useListJoinRequestsInfiniteQuery,
} from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import type { JoinRequestResponse } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { Byline } from '../../components/content/PersonRow';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatAge } from '../../i18n/formatDates';

function JoinRequestCard({ request }: { request: JoinRequestResponse }) {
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
      <Byline user={request.user} detail={formatAge(request.createdAt)} />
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

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>) {
  const { t } = useTranslation();
  const query = useListJoinRequestsInfiniteQuery(route.params.communityId);
  return (
    <Screen header={<Header title={t('joinRequests.title')} />}>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(request) => request.user.id}
        renderItem={(request) => <JoinRequestCard request={request} />}
        empty={
          <EmptyState
            icon="check-bold"
            tone="green"
            title={t('joinRequests.emptyTitle')}
            message={t('joinRequests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
