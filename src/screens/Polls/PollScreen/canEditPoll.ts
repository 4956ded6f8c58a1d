import type { PollDetail } from '../../../api/schema';

export function canEditPoll({ canManage, status }: PollDetail): boolean {
  return canManage && (status === 'draft' || status === 'open');
}
