import { useTranslation } from 'react-i18next';
import { useChangeMeetingStatusMutation, useSetCurrentItemMutation } from '../../../api/meetings';
import { useCloseVoteMutation, useOpenVoteMutation } from '../../../api/meetingVotes';
import type { MeetingDetail } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { isCheckInTime, listVotes } from '../agenda';
import type { NoteDraft } from '../notes/useNoteDraft';
import { useQuorumCheck } from '../useQuorumCheck';

export function useChairActions(
  meeting: MeetingDetail,
  noteDraft: NoteDraft,
  onStarted: () => void,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const holdVote = useQuorumCheck();
  const [changeStatus] = useChangeMeetingStatusMutation();
  const [setCurrentItem] = useSetCurrentItemMutation();
  const [openVote] = useOpenVoteMutation();
  const [closeVote] = useCloseVoteMutation();
  const confirm = useConfirm();
  const meetingId = meeting.id;
  const isEarly = !isCheckInTime(meeting);
  const hasUnopenedVotes = listVotes(meeting).some(({ status }) => status === 'draft');

  return {
    start: useConfirmedAction(
      {
        title: t('chair.startTitle'),
        message: isEarly ? t('chair.earlyStartMessage') : t('chair.startMessage'),
        confirmLabel: t('chair.start'),
        variant: isEarly ? 'danger' : 'filled',
      },
      async () => {
        await changeStatus({ meetingId, action: 'start' }).unwrap();
        onStarted();
      },
    ),
    move: useAction(async (itemId: string) => {
      await noteDraft.saveNote();
      await setCurrentItem({ meetingId, itemId }).unwrap();
    }),
    open: useAction((pollId: string) =>
      holdVote((allowsNoQuorum) => openVote({ pollId, allowsNoQuorum }).unwrap()),
    ),
    close: useAction(async (pollId: string) => {
      const isConfirmed = await confirm({
        title: t('chair.closeTitle'),
        message: t('chair.closeMessage'),
        confirmLabel: t('chair.close'),
        variant: 'filled',
      });
      if (isConfirmed) await closeVote(pollId).unwrap();
    }),
    countPapers: (pollId: string) => navigation.navigate('PaperCount', { pollId }),
    end: useConfirmedAction(
      {
        title: t('chair.endTitle'),
        message: hasUnopenedVotes ? t('chair.endUnopenedMessage') : t('chair.endMessage'),
        confirmLabel: t('chair.end'),
      },
      async () => {
        await noteDraft.saveNote();
        await changeStatus({ meetingId, action: 'end' }).unwrap();
      },
    ),
  };
}

export type ChairActions = ReturnType<typeof useChairActions>;
