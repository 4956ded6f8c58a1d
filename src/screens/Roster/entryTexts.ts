import type { RosterEntryResponse } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatShortDate } from '../../i18n/formatDates';
import type { NamedUser } from '../../i18n/formatNames';

/** Returns null for an erased entry, which then reads like a deleted account. */
export function getEntryPerson({ displayName }: { displayName: string | null }): NamedUser | null {
  return displayName === null ? null : { displayName };
}

export function describeAccountStatus({
  userId,
  memberName,
  invitedAt,
}: RosterEntryResponse): string {
  if (memberName !== null) return i18n.t('roster.inApp');
  if (userId) return i18n.t('roster.formerMember');
  if (invitedAt) return i18n.t('roster.invitedOn', { date: formatShortDate(invitedAt) });
  return i18n.t('roster.filters.not_in_app');
}
