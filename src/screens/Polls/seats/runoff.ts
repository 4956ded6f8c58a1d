import type { PollDetail } from '../../../api/schema';
import { getKindDefinition } from '../kinds';
import type { Runoff } from '../kinds/definition';

export function findRunoff({ status, kind, results }: PollDetail): Runoff | undefined {
  if (status !== 'closed' || !results) return undefined;
  return getKindDefinition(kind).seats?.findRunoff?.(results);
}

export function getRunoffDraftKey({ id, communityId }: PollDetail): string {
  return `poll:${communityId}:runoff:${id}`;
}
