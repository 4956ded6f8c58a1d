import type { UserSummary } from '../api/schema';
import { i18n } from './index';

export function formatUserName(user: Pick<UserSummary, 'displayName'> | null | undefined): string {
  if (!user) return i18n.t('members.deleted');
  return user.displayName || i18n.t('roles.member');
}

export function formatThreadTitle(title: string): string {
  return title || i18n.t('discussions.untitled');
}
