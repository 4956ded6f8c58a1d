import { expect, type Page } from '@playwright/test';
import { getTab, pressButton } from './controls';
import { createSignInLink } from './users';

type CommunityTab = 'Announcements' | 'Polls' | 'Discussions' | 'Calendar' | 'Files' | 'Members';

/** Starts the app with the deep link `link`. */
export async function openLink(page: Page, link: string) {
  await page.goto(`/?link=${encodeURIComponent(link)}`);
}

export async function openSignInLink(page: Page, { email }: { email: string }) {
  const { link } = await createSignInLink(page.request, email);
  await openLink(page, link);
}

/** Signs in and waits for the dashboard. `user` must have a display name and a membership. */
export async function signIn(page: Page, user: { email: string }) {
  await openSignInLink(page, user);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Navigates from any root tab. */
export async function openCommunityTab(page: Page, tab: CommunityTab, name = 'Elm St Tenants') {
  await getTab(page, 'Communities').click();
  await pressButton(page, new RegExp(`^${name}`));
  await getTab(page, tab).click();
}

/** Presses the card or row whose text contains `title`. */
export async function openItem(page: Page, title: string) {
  await page.getByRole('button').filter({ hasText: title }).click();
}

/** Signs in and opens the item `title` of Elm St Tenants. */
export async function openItemAs(
  page: Page,
  user: { email: string },
  tab: CommunityTab,
  title: string,
) {
  await signIn(page, user);
  await openCommunityTab(page, tab);
  await openItem(page, title);
}
