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
const NETWORK_IDLE_MS = 1_000;

export function getItem(page: Page, text: string | RegExp) {
  return page.getByRole('button').filter({ hasText: text }).first();
}

/** A new Home prefetches its events and announcements, which would slow the first measurement. */
async function waitForPrefetches(page: Page) {
  await getItem(page, 'Go to the meeting').waitFor();
  await page.waitForFunction(
    (idleMs) =>
      performance
        .getEntriesByType('resource')
        .every(({ startTime, duration }) => startTime + duration + idleMs < performance.now()),
    NETWORK_IDLE_MS,
  );
}

export async function signInMember(page: Page, email: string) {
  const user = await authenticateUser(page.request, email);
  const { items } = await user.api.get<PageCommunityResponse>('/communities');
  await signIn(page, user);
  await waitForPrefetches(page);
  return { user, api: user.api, community: { id: items[0]?.rootId ?? '' } };
}
