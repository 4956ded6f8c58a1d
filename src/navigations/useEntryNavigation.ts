import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { useListCommunitiesQuery } from '../api/communities';
import type { RefType } from '../api/schema';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenContent } from '../hooks/useOpenContent';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  contentLinkHandled,
  inviteLinkHandled,
  pushTapHandled,
  selectContentLink,
  selectInviteCode,
  selectPushTap,
} from '../reducers/links';

const REF_TYPES: { [Type in RefType]: Type } = {
  announcement: 'announcement',
  poll: 'poll',
  event: 'event',
  thread: 'thread',
  file: 'file',
  moderation_action: 'moderation_action',
  community: 'community',
  own_join_request: 'own_join_request',
  join_requests: 'join_requests',
  reports: 'reports',
  appeals: 'appeals',
};
const PUSH_DATA_SCHEMA = z.object({
  id: z.string(),
  refType: z.enum(REF_TYPES),
  refId: z.string(),
  postId: z.string().optional(),
});

/** Opens the screen that brought the user here: a link, a push, or having no community. */
export function useEntryNavigation(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const inviteCode = useAppSelector(selectInviteCode);
  const contentLink = useAppSelector(selectContentLink);
  const pushTap = useAppSelector(selectPushTap);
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

  const openContent = useEffectEvent(useOpenContent());
  useEffect(() => {
    if (!contentLink) return;
    const { type, id, code } = contentLink;
    if (type === 'meeting') navigation.navigate('Meeting', { meetingId: id, code });
    else openContent(type, id);
    dispatch(contentLinkHandled());
  }, [contentLink, dispatch, navigation]);

  const handlePushTap = useEffectEvent((data: unknown) => {
    const { data: target } = PUSH_DATA_SCHEMA.safeParse(data);
    // A server of another version can send a refType that this app lacks, or none.
    if (target) openNotification(target);
    else navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
  });
  useEffect(() => {
    if (!pushTap) return;
    handlePushTap(pushTap.data);
    dispatch(pushTapHandled());
  }, [dispatch, pushTap]);
}
