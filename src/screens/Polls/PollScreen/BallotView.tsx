import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showsTurnoutOnBallot, useCastBallotMutation } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { showSuccessToast } from '../../../utils/feedback';
import { buildAnswer } from '../answers';
import type { Answer } from '../ballots/ballotDraft';
import { getKindDefinition } from '../kinds';
import { LotRow } from './LotRow';
import { PollLayout } from './PollLayout';
import { TellerLink } from './TellerLink';
import { TurnoutCard } from './TurnoutCard';
import { useBallotDraft } from './useBallotDraft';

type BallotViewProps = {
  poll: PollDetail;
  ownAnswer: Answer | null;
  /** The voter for whom the viewer casts this ballot by proxy. */
  giverId?: string;
  /** Says whose ballot this is. */
  children?: ReactNode;
  onClose(): void;
};

function PrivacyNotice({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  if (!poll.anonymous) {
    return <Notice icon="eye-outline" tone="blue" message={t('ballots.namedNotice')} />;
  }
  if (poll.paperBallots) {
    return <Notice icon="incognito" tone="blue" message={t('paperBallots.privacyNotice')} />;
  }
  if (poll.liveResults) {
    return <Notice icon="incognito" tone="amber" message={t('ballots.anonymousLiveNotice')} />;
  }
  return <Notice icon="incognito" tone="blue" message={t('ballots.anonymousNotice')} />;
}

export function BallotView({ poll, ownAnswer, giverId, onClose, children }: BallotViewProps) {
  const { t } = useTranslation();
  const draft = useBallotDraft(poll, ownAnswer, { isProxy: Boolean(giverId) });
  const [castBallot] = useCastBallotMutation();
  const { answer, errorMessage } = buildAnswer(poll, draft.values);
  const { ballot } = getKindDefinition(poll.kind);

  useLeaveConfirmation(!draft.isStored && draft.isEdited, {
    title: t('ballots.leaveTitle'),
    message: t('ballots.leaveMessage'),
    confirmLabel: t('ballots.leave'),
  });

  function closeBallot() {
    draft.clearValues();
    onClose();
  }

  const submit = useAction(async () => {
    if (!answer) return;
    await castBallot({
      id: poll.id,
      answer,
      voterId: giverId,
      pollRevision: poll.revision,
    }).unwrap();
    showSuccessToast(t('ballots.recorded'));
    closeBallot();
  });

  if (draft.isOutdated) {
    return (
      <PollLayout poll={poll} title={t('contentTypes.poll')}>
        <Notice icon="pencil-outline" tone="amber" message={t('errors.poll_changed')} />
        <PrivacyNotice poll={poll} />
        <Button label={t('common.continue')} onPress={draft.acceptRevision} />
      </PollLayout>
    );
  }

  const footer = (
    <>
      {errorMessage ? (
        <AppText variant="captionStrong" color="amber" align="center">
          {errorMessage}
        </AppText>
      ) : (
        <Caption align="center">{t('ballots.canChange')}</Caption>
      )}
      <Row gap={8}>
        {poll.hasVoted && (
          <Button variant="tonal" label={t('common.cancel')} onPress={closeBallot} />
        )}
        <Button
          fill
          label={t('ballots.submit')}
          isDisabled={!answer}
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      </Row>
    </>
  );

  return (
    <PollLayout poll={poll} title={t('contentTypes.poll')} banner={children} footer={footer}>
      {draft.hasUnsentChange && (
        <Notice
          icon="pencil-outline"
          tone="amber"
          message={t('ballots.unsentChange')}
          actionLabel={t('ballots.restoreChange')}
          onAction={draft.restoreUnsentChange}
        />
      )}
      <ballot.Fields poll={poll} draft={draft.values} onChange={draft.updateValues} />
      <PrivacyNotice poll={poll} />
      {showsTurnoutOnBallot(poll) && <TurnoutCard poll={poll} />}
      <TellerLink poll={poll} />
      {poll.lot && (
        <RowGroup>
          <LotRow poll={poll} lot={poll.lot} />
        </RowGroup>
      )}
    </PollLayout>
  );
}
