import { useTranslation } from 'react-i18next';
import { useListBlockedUsersInfiniteQuery, useSetBlockMutation } from '../../api/conversation';
import { flattenPages } from '../../api/paging';
import type { UserSummary } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { PersonRow } from '../../components/content/PersonRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useAction } from '../../hooks/useAction';

function BlockedMemberRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const [setBlock] = useSetBlockMutation();
  const unblock = useAction(() => setBlock({ userId: user.id, isBlocked: false }).unwrap());
  return (
    <PersonRow
      user={user}
      badge={
        <Button
          isCompact
          variant="tonal"
          label={t('blocks.unblock')}
          isBusy={unblock.isBusy}
          onPress={unblock.run}
        />
      }
    />
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useListBlockedUsersInfiniteQuery();
  return (
    <Screen header={<Header title={t('blocks.title')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(user) => user.id}
        renderItem={(user) => <BlockedMemberRow user={user} />}
        empty={
          <EmptyState
            icon="account-check"
            tone="neutral"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
