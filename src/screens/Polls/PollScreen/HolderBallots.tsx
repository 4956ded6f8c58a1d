import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetVoterBallotQuery } from '../../../api/meetingVotes';
import type { OwnVoter, PollDetail } from '../../../api/schema';
import { BrandCard } from '../../../components/content/MeetingCard';
import { Column } from '../../../components/layout/Flex';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { AppText, Caption } from '../../../components/text/AppText';
import { i18n } from '../../../i18n';
import { formatVoterName } from '../../../i18n/formatNames';
import { BallotView } from './BallotView';
import { StatusView } from './StatusView';

type HolderBallotsProps = { poll: PollDetail; voters: OwnVoter[]; onRefresh(): unknown };
type VoterBallotProps = PropsWithChildren<{ poll: PollDetail; voter: OwnVoter; onClose(): void }>;

function describeBallot(voter: OwnVoter): string {
  if (!voter.hasProxy) return i18n.t('proxies.ownBallot');
  return i18n.t('proxies.proxyBallot', { name: formatVoterName(voter) });
}

function VoterBallot({ poll, voter, onClose, children }: VoterBallotProps) {
  const { t } = useTranslation();
  const hasVoted = voter.status === 'voted';
  const query = useGetVoterBallotQuery({ pollId: poll.id, voterId: voter.id }, { skip: !hasVoted });

  if (hasVoted && !query.currentData) {
    return <FallbackScreen title={t('contentTypes.poll')} query={query} />;
  }
  return (
    <BallotView
      poll={{ ...poll, hasVoted }}
      giverId={voter.hasProxy ? voter.id : undefined}
      ownAnswer={query.currentData?.answer ?? null}
      onClose={onClose}
    >
      {children}
    </BallotView>
  );
}

/** Presents a proxy holder's ballots one after another. */
export function HolderBallots({ poll, voters, onRefresh }: HolderBallotsProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [changedVoter, setChangedVoter] = useState<OwnVoter>();
  const appVoters = voters.filter(({ status }) => status !== 'paper_issued');
  const voter = changedVoter ?? appVoters.find(({ status }) => status === 'pending');

  if (voter) {
    const number = appVoters.findIndex(({ id }) => id === voter.id) + 1;
    return (
      <VoterBallot
        key={voter.id}
        poll={poll}
        voter={voter}
        onClose={() => setChangedVoter(undefined)}
      >
        <BrandCard>
          <Column gap={2}>
            <Caption variant="captionStrong" color="highlight">
              {t('proxies.ballotNumber', { number, total: appVoters.length })}
            </Caption>
            <AppText variant="title" color="onBrand">
              {describeBallot(voter)}
            </AppText>
          </Column>
        </BrandCard>
      </VoterBallot>
    );
  }
  return (
    <>
      <StatusView
        poll={poll}
        ownAnswer={null}
        onRefresh={onRefresh}
        onChangeVote={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t('ballots.change')}
          actions={appVoters.map((appVoter) => ({
            icon: 'vote-outline',
            label: describeBallot(appVoter),
            onPress: () => setChangedVoter(appVoter),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
