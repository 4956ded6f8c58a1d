import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { LIMITS } from '../../../api/limits';
import { useAcceptInviteMutation, usePreviewInviteQuery } from '../../../api/memberships';
import type { Invite } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { PendingRequestList } from '../../../components/content/PendingRequestList';
import { RosterMatchCard } from '../../../components/content/RosterMatchCard';
import { CodeInput } from '../../../components/inputs/CodeInput';
import { TextField } from '../../../components/inputs/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDraft } from '../../../hooks/useDraft';
import { i18n } from '../../../i18n';
import { CODE_LENGTH } from '../../../utils/codes';
import { describeFailure, getFailureCode } from '../../../utils/errors';
import { showErrorToast } from '../../../utils/feedback';
import { replaceScreen } from '../../../utils/navigation';
import { findLengthError } from '../../../utils/validation';
import { InvitePreview } from './InvitePreview';

const ANSWER_LIMITS = { ...LIMITS.InviteAcceptance.answer, minLength: 1 };

type JoinFormProps = { heading: ReactNode; code: string; onChangeCode(code: string): void };

function getJoinLabel(invite: Invite | undefined): string {
  if (!invite) return i18n.t('join.submit');
  if (invite.status === 'member') return i18n.t('join.openNamed', { name: invite.name });
  if (invite.status === 'pending') return i18n.t('join.seeRequest');
  return invite.requiresApproval
    ? i18n.t('join.ask')
    : i18n.t('join.joinNamed', { name: invite.name });
}

export function JoinForm({ heading, code, onChangeCode }: JoinFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isComplete = code.length === CODE_LENGTH;
  const { currentData, error, isFetching, refetch } = usePreviewInviteQuery(code, {
    skip: !isComplete,
  });
  const invite = getFailureCode(error) === 'invalid_code' ? undefined : currentData;
  const [acceptInvite] = useAcceptInviteMutation();
  const draft = useDraft(`joinAnswer:${invite?.id}`, { answer: '' });
  const { answer } = draft.values;
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const [match] = invite?.rosterMatches ?? [];
  const question = invite?.status === 'not_member' && !match ? invite.joinQuestion : '';
  const answerError = question ? findLengthError(answer, ANSWER_LIMITS) : undefined;
  const failureCode = isComplete && error && !isFetching ? getFailureCode(error) : undefined;

  useEffect(() => {
    if (invite) Keyboard.dismiss();
  }, [invite]);

  function openDestination({ id: communityId, status }: Invite) {
    draft.clearValues();
    if (status === 'pending') {
      replaceScreen(navigation, 'AwaitingApproval', { communityId });
    } else {
      replaceScreen(navigation, 'Community', { communityId });
    }
  }

  async function joinAsListedPerson(rosterEntryId: string) {
    openDestination(await acceptInvite({ code, answer, rosterEntryId }).unwrap());
  }

  const join = useAction(async () => {
    setHasFailedValidation(answerError !== undefined);
    if (!invite || answerError) return;
    if (invite.status !== 'not_member') return openDestination(invite);
    // No socket event tells a non-member that the code or the question has changed.
    const { joinQuestion } = await refetch().unwrap();
    if (joinQuestion && joinQuestion !== question) {
      return showErrorToast(describeFailure('version_conflict'));
    }
    openDestination(await acceptInvite({ code, answer }).unwrap());
  });

  return (
    <Screen
      header={<Header />}
      footer={
        !match && (
          <Button
            label={getJoinLabel(invite)}
            isDisabled={!invite}
            isBusy={join.isBusy}
            onPress={join.run}
          />
        )
      }
    >
      <ScrollBody>
        {heading}
        <AppText color="neutral">{t('join.instructions')}</AppText>
        <CodeInput
          kind="letters"
          label={t('invites.code')}
          value={code}
          error={failureCode && describeFailure(failureCode)}
          onChange={onChangeCode}
        />
        {failureCode && failureCode !== 'invalid_code' && (
          <Button variant="text" label={t('common.retry')} onPress={refetch} />
        )}
        {match && (
          <RosterMatchCard
            key={match.entryId}
            match={match}
            onConfirm={() => joinAsListedPerson(match.entryId)}
          />
        )}
        {invite ? (
          <InvitePreview invite={invite} />
        ) : (
          isFetching && <ActivityIndicator aria-label={t('states.loading')} />
        )}
        {question !== '' && (
          <TextField
            label={question}
            hint={t('join.answerHint')}
            value={answer}
            error={hasFailedValidation ? answerError : undefined}
            onChangeText={(text) => draft.updateValues({ answer: text })}
          />
        )}
        {code === '' && <PendingRequestList />}
      </ScrollBody>
    </Screen>
  );
}
