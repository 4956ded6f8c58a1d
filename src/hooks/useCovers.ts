import type { CommunityResponse, Cover, CoverRequest } from '../api/schema';
import { createPhotoUploadThunk } from '../api/uploads';
import { type DraftCover, resolveCover } from '../utils/covers';
import { useCommunities } from './useCommunities';
import { useAppDispatch } from './useStore';

export function useCommunityCover(community: CommunityResponse): Cover {
  return resolveCover(community, useCommunities());
}

/** Returns a function that uploads a local image, and resolves with the cover for a request. */
export function useCoverUpload() {
  const dispatch = useAppDispatch();

  return async function uploadCover(
    cover: DraftCover | null,
    communityId: string,
  ): Promise<CoverRequest> {
    const { scene, imageId, isLocal } = cover ?? {};
    if (imageId && isLocal) await dispatch(createPhotoUploadThunk({ id: imageId, communityId }));
    return { scene, imageId };
  };
}
