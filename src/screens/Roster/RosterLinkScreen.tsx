import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { useGetRosterEntryQuery, useLinkRosterEntryMutation } from '../../api/roster';
import type { Member } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { Byline, PersonRow } from '../../components/content/PersonRow';
import { CheckIcon } from '../../components/inputs/ChoiceList';
import { SearchField } from '../../components/inputs/SearchField';
import { Card } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { closeScreen } from '../../utils/navigation';
import { getEntryPerson } from './entryTexts';

export function RosterLinkScreen({ route, navigation }: ScreenProps<'RosterLink'>) {
  const { t } = useTranslation();
  const { communityId, entryId } = route.params;
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member>();
  const query = useListMembersInfiniteQuery({ communityId, query: searchText });
  const entry = useGetRosterEntryQuery(entryId).currentData;
  const [linkEntry] = useLinkRosterEntryMutation();
  const link = useAction(async (userId: string) => {
    await linkEntry({ entryId, userId }).unwrap();
    closeScreen(navigation);
  });

  // A choice made here would replace a link that someone else has made in the meantime.
  useEffect(() => {
    if (entry?.userId) closeScreen(navigation);
  }, [entry?.userId, navigation]);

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
        header={
          <>
            {entry && (
              <Card>
                <Byline
                  user={getEntryPerson(entry)}
                  detail={joinDetails(entry.household, entry.email)}
                />
              </Card>
            )}
            <SearchField label={t('members.search')} onSearch={setSearchText} />
          </>
        }
        empty={<NoMatchesState />}
      />
    </Screen>
  );
}
