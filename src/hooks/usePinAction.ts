import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useListPinsQuery, useSetPinnedMutation } from '../api/identity';
import type { PinType } from '../api/schema';
import { showSuccessToast } from '../utils/feedback';
import { useAction } from './useAction';
import { useCommunity } from './useCommunities';

/** Returns the menu action that pins or unpins `item`, or false unless the user can. */
export function usePinAction(type: PinType, item: { id: string; communityId: string } | undefined) {
  const { t } = useTranslation();
  const community = useCommunity(item?.communityId);
  const { currentData: pins } = useListPinsQuery(community?.canPublish ? community.id : skipToken, {
    // Each row of a file list mounts this hook.
    refetchOnMountOrArgChange: false,
  });
  const [setPinned] = useSetPinnedMutation();
  const isPinned = pins?.some((pin) => pin.type === type && pin.id === item?.id);
  const toggle = useAction(async (id: string, communityId: string) => {
    await setPinned({ communityId, type, id, isPinned: !isPinned }).unwrap();
    showSuccessToast(t(isPinned ? 'pins.removed' : 'pins.added'));
  });

  if (!item || !community?.canPublish) return false as const;
  return {
    icon: isPinned ? 'pin-off-outline' : 'pin-outline',
    label: t(isPinned ? 'pins.remove' : 'pins.add'),
    onPress: () => toggle.run(item.id, item.communityId),
  } as const;
}
