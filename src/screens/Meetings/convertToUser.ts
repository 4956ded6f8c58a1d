import type { ParticipantResponse } from '../../api/schema';

/** Returns null, which shows as a deleted member, for a person whose name has been erased. */
export function convertToUser(
  id: string,
  { displayName, nameTag }: Pick<ParticipantResponse, 'displayName' | 'nameTag'>,
) {
  return displayName === null ? null : { id, displayName, nameTag };
}
