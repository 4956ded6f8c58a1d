import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignProxyMutation } from '../../api/meetings';
import { useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { PersonRow } from '../../components/content/PersonRow';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { AppText, Caption } from '../../components/text/AppText';
import type { ScreenProps } from '../../constants/routes';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { closeScreen } from '../../utils/navigation';

export function ProxyHolderScreen({ route, navigation }: ScreenProps<'ProxyHolder'>) {
  const { t } = useTranslation();
  const { communityId, meetingId, voterId } = route.params;
  const { profile } = useSession();
  const [searchText, setSearchText] = useState('');
  const query = useListMembersInfiniteQuery({ communityId, query: searchText });
  const [assignProxy] = useAssignProxyMutation();
  const assign = useAction(async (holderUserId: string) => {
    await assignProxy({ meetingId, voterId, holderUserId }).unwrap();
    closeScreen(navigation);
  });

  return (
    <Screen header={<Header title={t('proxies.give')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData).filter(({ userId }) => userId !== profile?.id)}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <PersonRow
            user={{ ...member, id: member.userId }}
            onPress={() => assign.run(member.userId)}
          />
        )}
        header={
          <Column>
            <AppText variant="title">{t('proxies.chooseHolder')}</AppText>
            <Caption>{t('proxies.explanation')}</Caption>
            <SearchField label={t('attendance.search')} onSearch={setSearchText} />
          </Column>
        }
        empty={<NoMatchesState />}
      />
    </Screen>
  );
}
