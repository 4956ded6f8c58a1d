import { screen } from '@testing-library/react-native';
import type { CommunityResponse } from '../../../src/api/schema';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildJoinRequest, buildMember } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

describe('the invitation', () => {
  function renderInvitation(overrides: Partial<CommunityResponse> = {}) {
    let community = buildManagedCommunity(overrides);
    server.onGet('/communities').reply(() => [200, buildPage([community])]);
    server.onPost('/communities/elm/invite-code').reply(() => {
      community = buildManagedCommunity({ inviteCode: 'T3RW9HNC' });
      return [200, community];
    });
    return renderScreen('Invite', { communityId: 'elm' });
  }

  it('leads to the requests of those who have used it', async () => {
    server.onGet('/communities/elm/join-requests').reply(200, buildPage([buildJoinRequest()]));
    const { navigation } = await renderInvitation();

    await pressControl(/^Join requests/);

    expect(navigation.getCurrentRoute()?.name).toBe('JoinRequests');
  });

  it('is unavailable to a former organizer', async () => {
    await renderInvitation({ role: 'member', canManage: false, inviteCode: null });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('counts the new members once it is closed', async () => {
    await renderInvitation({ memberCount: 1 });
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity({ memberCount: 9 })]));

    await pressControl('Back');

    expect(await screen.findByText('9 members · Organizer')).toBeOnTheScreen();
  });

  it("is shared with its code and link in the community's language", async () => {
    const { adapters } = await renderInvitation({ language: 'es' });

    await pressControl('Share invitation');

    expect(adapters.fileSharing.shareText).toHaveBeenCalledWith(
      'Únete a Elm St Tenants en Convoca. Escribe el código K7MQ4XPD en la app o abre https://convoca.example/links/invite/K7MQ4XPD',
    );
  });

  it('leads to the approval setting while anyone can join', async () => {
    await renderInvitation({ requiresApproval: false });

    await pressControl('Community settings');

    expect(screen.getByText('Approve new members')).toBeOnTheScreen();
  });

  it.each([
    [false, /Anyone with this code can join/],
    [true, /An organizer approves each new member/],
  ])('says who can join when requiresApproval is %s', async (requiresApproval, expectedText) => {
    await renderInvitation({ requiresApproval });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('replaces a valid code after a confirmation', async () => {
    await renderInvitation();

    await pressControl('New code');
    await pressControl('Replace code');

    expect(screen.getByText('T3RW 9HNC')).toBeOnTheScreen();
  });

  it('does not offer to share an expired code', async () => {
    await renderInvitation({ inviteExpiresAt: '2027-01-01T15:00:00Z' });

    expect(screen.getByText('This code has expired')).toBeOnTheScreen();
    expect(screen.queryByText(/Share invitation|Copy code/)).not.toBeOnTheScreen();
  });

  it('replaces an expired code in one tap', async () => {
    await renderInvitation({ inviteExpiresAt: '2027-01-01T15:00:00Z' });

    await pressControl('New code');

    expect(screen.getByText('T3RW 9HNC')).toBeOnTheScreen();
  });
});

describe('a join request', () => {
  const REQUESTS_URL = '/communities/elm/join-requests';

  beforeEach(async () => {
    server.onGet(REQUESTS_URL).reply(200, buildPage([buildJoinRequest({ wasRemoved: true })]));
    await renderScreen('JoinRequests', { communityId: 'elm' });
    server.onGet(REQUESTS_URL).reply(200, buildPage([]));
  });

  it('warns that its sender was removed before', async () => {
    expect(await screen.findByText('An organizer removed this person before.')).toBeOnTheScreen();
  });

  it('leaves the queue after Approve', async () => {
    server.onPost(`${REQUESTS_URL}/lena/approve`).reply(204, '');

    await pressControl('Approve');

    expect(listRequestBodies('post', `${REQUESTS_URL}/lena/approve`)).toHaveLength(1);
    expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it.each([
    ['Decline', 1],
    ['Not now', 0],
  ])('asks before declining, and "%s" sends %i requests', async (answer, expectedCount) => {
    server.onPost(`${REQUESTS_URL}/lena/decline`).reply(204, '');
    await pressControl('Decline');

    await pressControl(answer);

    expect(listRequestBodies('post', `${REQUESTS_URL}/lena/decline`)).toHaveLength(expectedCount);
  });

  it('shows which decision is being sent', async () => {
    server.onPost(`${REQUESTS_URL}/lena/approve`).reply(() => new Promise(() => {}));

    await pressControl('Approve');

    expect(screen.getByRole('button', { busy: true })).toHaveTextContent('Approve');
  });

  it('leaves the queue when another organizer has handled it', async () => {
    server.onPost(`${REQUESTS_URL}/lena/approve`).reply(409, { code: 'already_handled' });

    await pressControl('Approve');

    expect(screen.getByText('Someone has already handled this.')).toBeOnTheScreen();
    expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen();
  });
});

it("adds one of the parent's members to a sub-community", async () => {
  const addedMember = buildMember({ subCommunityIds: ['building-a'] });
  server.onGet('/communities/elm/members').reply(200, buildPage([buildMember()]));
  server.onPut('/communities/building-a/members/omar').reply(204, '');
  await renderScreen('AddMembers', { communityId: 'building-a', parentId: 'elm' });
  server.onGet('/communities/elm/members').reply(200, buildPage([addedMember]));

  await pressControl('Add Omar Haddad');

  expect(listRequestBodies('put', '/communities/building-a/members/omar')).toHaveLength(1);
  expect(screen.getByText('Member')).toBeOnTheScreen();
});
