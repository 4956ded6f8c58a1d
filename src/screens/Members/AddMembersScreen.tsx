import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMemberMutation, useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import type { Member } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { PersonRow } from '../../components/content/PersonRow';
import { Badge } from '../../components/graphics/Badge';
import { SearchField } from '../../components/inputs/SearchField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';

function CandidateRow({ communityId, member }: { communityId: string; member: Member }) {
  const { t } = useTranslation();
  const [addMember] = useAddMemberMutation();
  const add = useAction(() => addMember({ communityId, userId: member.userId }).unwrap());

  if (member.subCommunityIds.includes(communityId)) {
    return (
      <PersonRow
        user={member}
        badge={<Badge tone="green" icon="check" label={t('roles.member')} />}
      />
    );
  }
  const label = t('members.addNamed', { name: formatUserName(member) });
  return (
    <PersonRow
      user={member}
      accessory={
        <IconButton
          icon="plus"
          color="primary"
          background="primaryContainer"
          label={label}
          isDisabled={add.isBusy}
          onPress={add.run}
        />
      }
    />
  );
}

export function AddMembersScreen({ route, navigation }: ScreenProps<'AddMembers'>) {
  const { t } = useTranslation();
  const { communityId, parentId } = route.params;
  const communityLabel = useCommunityLabel(communityId);
  const [searchText, setSearchText] = useState('');
  const query = useListMembersInfiniteQuery({ communityId: parentId, query: searchText });

  return (
    <Screen
      header={<Header title={joinDetails(t('members.add'), communityLabel)} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(member) => member.userId}
        renderItem={(member) => <CandidateRow communityId={communityId} member={member} />}
        header={<SearchField label={t('members.search')} onSearch={setSearchText} />}
        empty={<NoMatchesState />}
      />
    </Screen>
  );
}
