import { act, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../../src/navigations/TabBar';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildInvite, buildJoinRequest } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pullToRefresh } from '../../support/pullToRefresh';
import {
  pressControl,
  renderScreen,
  setOnline,
  setSwitch,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';

const INVITE_URL = '/invites/K7MQ4XPD';
const ACCEPT_URL = '/invites/K7MQ4XPD/accept';

beforeEach(() => {
  server.onGet('/communities').reply(200, buildPage([]));
  server.onGet(INVITE_URL).reply(200, buildInvite());
});

describe('joining', () => {
  beforeEach(() => renderScreen('JoinOrCreate'));

  it.each([
    'K7MQ4XPD',
    'k7mq-4xpd',
    ' K7MQ 4XPD ',
    'Join us: https://convoca.example/links/invite/K7MQ4XPD',
  ])('previews the community for "%s" without joining', async (text) => {
    await typeText('Invite code', text);

    expect(screen.getByRole('heading', { name: 'Elm St Tenants' })).toBeOnTheScreen();
    expect(listRequestBodies('post', ACCEPT_URL)).toEqual([]);
  });

  it('opens the community after the user confirms', async () => {
    server.onPost(ACCEPT_URL).reply(200, buildInvite({ status: 'member' }));
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));
    await typeText('Invite code', 'K7MQ4XPD');

    await pressControl('Join Elm St Tenants');

    expect(screen.getByRole(TAB_ROLE, { name: 'Announcements' })).toBeOnTheScreen();
  });

  it.each([
    ['invalid_code', 404, 'Code not valid'],
    ['rate_limited', 429, 'Too many attempts. Please wait a while and try again.'],
  ])('explains the error %s', async (code, status, expectedMessage) => {
    server.onGet(INVITE_URL).reply(status, { code });

    await typeText('Invite code', 'K7MQ4XPD');
    await waitForTapGuard();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join community' })).toBeDisabled();
  });

  it('retries a failed preview', async () => {
    server.onGet(INVITE_URL).reply(500);
    await typeText('Invite code', 'K7MQ4XPD');
    server.onGet(INVITE_URL).reply(200, buildInvite());

    await pressControl('Retry');
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Join Elm St Tenants' })).toBeEnabled();
  });

  it('removes the preview when the code is edited', async () => {
    await typeText('Invite code', 'K7MQ4XPD');

    await typeText('Invite code', 'K7MQ4XP');
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Join community' })).toBeDisabled();
  });

  it('keeps the code after a visit to Create', async () => {
    await typeText('Invite code', 'K7MQ');

    await pressControl('Create', 'radio');
    await pressControl('Join', 'radio');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ');
  });

  it('lets an existing member open the community without joining again', async () => {
    server.onGet(INVITE_URL).reply(200, buildInvite({ status: 'member' }));
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));
    await typeText('Invite code', 'K7MQ4XPD');
    await screen.findByText('You are already a member.');

    await pressControl('Open Elm St Tenants');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Announcements' })).toBeOnTheScreen();
    expect(listRequestBodies('post', ACCEPT_URL)).toEqual([]);
  });

  it('removes the preview of a code that has been replaced since', async () => {
    await typeText('Invite code', 'K7MQ4XPD');
    server.onGet(INVITE_URL).reply(404, { code: 'invalid_code' });

    await pressControl('Join Elm St Tenants');

    expect(screen.queryByRole('heading', { name: 'Elm St Tenants' })).not.toBeOnTheScreen();
  });

  it('asks a question that has been added since the preview', async () => {
    const changedInvite = buildInvite({ requiresApproval: true, joinQuestion: 'Which unit?' });
    await typeText('Invite code', 'K7MQ4XPD');
    server.onGet(INVITE_URL).reply(200, changedInvite);

    await pressControl('Join Elm St Tenants');

    expect(screen.getByLabelText('Which unit?')).toBeOnTheScreen();
    expect(listRequestBodies('post', ACCEPT_URL)).toEqual([]);
  });

  it('waits for approval where the community requires it', async () => {
    server.onGet(INVITE_URL).reply(200, buildInvite({ requiresApproval: true }));
    server.onPost(ACCEPT_URL).reply(200, buildInvite({ status: 'pending' }));
    server.onGet('/me/join-requests').reply(200, buildPage([buildJoinRequest()]));
    await typeText('Invite code', 'K7MQ4XPD');

    await pressControl('Ask to join');

    expect(screen.getByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  async function openPendingRequest() {
    server.onGet('/me/join-requests').reply(200, buildPage([buildJoinRequest()]));
    const app = await renderScreen('JoinOrCreate');
    await pressControl(/Waiting for approval/);
    server.onGet('/me/join-requests').reply(200, buildPage([]));
    return app;
  }

  it('opens the community once approved', async () => {
    await openPendingRequest();
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));

    await pullToRefresh();

    expect(screen.getByRole(TAB_ROLE, { name: 'Announcements' })).toBeOnTheScreen();
  });

  it('does not replace a screen opened above it once approved', async () => {
    const { adapters } = await openPendingRequest();
    await setOnline(false);
    act(() => adapters.openLink('convoca://join?code=K7MQ4XPD'));
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));

    await setOnline(true);

    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('leads back to Join once declined', async () => {
    await openPendingRequest();
    await pullToRefresh();
    await screen.findByText("Your request wasn't approved");

    await pressControl('Join or create');

    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('is not reported as declined while the memberships fail to load', async () => {
    await openPendingRequest();
    server.onGet('/communities').reply(500);

    await pullToRefresh();

    expect(screen.getByRole('heading', { name: "This didn't load" })).toBeOnTheScreen();
  });

  it('is not reported as waiting offline once it has been declined', async () => {
    await openPendingRequest();
    await pullToRefresh();
    await setOnline(false);

    await pullToRefresh();

    expect(screen.queryByText('Waiting for approval')).not.toBeOnTheScreen();
  });

  it('closes after a withdrawal that lost its response', async () => {
    server.onDelete('/me/join-requests/elm').networkError();
    const { navigation } = await openPendingRequest();

    await pressControl('Withdraw request');
    await pressSheetButton('Withdraw request');

    expect(navigation.getCurrentRoute()?.name).toBe('JoinOrCreate');
  });

  it('can be withdrawn', async () => {
    server.onDelete('/me/join-requests/elm').reply(204, '');
    await openPendingRequest();

    await pressControl('Withdraw request');
    await pressSheetButton('Withdraw request');

    expect(listRequestBodies('delete', '/me/join-requests/elm')).toHaveLength(1);
    expect(screen.queryByText('Waiting for approval')).not.toBeOnTheScreen();
  });
});

describe('creating', () => {
  beforeEach(async () => {
    server.onPost('/communities').reply(201, buildManagedCommunity());
    await renderScreen('JoinOrCreate');
    await pressControl('Create', 'radio');
    await typeText('Name', 'Elm St Tenants');
  });

  it('leads to an empty dashboard', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));

    await pressControl('Create community');

    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  });

  it('sends the chosen language and approval setting', async () => {
    await pressControl('Language of invitations: English');
    await pressControl('Français', 'radio');
    await setSwitch('Approve new members', true);

    await pressControl('Create community');

    expect(listRequestBodies('post', '/communities')).toEqual([
      {
        id: expect.any(String),
        name: 'Elm St Tenants',
        joinQuestion: '',
        description: '',
        language: 'fr',
        requiresApproval: true,
      },
    ]);
  });

  it.each([
    [2, 'Use at least 3 characters'],
    [61, 'Too long by 1 character'],
  ])('rejects a name of %i characters', async (length, expectedMessage) => {
    await typeText('Name', 'a'.repeat(length));

    await pressControl('Create community');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
