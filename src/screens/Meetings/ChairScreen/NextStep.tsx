import type { MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Caption } from '../../../components/text/AppText';
import { i18n } from '../../../i18n';
import { canOpenVote, getCurrentIndex, listVotes } from '../agenda';
import type { ChairActions } from './useChairActions';

type NextStepProps = { meeting: MeetingDetail; actions: ChairActions };
type Step = { label: string; hint?: string; isBusy?: boolean; run(): void };

function findNextStep({
  meeting,
  actions: { start, close, open, move, end, countPapers },
}: NextStepProps): Step {
  if (meeting.status === 'planned') {
    return { ...start, label: i18n.t('chair.start'), hint: i18n.t('chair.startHint') };
  }
  const openVote = listVotes(meeting).find(({ status }) => status === 'open');
  if (openVote) {
    return {
      ...close,
      label: i18n.t('chair.close'),
      hint: openVote.question,
      run: () => close.run(openVote.id),
    };
  }

  const index = getCurrentIndex(meeting);
  const votes = meeting.items[index]?.votes ?? [];
  const nextVote = votes.find((vote) => canOpenVote(vote, votes));
  if (nextVote) {
    const label = nextVote.motionId ? i18n.t('chair.openAmendment') : i18n.t('chair.open');
    return { ...open, label, hint: nextVote.question, run: () => open.run(nextVote.id) };
  }

  const uncountedAmendment = votes.find(
    ({ motionId, status }) => motionId && status === 'counting',
  );
  if (uncountedAmendment) {
    const { id, question } = uncountedAmendment;
    return { label: i18n.t('paperCount.title'), hint: question, run: () => countPapers(id) };
  }

  const isCounting = votes.some(({ status }) => status === 'counting');
  const countingHint = isCounting ? i18n.t('chair.countingHint') : undefined;
  const nextItem = meeting.items[index + 1];
  if (!nextItem) return { ...end, label: i18n.t('chair.end'), hint: countingHint };
  return {
    ...move,
    label: i18n.t('chair.next'),
    hint: countingHint ?? nextItem.title,
    run: () => move.run(nextItem.id),
  };
}

/** The chair's one main button, which always offers the next step of the procedure. */
export function NextStep(props: NextStepProps) {
  const { label, hint, isBusy, run } = findNextStep(props);
  return (
    <>
      {hint && (
        <Caption align="center" numberOfLines={3}>
          {hint}
        </Caption>
      )}
      {/* The key restarts the tap guard, because consecutive steps can have the same label. */}
      <Button
        key={`${props.meeting.currentItemId}:${hint}`}
        label={label}
        isBusy={isBusy}
        onPress={run}
      />
    </>
  );
}
