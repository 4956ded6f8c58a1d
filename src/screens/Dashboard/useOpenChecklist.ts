import { skipToken } from '@reduxjs/toolkit/query';
import { useGetChecklistQuery } from '../../api/identity';
import type { Checklist, CommunityResponse } from '../../api/schema';

/** Returns the checklist of `community` while it has a step left. */
export function useOpenChecklist(community: CommunityResponse | undefined): Checklist | undefined {
  const { currentData } = useGetChecklistQuery(community?.hasChecklist ? community.id : skipToken);
  return currentData && Object.values(currentData).includes(false) ? currentData : undefined;
}
