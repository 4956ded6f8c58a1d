import { useTranslation } from 'react-i18next';
import {
  useDesignateHouseholdVoterMutation,
  useLinkRosterEntryMutation,
  useRemoveRosterEntryMutation,
} from '../../../api/roster';
import type { RosterEntryResponse } from '../../../api/schema';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { closeScreen } from '../../../utils/navigation';
import { useSendInvitations } from '../useSendInvitations';

export function useEntryActions({ id: entryId, communityId }: RosterEntryResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [designateVoter] = useDesignateHouseholdVoterMutation();
  const [linkEntry] = useLinkRosterEntryMutation();
  const [removeEntry] = useRemoveRosterEntryMutation();

  return {
    designate: useAction(() => designateVoter(entryId).unwrap()),
    invite: useAction(useSendInvitations(communityId, [entryId])),
    unlink: useConfirmedAction(
      {
        title: t('roster.unlinkTitle'),
        message: t('roster.unlinkMessage'),
        confirmLabel: t('roster.unlink'),
      },
      () => linkEntry({ entryId, userId: null }).unwrap(),
    ),
    remove: useConfirmedAction(
      {
        title: t('roster.removeTitle'),
        message: t('roster.removeMessage'),
        confirmLabel: t('roster.remove'),
      },
      async () => {
        await removeEntry(entryId).unwrap();
        closeScreen(navigation);
      },
    ),
  };
}
