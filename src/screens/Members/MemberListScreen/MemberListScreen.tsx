import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { baseApi } from '../../../api/baseApi';
import { MEMBERSHIP_TAGS, useListMembersInfiniteQuery } from '../../../api/memberships';
import { flattenPages } from '../../../api/paging';
import type { Member } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { SearchField } from '../../../components/inputs/SearchField';
import { RowGroup } from '../../../components/layout/Card';
import { NoMatchesState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatNumber } from '../../../i18n/formatNumbers';
import { RosterOverview } from '../../Roster/RosterOverview';
import { JoinRequestsLink } from '../JoinRequestsLink';
import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';

const MAX_STAFF_COUNT = 100;

function OrganizerTools({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: communityId, parentId } = community;
  if (parentId) {
    return (
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label={t('members.add')}
        onPress={() => navigation.navigate('AddMembers', { communityId, parentId })}
      />
    );
  }
  return (
    <>
      <InviteCodeCard community={community} />
      <JoinRequestsLink communityId={communityId} />
    </>
  );
}

export function MemberListScreen({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const query = useListMembersInfiniteQuery({ communityId: community.id, query: searchText });
  const staffQuery = useListMembersInfiniteQuery({
    communityId: community.id,
    staffOnly: true,
    limit: MAX_STAFF_COUNT,
  });
  const staff = flattenPages(staffQuery.currentData).sort(
    (first, second) => second.roles.length - first.roles.length,
  );
  const members = flattenPages(query.currentData).filter(
    (member) => searchText || !staff.some(({ userId }) => userId === member.userId),
  );
  const renderMember = (member: Member) => (
    <MemberRow key={member.userId} community={community} member={member} />
  );

  /** The staff, the join requests and the member count come from separate queries. */
  function refetchAll() {
    const request = query.refetch();
    dispatch(baseApi.util.invalidateTags(MEMBERSHIP_TAGS));
    return request;
  }

  const overview = (
    <>
      {community.canManage && <OrganizerTools community={community} />}
      <RosterOverview community={community} />
      {staff.length > 0 && <SectionTitle title={t('members.staff')} />}
      <RowGroup>{staff.map(renderMember)}</RowGroup>
      {members.length > 0 && (
        <SectionTitle
          title={t('tabs.members')}
          detail={formatNumber((community.memberCount ?? 0) - staff.length)}
        />
      )}
    </>
  );

  return (
    <PagedList
      layout="rows"
      query={{ ...query, refetch: refetchAll }}
      items={members}
      getKey={(member) => member.userId}
      renderItem={renderMember}
      empty={searchText ? <NoMatchesState /> : null}
      header={
        <>
          <SearchField label={t('members.search')} onSearch={setSearchText} />
          {!searchText && overview}
        </>
      }
    />
  );
}
