import { buildCommunity, buildPage } from '../builders/common';
import { foregroundApp, restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, server } from '../support/fakeServer';
import { renderScreen } from '../support/renderApp';

const TOKEN_URL = '/me/device-token';

let adapters = createFakeAdapters();

const renderTabs = () => renderScreen('Tabs', undefined, { adapters });
const listSentTokens = () => listRequestBodies('put', TOKEN_URL).map(({ token }) => token);

beforeEach(() => {
  adapters = createFakeAdapters({ token: 'token-1' });
  adapters.push.getDeviceToken.mockResolvedValue({ token: 'device-1', platform: 'ios' });
  server.onPut(TOKEN_URL).reply(204, '');
});

describe('for a user without a community', () => {
  beforeEach(async () => {
    server.onGet('/communities').reply(200, buildPage([]));
    await renderTabs();
  });

  it('does not ask for permission', () => {
    expect(adapters.push.requestPermission).not.toHaveBeenCalled();
  });

  it('asks for permission after the first community is joined', async () => {
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));

    await foregroundApp();

    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('after a denial', () => {
  beforeEach(async () => {
    adapters.push.requestPermission.mockResolvedValue(false);
    adapters.push.hasPermission.mockResolvedValue(false);
    await renderTabs();
  });

  it('sends no token', () => {
    expect(listSentTokens()).toEqual([]);
  });

  it('does not ask again after a restart', async () => {
    await restartApp(adapters);

    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('sends the token once permission is granted in the system settings', async () => {
    adapters.push.hasPermission.mockResolvedValue(true);

    await foregroundApp();

    expect(listSentTokens()).toEqual(['device-1']);
  });
});

it('sends a token again only when it has changed', async () => {
  await renderTabs();
  await foregroundApp();
  adapters.push.getDeviceToken.mockResolvedValue({ token: 'device-2', platform: 'ios' });

  await foregroundApp();

  expect(listSentTokens()).toEqual(['device-1', 'device-2']);
});

it('repeats a failed registration on foreground', async () => {
  server.onPut(TOKEN_URL).reply(500);
  await renderTabs();
  server.resetHistory();

  await foregroundApp();

  expect(listSentTokens()).toEqual(['device-1']);
});
