import {
  useCreateCommunityMutation,
  useCreateSubCommunityMutation,
  useLazyListCommunitiesQuery,
  useUpdateCommunityMutation,
} from '../../api/communities';
import type { CommunityResponse } from '../../api/schema';
import type { CreatableResource } from '../../hooks/useCreateForm';
import type { ApiFailure } from '../../utils/errors';
import { listChangedNames, pickValues } from '../../utils/merge';
import {
  buildCommunityMergeFields,
  buildCommunityValues,
  COMMUNITY_SCHEMA,
  type CommunityValues,
} from './communityForm';

export function useCommunityResource(): CreatableResource<CommunityValues, CommunityResponse> {
  const [listCommunities] = useLazyListCommunitiesQuery();
  const [createCommunity] = useCreateCommunityMutation();
  const [createSubCommunity] = useCreateSubCommunityMutation();
  const [updateCommunity] = useUpdateCommunityMutation();
  return {
    schema: COMMUNITY_SCHEMA,
    fieldsByFailure: { community_name_taken: 'name' },
    mergeFields: buildCommunityMergeFields(),
    buildValues: buildCommunityValues,
    scopeName: 'parentId',
    async fetchItem(communityId) {
      const community = (await listCommunities().unwrap()).find(({ id }) => id === communityId);
      if (!community) throw { failureCode: 'not_found' } satisfies ApiFailure;
      return community;
    },
    createItem(id, values) {
      const { parentId, name, description, isOpen, language, requiresApproval, joinQuestion } =
        values;
      const request = parentId
        ? createSubCommunity({ id, parentId, name, description, isOpen })
        : createCommunity({ id, name, description, language, requiresApproval, joinQuestion });
      return request.unwrap();
    },
    updateItem(community, values) {
      const { id, version } = community;
      const changes = pickValues(values, listChangedNames(values, community));
      return updateCommunity({ id, expectedVersion: version, ...changes }).unwrap();
    },
  };
}
