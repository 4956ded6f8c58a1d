import { useTranslation } from 'react-i18next';
import { useDeleteVoteMutation } from '../../../api/meetingVotes';
import { useEndPollMutation } from '../../../api/polls';
import type { PollDetail, PollResults } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity } from '../../../hooks/useCommunities';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useShareLink } from '../../../hooks/useShareLink';
import { closeScreen } from '../../../utils/navigation';
import { hasBallots } from '../turnout';
import { usePrintBlankBallot } from '../usePrintBlankBallot';
import { buildResultSummary } from './buildResultSummary';
import { canEditPoll } from './canEditPoll';

export function PollMenu({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileSharing } = useAdapters();
  const [endPoll] = useEndPollMutation();
  const [deleteVote] = useDeleteVoteMutation();
  const { id, status, results, canManage } = poll;
  const canPublish = Boolean(useCommunity(poll.communityId)?.canPublish);
  const isEditable = canEditPoll(poll);

  const shareLink = useShareLink('poll', id, poll.question);
  const share = useAction((finalResults: PollResults) =>
    fileSharing.shareText(buildResultSummary(poll, finalResults)),
  );
  const printBlankBallot = usePrintBlankBallot(poll);
  const close = useConfirmedAction(
    {
      title: t('polls.closeTitle'),
      message:
        poll.issuedPaperCount > 0 ? t('paperBallots.closeMessage') : t('polls.closeMessage', poll),
      confirmLabel: t('polls.close'),
    },
    () => endPoll({ id, action: 'close' }).unwrap(),
  );
  const cancel = useConfirmedAction(
    {
      title: t('polls.cancelTitle'),
      message: t('polls.cancelMessage'),
      confirmLabel: t('polls.cancel'),
    },
    () => endPoll({ id, action: 'cancel' }).unwrap(),
  );
  const deletion = useConfirmedAction(
    {
      title: t('meetingVotes.deleteTitle'),
      message: t('meetingVotes.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      await deleteVote(id).unwrap();
      closeScreen(navigation);
    },
  );

  return (
    <>
      {status === 'closed' && results && (
        <IconButton
          icon="share-variant-outline"
          label={t('results.share')}
          onPress={() => share.run(results)}
        />
      )}
      <MenuButton
        actions={[
          shareLink,
          isEditable &&
            (status === 'draft' || !poll.meetingId) && {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('PollEditor', { pollId: poll.id }),
            },
          isEditable &&
            hasBallots(poll) && {
              icon: 'note-plus-outline',
              label: t('addenda.add'),
              onPress: () => navigation.navigate('PollAddendum', { pollId: id }),
            },
          canPublish && {
            icon: 'content-duplicate',
            label: t('editors.duplicate'),
            onPress: () => navigation.navigate('PollEditor', { sourcePollId: id }),
          },
          poll.isTeller &&
            (status === 'draft' || status === 'open') && {
              icon: 'printer-outline',
              label: t('paperBallots.print'),
              onPress: printBlankBallot.run,
            },
          canManage &&
            status === 'open' && {
              icon: 'flag-checkered',
              label: t('polls.close'),
              onPress: close.run,
            },
          isEditable && {
            icon: 'cancel',
            label: t('polls.cancel'),
            isDestructive: true,
            onPress: cancel.run,
          },
          canManage &&
            status === 'draft' &&
            Boolean(poll.meetingId) && {
              icon: 'delete-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: deletion.run,
            },
        ]}
      />
    </>
  );
}
