import type { ReactNode } from 'react';
import { flattenPages } from '../../api/paging';
import type { PageActionResponse } from '../../api/schema';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList, type PagedQuery } from '../../components/states/PagedList';
import { ActionCard } from './ActionCard';

type ActionListProps = {
  query: PagedQuery & { currentData?: { pages: PageActionResponse[] } };
  header?: ReactNode;
  emptyTitle: string;
  emptyMessage: string;
};

export function ActionList({ query, header, emptyTitle, emptyMessage }: ActionListProps) {
  return (
    <PagedList
      layout="cards"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(action) => action.id}
      renderItem={(action) => <ActionCard action={action} />}
      header={header}
      empty={
        <EmptyState icon="shield-check" tone="green" title={emptyTitle} message={emptyMessage} />
      }
    />
  );
}
