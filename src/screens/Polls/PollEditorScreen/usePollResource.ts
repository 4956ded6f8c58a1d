import { useCreateItemPollMutation } from '../../../api/meetingVotes';
import {
  useCreatePollMutation,
  useLazyGetPollQuery,
  useUpdatePollMutation,
} from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import type { PollValues } from '../editor/pollValues';
import { buildPollContent } from './buildPollContent';
import { convertToPollValues } from './convertToPollValues';
import { buildPollMergeFields } from './pollMergeFields';
import { POLL_SCHEMA } from './pollSchema';

/** With `tiedPollId`, a new poll becomes the runoff of that poll. */
export function usePollResource(tiedPollId?: string): CreatableResource<PollValues, PollDetail> {
  const [getPoll] = useLazyGetPollQuery();
  const [createPoll] = useCreatePollMutation();
  const [createItemPoll] = useCreateItemPollMutation();
  const [updatePoll] = useUpdatePollMutation();
  return {
    schema: POLL_SCHEMA,
    mergeFields: buildPollMergeFields(),
    buildValues: convertToPollValues,
    scopeName: 'communityId',
    fetchItem: (id) => getPoll(id).unwrap(),
    createItem(id, values) {
      const { communityId, agendaItemId: itemId } = values;
      const request = { id, tiedPollId, ...buildPollContent(values) };
      if (itemId) return createItemPoll({ itemId, ...request }).unwrap();
      return createPoll({ communityId, ...request }).unwrap();
    },
    updateItem: ({ id, version }, values) =>
      updatePoll({ id, expectedVersion: version, ...buildPollContent(values) }).unwrap(),
  };
}
