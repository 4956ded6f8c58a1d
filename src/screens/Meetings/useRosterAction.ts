import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../api/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunity } from '../../hooks/useCommunities';

/** Opens the roster, if the meeting's voters come from it and the viewer manages it. */
export function useRosterAction({ communityId, electorate }: MeetingDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const root = useCommunity(useCommunity(communityId)?.rootId);

  if (electorate === 'members' || !root?.canPublish) return undefined;
  return {
    icon: 'clipboard-list-outline' as const,
    label: t('roster.title'),
    onPress: () => navigation.navigate('Roster', { communityId: root.id }),
  };
}
