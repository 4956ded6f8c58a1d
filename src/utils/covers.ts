import { z } from 'zod';
import type { CommunityResponse, Cover } from '../api/schema';
import { chooseByHash } from './hash';

/** These suit any kind of group. A change of this list changes the covers of existing communities. */
const DEFAULT_SCENES = ['street', 'garden', 'market', 'harbor', 'mountains'] as const;

/** `isLocal` marks an image that is in the photo store, and is uploaded when its form is saved. */
export type DraftCover = Cover & { isLocal?: boolean };

export const COVER_SCHEMA = z.custom<DraftCover>();

/** Returns the cover of `community` or of its nearest ancestor that has one, else a default. */
export function resolveCover(
  community: CommunityResponse,
  communities: CommunityResponse[],
): Cover {
  if (community.cover) return community.cover;
  const parent = communities.find(({ id }) => id === community.parentId);
  if (parent) return resolveCover(parent, communities);
  return { scene: chooseByHash(DEFAULT_SCENES, community.rootId) };
}
