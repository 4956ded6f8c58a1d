import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useCommunity } from '../../../hooks/useCommunities';
import { useExport } from '../../../hooks/useDownloads';
import { InvitationSheet } from './InvitationSheet';

type RosterMenuProps = { communityId: string; invitableCount: number };

export function RosterMenu({ communityId, invitableCount }: RosterMenuProps) {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  const fileTitle = `${t('roster.title')} ${useCommunity(communityId)?.name ?? ''}`;
  const exportRoster = useExport(`/communities/${communityId}/roster/export`, fileTitle, 'csv');

  return (
    <>
      <MenuButton
        isBusy={exportRoster.isBusy}
        actions={[
          {
            icon: 'email-fast-outline',
            label: t('rosterInvitations.title'),
            onPress: () => setIsInviting(true),
          },
          { icon: 'tray-arrow-down', label: t('roster.export'), onPress: exportRoster.run },
        ]}
      />
      {isInviting && (
        <InvitationSheet
          communityId={communityId}
          invitableCount={invitableCount}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
