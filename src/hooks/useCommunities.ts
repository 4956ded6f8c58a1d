import { selectCommunitiesResult } from '../api/communities';
import type { CommunityResponse } from '../api/schema';
import { formatCommunityName } from '../i18n/formatNames';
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

/** Returns the nearest community below which the user may add a sub-community. */
export function useDefaultParent(communityId: string): CommunityResponse | undefined {
  const community = useCommunity(communityId);
  const parent = useCommunity(community?.parentId ?? undefined);
  const tree = useCommunityTree(communityId);
  return [community, parent, ...tree].find((candidate) => candidate?.canAddSubCommunity);
}

export function useIsArchived(communityId: string | undefined): boolean {
  return useCommunity(communityId)?.isArchived ?? false;
}

/** Returns a function that names a community so that it cannot be taken for another. */
export function useFormatCommunityName(): (community: CommunityResponse) => string {
  const communities = useCommunities();
  return (community) => formatCommunityName(community, communities);
}

export function useCommunityLabel(communityId: string | undefined): string | undefined {
  const community = useCommunity(communityId);
  const formatName = useFormatCommunityName();
  return community && formatName(community);
}

export function useCommunityNames(communityIds: string[]): string[] {
  const formatName = useFormatCommunityName();
  return useCommunities()
    .filter(({ id, isArchived }) => communityIds.includes(id) && !isArchived)
    .map(formatName);
}
