import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAssignProxyMutation,
  useGetParticipantQuery,
  useListParticipantsInfiniteQuery,
} from '../../api/meetings';
import { flattenPages } from '../../api/paging';
import { PersonRow } from '../../components/content/PersonRow';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { AppText } from '../../components/text/AppText';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { formatVoterName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { closeScreen } from '../../utils/navigation';
import { convertToUser } from './convertToUser';

export function SignedProxyScreen({ route, navigation }: ScreenProps<'SignedProxy'>) {
  const { t } = useTranslation();
  const { meetingId, voterId } = route.params;
  const [searchText, setSearchText] = useState('');
  const query = useListParticipantsInfiniteQuery({ meetingId, query: searchText });
  const giverQuery = useGetParticipantQuery({ meetingId, voterId });
  const giver = giverQuery.currentData;
  const [assignProxy] = useAssignProxyMutation();
  const assign = useAction(async (holderId: string) => {
    await assignProxy({ meetingId, voterId, holderId }).unwrap();
    closeScreen(navigation);
  });

  if (!giver) return <FallbackScreen title={t('proxies.record')} query={giverQuery} />;
  return (
    <Screen header={<Header title={t('proxies.record')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData).filter((holder) => holder.voterId !== voterId)}
        getKey={(holder) => holder.voterId}
        renderItem={(holder) => (
          <PersonRow
            user={convertToUser(holder.voterId, holder)}
            subtitle={joinDetails(holder.household, holder.subCommunityName)}
            onPress={() => assign.run(holder.voterId)}
          />
        )}
        header={
          <Column>
            <AppText variant="title">
              {t('proxies.chooseSignedHolder', { name: formatVoterName(giver) })}
            </AppText>
            <SearchField label={t('attendance.search')} onSearch={setSearchText} />
          </Column>
        }
        empty={<NoMatchesState />}
      />
    </Screen>
  );
}
