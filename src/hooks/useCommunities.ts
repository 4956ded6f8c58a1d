import { selectCommunitiesResult } from '../api/communities';
import type { CommunityResponse } from '../api/schema';
import { useAppSelector } from './useStore';

const NO_COMMUNITIES: CommunityResponse[] = [];

export function useCommunities(): CommunityResponse[] {
  return useAppSelector((state) => selectCommunitiesResult(state).data) ?? NO_COMMUNITIES;
}

export function useRootCommunities(): CommunityResponse[] {
  return useCommunities().filter((community) => community.parentId === null);
}

export function useCommunity(communityId: string | undefined): CommunityResponse | undefined {
  return useCommunities().find((community) => community.id === communityId);
}

function listSubtree(
  communities: CommunityResponse[],
  root: CommunityResponse,
): CommunityResponse[] {
  const children = communities.filter((community) => community.parentId === root.id);
  return [root, ...children.flatMap((child) => listSubtree(communities, child))];
}

/** Lists the whole tree that contains `communityId`, each parent before its children. */
export function useCommunityTree(communityId: string): CommunityResponse[] {
  const communities = useCommunities();
  const root = useCommunity(useCommunity(communityId)?.rootId);
  return root ? listSubtree(communities, root) : [];
}

/** Returns the highest community in the tree below which the user may add a sub-community. */
export function useDefaultParent(communityId: string): CommunityResponse | undefined {
  return useCommunityTree(communityId).find(({ canAddSubCommunity }) => canAddSubCommunity);
}

export function useCommunityNames(communityIds: string[]): string[] {
  return useCommunities()
    .filter(({ id }) => communityIds.includes(id))
    .map(({ name }) => name);
}
