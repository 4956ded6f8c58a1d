import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { useListCommunitiesQuery } from '../api/communities';
import { useAdapters } from '../context/AdaptersContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { inviteLinkHandled, selectInviteCode } from '../reducers/links';

const PUSH_DATA_SCHEMA = z.object({
  id: z.string(),
  kind: z.string(),
  refId: z.string(),
  postId: z.string().optional(),
});

/** Opens the screen that brought the user here: an invite link, a push, or having no community. */
export function useEntryNavigation(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { push } = useAdapters();
  const inviteCode = useAppSelector(selectInviteCode);
  const { currentData: communities, isFetching } = useListCommunitiesQuery();
  const hasChosenFirstScreen = useRef(false);
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (inviteCode) {
      hasChosenFirstScreen.current = true;
      navigation.push('JoinOrCreate', { code: inviteCode });
      dispatch(inviteLinkHandled());
    } else if (communities && !isFetching && !hasChosenFirstScreen.current) {
      hasChosenFirstScreen.current = true;
      if (communities.length === 0) navigation.navigate('JoinOrCreate');
    }
  }, [communities, dispatch, inviteCode, isFetching, navigation]);

  const handlePushTap = useEffectEvent((data: unknown) => {
    const { data: target } = PUSH_DATA_SCHEMA.safeParse(data);
    if (target) openNotification(target);
  });
  useEffect(() => push.subscribeToTaps((data) => handlePushTap(data)), [push]);
}
