import type { ReactNode } from 'react';
import { useListCommunitiesQuery } from '../../api/communities';
import type { CommunityResponse } from '../../api/schema';
import { useCommunity } from '../../hooks/useCommunities';
import type { ApiFailure } from '../../utils/errors';
import { FallbackScreen } from '../states/QueryFallback';

type CommunityLoaderProps = {
  communityId: string;
  /** Treats the community as gone once the user has lost the organizer role. */
  isOrganizerOnly?: boolean;
  children(community: CommunityResponse): ReactNode;
};

const NOT_FOUND: ApiFailure = { failureCode: 'not_found' };

/** Renders a screen once its community has loaded, and explains it if the community is gone. */
export function CommunityLoader({ communityId, isOrganizerOnly, children }: CommunityLoaderProps) {
  const query = useListCommunitiesQuery();
  const community = useCommunity(communityId);
  if (community && (community.canManage || !isOrganizerOnly)) return children(community);

  const error = query.isSuccess && !query.isFetching ? NOT_FOUND : query.error;
  return <FallbackScreen query={{ ...query, error }} skeleton="cards" />;
}
