import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import {
  useApproveJoinRequestsMutation,
  useListJoinRequestsInfiniteQuery,
} from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { showSuccessToast } from '../../utils/feedback';
import { JoinRequestCard } from './JoinRequestCard';

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const query = useListJoinRequestsInfiniteQuery(communityId);
  const [approveJoinRequests] = useApproveJoinRequestsMutation();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const requests = flattenPages(query.currentData);
  // Another organizer can decide a selected request.
  const userIds = requests
    .map(({ user }) => user.id)
    .filter((userId) => selectedIds.has(userId))
    .slice(0, LIMITS.BulkApproval.userIds.maxItems);

  function toggleSelection(userId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(userId)) nextIds.add(userId);
    setSelectedIds(nextIds);
  }

  const selectAll = useAction(async () => {
    let data = query.currentData;
    while (data?.pages.at(-1)?.nextCursor) data = await query.fetchNextPage().unwrap();
    // A removed member must not get back in unseen.
    const newcomers = flattenPages(data).filter(({ wasRemoved }) => !wasRemoved);
    setSelectedIds(new Set(newcomers.map(({ user }) => user.id)));
  });

  const approve = useAction(async () => {
    const { approvedCount } = await approveJoinRequests({ communityId, userIds }).unwrap();
    setSelectedIds(new Set());
    showSuccessToast(t('joinRequests.approvedCount', { number: approvedCount }));
  });

  function renderFooter() {
    if (userIds.length === 0) {
      return (
        requests.length > 1 && (
          <Button
            variant="tonal"
            icon="checkbox-multiple-marked-outline"
            label={t('joinRequests.selectAll')}
            isBusy={selectAll.isBusy}
            onPress={selectAll.run}
          />
        )
      );
    }
    return (
      <Row wrap gap={8}>
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={() => setSelectedIds(new Set())}
        />
        <Button
          fill
          label={t('joinRequests.approveSelected', { number: userIds.length })}
          isBusy={approve.isBusy}
          onPress={approve.run}
        />
      </Row>
    );
  }

  return (
    <Screen header={<Header title={t('joinRequests.title')} />} footer={renderFooter()}>
      <PagedList
        layout="cards"
        query={query}
        items={requests}
        getKey={(request) => request.user.id}
        renderItem={(request) => (
          <JoinRequestCard
            request={request}
            isSelected={selectedIds.has(request.user.id)}
            onToggle={() => toggleSelection(request.user.id)}
          />
        )}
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
