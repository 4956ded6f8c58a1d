import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerRosterMatchMutation, useListRosterMatchesQuery } from '../../api/roster';
import type { RosterMatch } from '../../api/schema';
import { useAction } from '../../hooks/useAction';
import { useCommunity } from '../../hooks/useCommunities';
import { joinDetails } from '../../i18n/joinDetails';
import { showSuccessToast } from '../../utils/feedback';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { Row } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';
import { Byline } from './PersonRow';

type RosterMatchCardProps = { match: RosterMatch; onConfirm(): Promise<unknown> };

export function RosterMatchCard({ match, onConfirm }: RosterMatchCardProps) {
  const { t } = useTranslation();
  const community = useCommunity(match.communityId);
  const [answerMatch] = useAnswerRosterMatchMutation();
  const confirm = useAction(onConfirm);
  const reject = useAction(() =>
    answerMatch({ entryId: match.entryId, answer: 'reject' }).unwrap(),
  );

  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('rosterMatch.title')}
      </AppText>
      <Byline user={match} detail={joinDetails(match.household, community?.name)} />
      <Caption>
        {t(community ? 'rosterMatch.memberMessage' : 'rosterMatch.newcomerMessage')}
      </Caption>
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          label={t('rosterMatch.reject')}
          isBusy={reject.isBusy}
          onPress={reject.run}
        />
        <Button
          fill
          isCompact
          label={t('rosterMatch.confirm')}
          isBusy={confirm.isBusy}
          onPress={confirm.run}
        />
      </Row>
    </Card>
  );
}

type RosterMatchPromptProps = {
  communityId?: string;
  /** Shown while there is no match. */
  fallback?: ReactNode;
};

/** Asks about the user's first match, in any root community or only in `communityId`. */
export function RosterMatchPrompt({ communityId, fallback }: RosterMatchPromptProps) {
  const { t } = useTranslation();
  const [answerMatch] = useAnswerRosterMatchMutation();
  const matches = useListRosterMatchesQuery().currentData?.items;
  const match = matches?.find((candidate) => !communityId || candidate.communityId === communityId);
  if (!match) return fallback;

  const { entryId } = match;
  async function confirmMatch() {
    await answerMatch({ entryId, answer: 'confirm' }).unwrap();
    showSuccessToast(t('rosterMatch.confirmed'));
  }

  return <RosterMatchCard key={entryId} match={match} onConfirm={confirmMatch} />;
}
