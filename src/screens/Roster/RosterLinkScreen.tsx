import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { useLinkRosterEntryMutation } from '../../api/roster';
import type { Member } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { PersonRow } from '../../components/content/PersonRow';
import { CheckIcon } from '../../components/inputs/ChoiceList';
import { SearchField } from '../../components/inputs/SearchField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { formatUserName } from '../../i18n/formatNames';
import { closeScreen } from '../../utils/navigation';

export function RosterLinkScreen({ route, navigation }: ScreenProps<'RosterLink'>) {
  const { t } = useTranslation();
  const { communityId, entryId } = route.params;
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member>();
  const query = useListMembersInfiniteQuery({ communityId, query: searchText });
  const [linkEntry] = useLinkRosterEntryMutation();
  const link = useAction(async (userId: string) => {
    await linkEntry({ entryId, userId }).unwrap();
    closeScreen(navigation);
  });

  return (
    <Screen
      header={<Header title={t('roster.link')} />}
      footer={
        selectedMember && (
          <Button
            label={t('roster.linkNamed', { name: formatUserName(selectedMember) })}
            isBusy={link.isBusy}
            onPress={() => link.run(selectedMember.userId)}
          />
        )
      }
    >
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <PersonRow
            user={member}
            trailing={
              <CheckIcon role="radio" isChecked={member.userId === selectedMember?.userId} />
            }
            onPress={() => setSelectedMember(member)}
          />
        )}
        header={<SearchField label={t('members.search')} onSearch={setSearchText} />}
        empty={<NoMatchesState />}
      />
    </Screen>
  );
}
