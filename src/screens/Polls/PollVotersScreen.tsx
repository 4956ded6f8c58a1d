import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVotersInfiniteQuery, useSetPaperBallotMutation } from '../../api/elections';
import { flattenPages } from '../../api/paging';
import { useGetPollQuery } from '../../api/polls';
import type { PollDetail, Voter } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { PersonRow } from '../../components/content/PersonRow';
import { Badge } from '../../components/graphics/Badge';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { Caption } from '../../components/text/AppText';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatUserName, formatVoterName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { closeScreen } from '../../utils/navigation';
import { TurnoutCard } from './PollScreen/TurnoutCard';
import { usePrintBlankBallot } from './usePrintBlankBallot';

function VoterRow({ poll, voter }: { poll: PollDetail; voter: Voter }) {
  const { t } = useTranslation();
  const [setPaperBallot] = useSetPaperBallotMutation();
  const { displayName, nameTag } = voter;
  const user = displayName === null ? null : { displayName, nameTag };
  const name = formatUserName(user);
  const isOpen = poll.status === 'open';
  const proxyLabel = voter.holder && t('proxies.given', { name: formatVoterName(voter.holder) });
  const removalLabel = voter.isEntryRemoved && t('paperBallots.entryRemoved');
  const subtitle = joinDetails(voter.household, voter.subCommunityName, removalLabel, proxyLabel);
  const rowProps = { user, subtitle };

  const setIssued = (isIssued: boolean) =>
    setPaperBallot({ pollId: poll.id, voterId: voter.id, isIssued }).unwrap();
  const issue = useAction(() => setIssued(true));
  const revoke = useConfirmedAction(
    {
      title: t('paperBallots.revokeTitle'),
      message: t('paperBallots.revokeMessage', { name }),
      confirmLabel: t('paperBallots.revoke'),
    },
    () => setIssued(false),
  );

  switch (voter.status) {
    case 'voted':
      return (
        <PersonRow
          {...rowProps}
          badge={<Badge tone="green" icon="check" label={t('paperBallots.votedInApp')} />}
        />
      );
    case 'paper_issued':
      return (
        <PersonRow
          {...rowProps}
          badge={
            <Badge
              tone="plum"
              icon="file-document-edit-outline"
              label={t('paperBallots.hasPaper')}
            />
          }
          accessory={
            isOpen && (
              <IconButton
                icon="close"
                label={t('paperBallots.revokeFrom', { name })}
                onPress={revoke.run}
              />
            )
          }
        />
      );
    case 'pending':
      return (
        <PersonRow
          {...rowProps}
          trailing={
            isOpen && (
              <Button
                isCompact
                variant="tonal"
                label={t('paperBallots.issue')}
                isBusy={issue.isBusy}
                onPress={issue.run}
              />
            )
          }
        />
      );
  }
}

function VoterList({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialStatus] = useState(poll.status);
  const [searchText, setSearchText] = useState('');
  const query = useListVotersInfiniteQuery({ pollId: poll.id, query: searchText });
  const print = usePrintBlankBallot(poll);

  // The poll's screen has the teller's next step, and a final result ends the access to this list.
  useEffect(() => {
    if (poll.status !== initialStatus) closeScreen(navigation);
  }, [initialStatus, navigation, poll.status]);

  return (
    <Screen
      header={
        <Header title={t('paperBallots.title')}>
          <IconButton icon="printer-outline" label={t('paperBallots.print')} onPress={print.run} />
        </Header>
      }
    >
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(voter) => voter.id}
        renderItem={(voter) => <VoterRow key={voter.id} poll={poll} voter={voter} />}
        header={
          <Column>
            <TurnoutCard poll={poll} />
            {poll.status === 'open' && <Caption>{t('paperBallots.instructions')}</Caption>}
            <SearchField label={t('paperBallots.search')} onSearch={setSearchText} />
          </Column>
        }
        empty={
          <EmptyState
            icon="account-search"
            tone="neutral"
            title={t('paperBallots.noVoterTitle')}
            message={t('paperBallots.noVoterMessage')}
          />
        }
      />
    </Screen>
  );
}

export function PollVotersScreen({ route }: ScreenProps<'PollVoters'>) {
  const { t } = useTranslation();
  const query = useGetPollQuery(route.params.pollId);
  const poll = query.currentData;
  if (!poll) return <FallbackScreen title={t('paperBallots.title')} query={query} />;
  return <VoterList poll={poll} />;
}
