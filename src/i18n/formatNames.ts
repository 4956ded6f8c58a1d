import type { CommunityResponse, UserSummary } from '../api/schema';
import { i18n } from './index';

export type NamedUser = Pick<UserSummary, 'displayName' | 'nameTag'>;

function appendNameTag(name: string, nameTag: NamedUser['nameTag']): string {
  return nameTag ? `${name} #${nameTag}` : name;
}

export function formatUserName(user: NamedUser | null | undefined): string {
  if (!user) return i18n.t('members.deleted');
  return appendNameTag(user.displayName || i18n.t('roles.member'), user.nameTag);
}

export function formatVoterName(voter: {
  displayName: string | null;
  nameTag?: string | null;
  household?: string | null;
}): string {
  const name = appendNameTag(voter.displayName ?? i18n.t('members.deleted'), voter.nameTag);
  return voter.household ? `${name} (${voter.household})` : name;
}

/** Puts the parent's name before a name that another of `communities` has too. */
export function formatCommunityName(
  { id, name, parentId }: CommunityResponse,
  communities: CommunityResponse[],
): string {
  const parent = communities.find((other) => other.id === parentId);
  const isAmbiguous = communities.some(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  return parent && isAmbiguous ? `${formatCommunityName(parent, communities)} › ${name}` : name;
}

export function formatThreadTitle(title: string): string {
  return title || i18n.t('discussions.untitled');
}
