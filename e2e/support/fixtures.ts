import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import type { CommunityResponse } from '../../src/api/schema';
import { acceptInvite, createCommunity } from './factories';
import { createUser, type User } from './users';

type Fixtures = {
  /** Olga Ortiz, the only organizer of `community`. */
  organizer: User;
  /** Elm St Tenants. */
  community: CommunityResponse;
  /** Mia Moreau, a member of `community`. */
  member: User;
  addMember(displayName: string): Promise<User>;
  /** A page with its own storage and network state, for a second user. */
  secondPage: Page;
};

async function failOnPageErrors(context: BrowserContext, runTest: () => Promise<void>) {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await runTest();
  expect.soft(errors, 'uncaught page errors').toEqual([]);
}

export const test = base.extend<Fixtures>({
  async context({ context }, provide) {
    await failOnPageErrors(context, () => provide(context));
  },
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await failOnPageErrors(context, async () => provide(await context.newPage()));
    await context.close();
  },
  async organizer({ request }, provide) {
    await provide(await createUser(request, 'Olga Ortiz'));
  },
  async community({ organizer }, provide) {
    await provide(await createCommunity(organizer));
  },
  async addMember({ request, community }, provide) {
    await provide(async (displayName) => {
      const user = await createUser(request, displayName);
      await acceptInvite(user, community);
      return user;
    });
  },
  async member({ addMember }, provide) {
    await provide(await addMember('Mia Moreau'));
  },
});
