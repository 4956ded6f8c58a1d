import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/paging';
import type { PageUserSummary } from '../../api/schema';
import { EmptyState } from '../states/EmptyState';
import { PagedList, type PagedQuery } from '../states/PagedList';
import { PersonRow } from './PersonRow';

type PersonListProps = {
  query: PagedQuery & { currentData?: { pages: PageUserSummary[] } };
  header: ReactNode;
};

export function PersonList({ query, header }: PersonListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      layout="rows"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(user) => user.id}
      renderItem={(user) => <PersonRow user={user} />}
      header={header}
      empty={
        <EmptyState
          icon="account-multiple"
          tone="neutral"
          title={t('members.nobodyTitle')}
          message={t('members.nobodyMessage')}
        />
      }
    />
  );
}
