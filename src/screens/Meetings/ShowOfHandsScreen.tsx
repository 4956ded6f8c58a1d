import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meetings';
import { useRecordShowOfHandsMutation } from '../../api/meetingVotes';
import type { PollDetail } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/states/Notice';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { AppText, Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraft } from '../../hooks/useDraft';
import { useLivePoll } from '../../hooks/useLivePoll';
import { i18n } from '../../i18n';
import { closeScreen } from '../../utils/navigation';
import { findIntegerRangeError } from '../../utils/validation';
import { getKindDefinition } from '../Polls/kinds';
import type { PaperMarks } from '../Polls/kinds/definition';
import {
  findTotalsError,
  hasOneMarkPerPaper,
  parseTotals,
  VALID_KEY,
} from '../Polls/PaperCountScreen/totals';
import { useQuorumCheck } from './useQuorumCheck';

type HandsFormProps = { poll: PollDetail; marks: PaperMarks; presentCount: number };

/** Explains why the vote no longer accepts hands, after another organizer or a voter has acted. */
function findStatusError({ status, ballotCount }: PollDetail): string | undefined {
  if (status === 'cancelled') return i18n.t('errors.poll_cancelled');
  if (status === 'closed') return i18n.t('meetingVotes.alreadyRecorded');
  return ballotCount > 0 ? i18n.t('errors.show_of_hands_unavailable') : undefined;
}

function HandsForm({ poll, marks, presentCount }: HandsFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const holdVote = useQuorumCheck();
  const [recordHands] = useRecordShowOfHandsMutation();
  const draft = useDraft<Record<string, string>>(`showOfHands:${poll.communityId}:${poll.id}`, {});
  const { totals } = parseTotals(draft.values, marks);
  const findTextError = (text = '') =>
    text.trim() ? findIntegerRangeError(text, { minimum: 0, maximum: presentCount }) : undefined;
  const hasTextError = Object.values(draft.values).some((text) => findTextError(text));
  const fields = [
    ...marks.choices,
    ...(hasOneMarkPerPaper(marks) ? [] : [{ id: VALID_KEY, label: t('meetingVotes.handVoters') }]),
  ];

  const save = useAction(() =>
    holdVote(async (allowsNoQuorum) => {
      await recordHands({ pollId: poll.id, totals, allowsNoQuorum }).unwrap();
      draft.clearValues();
      closeScreen(navigation);
    }),
  );

  function findCountError(): string | undefined {
    if (totals.paperCount > presentCount) return t('errors.too_many_hands');
    const isInconsistent = findTotalsError({ totals, spoiledCount: 0 }, marks, presentCount);
    return isInconsistent ? t('meetingVotes.handsMismatch') : undefined;
  }

  const error = findStatusError(poll) ?? findCountError();
  const footer = (
    <>
      {error ? (
        <AppText variant="captionStrong" color="amber" align="center">
          {error}
        </AppText>
      ) : (
        <Caption align="center">
          {t('meetingVotes.handsTotal', { voterCount: totals.paperCount, presentCount })}
        </Caption>
      )}
      <Button
        label={t('meetingVotes.recordHands')}
        isDisabled={Boolean(error) || hasTextError || totals.paperCount === 0}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
  return (
    <Screen header={<Header isEditor title={t('meetingVotes.showOfHands')} />} footer={footer}>
      <ScrollBody>
        <UserText variant="headline">{poll.question}</UserText>
        <Notice
          icon="hand-back-right-outline"
          tone="blue"
          message={t('meetingVotes.handsInstructions', { presentCount })}
        />
        {fields.map(({ id, label }) => (
          <TextField
            key={id}
            label={label}
            value={draft.values[id] ?? ''}
            error={findTextError(draft.values[id])}
            placeholder="0"
            inputMode="numeric"
            onChangeText={(text) => draft.updateValues({ [id]: text })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function ShowOfHandsScreen({ route: { params } }: ScreenProps<'ShowOfHands'>) {
  const pollQuery = useLivePoll(params.pollId);
  const meetingQuery = useGetMeetingQuery(params.meetingId);
  const poll = pollQuery.currentData;
  const marks = poll && getKindDefinition(poll.kind).ballot.getPaperMarks?.(poll);

  if (!poll || !marks) return <FallbackScreen query={pollQuery} />;
  if (!meetingQuery.currentData) return <FallbackScreen query={meetingQuery} />;
  const presentCount =
    poll.meetingVote && poll.eligibleCount > 0
      ? poll.eligibleCount - poll.meetingVote.proxyCount
      : meetingQuery.currentData.presentCount;
  return <HandsForm poll={poll} marks={marks} presentCount={presentCount} />;
}
