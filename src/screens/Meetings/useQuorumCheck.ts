import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { getFailureCode } from '../../utils/errors';

/** Returns a function that holds a vote, and asks first if the server finds no quorum. */
export function useQuorumCheck() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function holdVote(sendRequest: (allowsNoQuorum: boolean) => Promise<unknown>) {
    try {
      await sendRequest(false);
    } catch (error) {
      if (getFailureCode(error) !== 'no_quorum') throw error;
      const isConfirmed = await confirm({
        title: t('results.noQuorum'),
        message: t('meetingVotes.noQuorumMessage'),
        confirmLabel: t('meetingVotes.voteAnyway'),
      });
      if (isConfirmed) await sendRequest(true);
    }
  };
}
