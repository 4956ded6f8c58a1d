import type { Page } from '@playwright/test';
import type { PageCommunityResponse } from '../../src/api/schema';
import { signIn } from '../support/navigation';
import { authenticateUser } from '../support/users';

export const ORGANIZER_EMAIL = 'member0@example.org';
/** Belongs to all ten communities of the dataset. */
export const MEMBER_EMAIL = 'member9@example.org';
export const COMMUNITY_NAME = 'Tenants';
/** The first in every list of members. */
export const FIRST_MEMBER_NAME = 'Amara Chen';

export function getItem(page: Page, text: string | RegExp) {
  return page.getByRole('button').filter({ hasText: text }).first();
}

export async function signInMember(page: Page, email: string) {
  const user = await authenticateUser(page.request, email);
  const { items } = await user.api.get<PageCommunityResponse>('/communities');
  await signIn(page, user);
  return { user, api: user.api, community: { id: items[0]?.rootId ?? '' } };
}
