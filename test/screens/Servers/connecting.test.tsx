import { act, screen } from '@testing-library/react-native';
import { buildServerInfo } from '../../builders/servers';
import { dumpStorage } from '../../support/device';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  renderScreen,
  startApp,
  typeText,
} from '../../support/renderApp';
import {
  listRequestsTo,
  listTokensSentTo,
  openSecondServerLink,
  SECOND_API_URL,
} from '../../support/secondServer';

const ADDRESS_LABEL = 'Invite link or server address';

describe('a link to a new server', () => {
  async function openSignInLink() {
    const { adapters } = await renderScreen('Tabs');
    await openSecondServerLink(adapters, 'sign-in', 'email=maria@example.org&code=04561298');
  }

  it('shows the host and who runs it', async () => {
    await openSignInLink();

    expect(screen.getByText('garden.\u200bexample')).toBeOnTheScreen();
    expect(screen.getByText(/^Run by .Riverside Housing Co-op/)).toBeOnTheScreen();
  });

  it('sends nothing personal before the user continues', async () => {
    await openSignInLink();

    expect(listRequestsTo(SECOND_API_URL).map(({ url }) => url)).toEqual(['/server']);
    expect(listTokensSentTo(SECOND_API_URL)).toEqual([]);
  });

  it('stores nothing when the user declines', async () => {
    await openSignInLink();

    await pressControl('Not now');

    expect(screen.queryByText('garden.\u200bexample')).toBeNull();
    expect(await dumpStorage()).not.toContain('garden');
  });

  it.each([
    [/^This server is too old/, 404, { code: 'not_found' }],
    [/^This version of the app is too old/, 200, { apiVersion: 9, minApiVersion: 3 }],
    [/^There is no Convoca server/, 200, '<html></html>'],
    [/^We couldn't reach this server/, 502, ''],
  ])('says %s and offers no Continue', async (message, status, body) => {
    const { adapters } = await renderScreen('Tabs');
    server.onGet('/server').reply(status, body);

    await openSecondServerLink(adapters, 'open');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('offers Continue after a successful retry', async () => {
    server.onGet('/server').networkError();
    await openSignInLink();
    server.onGet('/server').reply(200, buildServerInfo());

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('is refused without HTTPS', async () => {
    const { adapters } = await startApp();

    act(() => adapters.openLink('convoca://join?server=http://garden.example&code=K7MQ4XPD'));
    await advanceTime();

    expect(screen.getByText(/^This link has no secure server address/)).toBeOnTheScreen();
  });
});

it('requests the code from the server chosen on the sign-in screen', async () => {
  await startApp();
  await pressControl('convoca.example · Change server');
  await typeText(ADDRESS_LABEL, ' Garden.example ');
  await pressControl('Connect');
  await pressControl('Continue');

  await typeText('E-mail address', 'maria@example.org');
  await pressControl('Send code');

  expect(server.history.post).toMatchObject([
    { baseURL: 'https://garden.example', url: '/auth/request-code' },
  ]);
});

it("does not look up another server's invite that is pasted as a code", async () => {
  await renderScreen('JoinOrCreate');

  await typeText('Invite code', 'Join us: https://garden.example/links/invite/K7MQ4XPD');

  expect(screen.getByText('Connect to this server?')).toBeOnTheScreen();
  expect(server.history.map(({ url }) => url)).not.toContain('/invites/K7MQ4XPD');
});

describe('a build without a default server', () => {
  beforeEach(() => startApp(createFakeAdapters({ defaultApiUrl: null })));

  it('sends no request', () => {
    expect(server.history).toHaveLength(0);
  });

  it('keeps a pasted invitation for after sign-in', async () => {
    await typeText(ADDRESS_LABEL, 'https://garden.example/links/invite/K7MQ4XPD');
    await pressControl('Connect');

    await pressControl('Continue');

    expect(screen.getByText('Sign in to accept your invitation.')).toBeOnTheScreen();
  });

  it('explains an invalid address', async () => {
    await typeText(ADDRESS_LABEL, 'maria@example.org');

    await pressControl('Connect');

    expect(screen.getByText(/^Paste an invite link, or enter an address/)).toBeOnTheScreen();
  });
});
