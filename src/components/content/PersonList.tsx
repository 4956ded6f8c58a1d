import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages, type Page } from '../../api/paging';
import type { Attendee, Recipient, UserSummary } from '../../api/schema';
import { useCommunityNames } from '../../hooks/useCommunities';
import { formatGuestCount } from '../../i18n/formatEvents';
import { joinDetails } from '../../i18n/joinDetails';
import { EmptyState } from '../states/EmptyState';
import { PagedList, type PagedQuery } from '../states/PagedList';
import { PersonRow } from './PersonRow';

type ListedPerson = UserSummary & Partial<Recipient & Attendee>;
type PersonListProps = {
  query: PagedQuery & { currentData?: { pages: Page<ListedPerson>[] } };
  header: ReactNode;
};

function ListedPersonRow({ person }: { person: ListedPerson }) {
  const communityNames = useCommunityNames(person.subCommunityIds ?? []);
  return (
    <PersonRow
      user={person}
      subtitle={joinDetails(...communityNames, formatGuestCount(person.guestCount))}
    />
  );
}

export function PersonList({ query, header }: PersonListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      layout="rows"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(person) => person.id}
      renderItem={(person) => <ListedPersonRow person={person} />}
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
