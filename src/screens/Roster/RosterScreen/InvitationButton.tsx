import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { InvitationSheet } from './InvitationSheet';

type InvitationButtonProps = { communityId: string; invitableCount: number };

export function InvitationButton(props: InvitationButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {props.invitableCount > 0 && (
        <Button
          isCompact
          variant="tonal"
          icon="email-fast-outline"
          label={t('rosterInvitations.title')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <InvitationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
