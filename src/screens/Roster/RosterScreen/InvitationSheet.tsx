import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useSendInvitations } from '../useSendInvitations';

const BATCH_SIZE = LIMITS.RosterInvitationRequest.entryIds.maxItems;

type InvitationSheetProps = { communityId: string; invitableCount: number; onClose(): void };

export function InvitationSheet({ communityId, invitableCount, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const sendInvitations = useSendInvitations(communityId);
  const send = useAction(async () => {
    await sendInvitations();
    if (invitableCount <= BATCH_SIZE) onClose();
  });

  return (
    <BottomSheet title={t('rosterInvitations.title')} onClose={onClose}>
      <AppText color="neutral">{t('rosterInvitations.message')}</AppText>
      {invitableCount === 0 ? (
        <AppText variant="label">{t('rosterInvitations.none')}</AppText>
      ) : (
        <Button
          label={t('rosterInvitations.send', { count: Math.min(invitableCount, BATCH_SIZE) })}
          isBusy={send.isBusy}
          onPress={send.run}
        />
      )}
    </BottomSheet>
  );
}
