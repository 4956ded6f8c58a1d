import { CommunityLoader } from '../../components/content/CommunityLoader';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../constants/routes';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { MemberListScreen } from './MemberListScreen/MemberListScreen';

/** The member list outside the tabs, which an ancestor's staff cannot open without joining. */
export function MemberDirectoryScreen({ route }: ScreenProps<'MemberDirectory'>) {
  const communityLabel = useCommunityLabel(route.params.communityId);
  return (
    <CommunityLoader communityId={route.params.communityId}>
      {(community) => (
        <Screen header={<Header title={communityLabel} />}>
          <MemberListScreen community={community} />
        </Screen>
      )}
    </CommunityLoader>
  );
}
