import { useTranslation } from 'react-i18next';
import { useSendRosterInvitationsMutation } from '../../api/roster';
import { showSuccessToast } from '../../utils/feedback';

/** Returns a function that invites `entryIds`, or else the next people who can be invited. */
export function useSendInvitations(communityId: string, entryIds?: string[]) {
  const { t } = useTranslation();
  const [sendRequest] = useSendRosterInvitationsMutation();
  return async function sendInvitations() {
    const { invitedCount } = await sendRequest({ communityId, entryIds }).unwrap();
    showSuccessToast(
      invitedCount > 0
        ? t('rosterInvitations.sent', { count: invitedCount })
        : t('rosterInvitations.none'),
    );
  };
}
