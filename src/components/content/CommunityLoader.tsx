import type { ReactNode } from 'react';
import { useListCommunitiesQuery } from '../../api/communities';
import type { CommunityResponse } from '../../api/schema';
import { useCommunity } from '../../hooks/useCommunities';
import type { ApiFailure } from '../../utils/errors';
import { FallbackScreen } from '../states/QueryFallback';

type CommunityLoaderProps = {
  communityId: string;
  children(community: CommunityResponse): ReactNode;
};

const NOT_FOUND: ApiFailure = { failureCode: 'not_found' };

/** Renders a screen once its community has loaded, and explains it if the community is gone. */
export function CommunityLoader({ communityId, children }: CommunityLoaderProps) {
  const query = useListCommunitiesQuery();
  const community = useCommunity(communityId);
  if (community) return children(community);

  const error = query.isSuccess && !query.isFetching ? NOT_FOUND : query.error;
  return <FallbackScreen query={{ ...query, error }} skeleton="cards" />;
}
