import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useCommunity } from '../../../hooks/useCommunities';
import { useExport } from '../../../hooks/useExport';

export function RosterMenu({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const fileTitle = `${t('roster.title')} ${useCommunity(communityId)?.name ?? ''}`;
  const exportRoster = useExport(`/communities/${communityId}/roster/export`, fileTitle, 'csv');
  return (
    <MenuButton
      isBusy={exportRoster.isBusy}
      actions={[{ icon: 'tray-arrow-down', label: t('roster.export'), onPress: exportRoster.run }]}
    />
  );
}
