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

function collectPageErrors(context: BrowserContext): Error[] {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  return errors;
}

export const test = base.extend<Fixtures>({
  async context({ context }, provide) {
    const errors = collectPageErrors(context);
    await provide(context);
    expect(errors, 'uncaught errors in page').toEqual([]);
  },
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const errors = collectPageErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors, 'uncaught errors in secondPage').toEqual([]);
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
