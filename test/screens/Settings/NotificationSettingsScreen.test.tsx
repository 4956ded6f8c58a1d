import { screen } from '@testing-library/react-native';
import { buildCommunity, buildPage } from '../../builders/common';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  renderScreen,
  setOnline,
  setSwitch,
  typeText,
} from '../../support/renderApp';

it('offers the system settings after the permission was denied', async () => {
  const adapters = createFakeAdapters({ token: 'token-1' });
  adapters.push.requestPermission = jest.fn().mockResolvedValue(false);
  adapters.push.hasPermission = jest.fn().mockResolvedValue(false);
  await renderScreen('NotificationSettings', undefined, { adapters });

  await pressControl('Open settings');

  expect(adapters.push.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('shows a change from another phone', async () => {
  server.onGet('/me/email-alerts').reply(200, { isEnabled: true });
  const { adapters } = await renderScreen('NotificationSettings');
  server.onGet('/me/email-alerts').reply(200, { isEnabled: false });

  adapters.socket.emitMessage({ type: 'profile.updated', communityId: null, refId: 'maria' });
  await advanceTime(500);

  expect(screen.getByRole('switch', { name: 'E-mail alerts' })).not.toBeChecked();
});

describe('a preference', () => {
  beforeEach(async () => {
    const otherCommunity = buildCommunity({ id: 'oak', rootId: 'oak', name: 'Oak Co-op' });
    server.onGet('/communities').reply(200, buildPage([buildCommunity(), otherCommunity]));
    server
      .onGet(/notification-preferences$/)
      .reply(200, buildPage([{ category: 'polls', channel: 'push' }]));
    await renderScreen('NotificationSettings');
  });

  it('is saved for the selected community', async () => {
    const url = '/communities/oak/notification-preferences/polls';
    server.onPut(url).reply(204, '');
    await pressControl('Oak Co-op', 'radio');

    await pressControl('In-app only', 'radio');

    expect(listRequestBodies('put', url)).toEqual([{ channel: 'inapp' }]);
  });

  it('changes before the server responds', async () => {
    server.onPut(/polls$/).reply(() => new Promise(() => {}));

    await pressControl('Off', 'radio');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });

  it('reverts when it cannot be saved', async () => {
    await screen.findByText('Polls');
    await setOnline(false);

    await pressControl('Off', 'radio');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Push' })).toBeChecked();
  });
});

describe('the e-mail alerts switch', () => {
  beforeEach(async () => {
    server.onGet('/me/email-alerts').reply(200, { isEnabled: true });
    await renderScreen('NotificationSettings');
  });

  it('is saved at once', async () => {
    server.onPut('/me/email-alerts').reply(204, '');

    await setSwitch('E-mail alerts', false);

    expect(listRequestBodies('put', '/me/email-alerts')).toEqual([{ isEnabled: false }]);
  });

  it('reverts when it cannot be saved', async () => {
    await setOnline(false);

    await setSwitch('E-mail alerts', false);

    expect(screen.getByRole('switch', { name: 'E-mail alerts' })).toBeChecked();
  });
});

describe('quiet hours', () => {
  const QUIET_HOURS_URL = '/me/quiet-hours';
  const QUIET_WINDOW = {
    quietStart: '22:00:00',
    quietEnd: '07:00:00',
    timeZone: 'America/New_York',
  };

  function renderSettings(quietWindow: typeof QUIET_WINDOW | null) {
    server.onGet(QUIET_HOURS_URL).reply(200, { window: quietWindow });
    server.onPut(QUIET_HOURS_URL).reply(204, '');
    return renderScreen('NotificationSettings');
  }

  it.each([
    ['Off', null],
    ['10 PM – 7 AM', QUIET_WINDOW],
    ['10 PM – 7 AM · Europe/Paris', { ...QUIET_WINDOW, timeZone: 'Europe/Paris' }],
  ])('are summarized as "%s"', async (expectedText, quietWindow) => {
    await renderSettings(quietWindow);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("are saved with the device's time zone", async () => {
    await renderSettings(null);
    await pressControl(/Quiet hours/);
    await setSwitch('Pause push notifications', true);
    await pressControl(/^From/);
    await typeText('Date or time', '2027-01-08T21:30');

    await pressControl('Save');

    expect(listRequestBodies('put', QUIET_HOURS_URL)).toEqual([
      { window: { quietStart: '21:30', quietEnd: '07:00', timeZone: 'America/New_York' } },
    ]);
  });

  it('cannot start and end at the same time', async () => {
    await renderSettings(QUIET_WINDOW);
    await pressControl(/Quiet hours/);
    await pressControl(/^Until/);
    await typeText('Date or time', '2027-01-08T22:00');

    await pressControl('Save');

    expect(screen.getByText('Choose two different times')).toBeOnTheScreen();
  });

  it('can be switched off', async () => {
    await renderSettings(QUIET_WINDOW);
    await pressControl(/Quiet hours/);
    await setSwitch('Pause push notifications', false);

    await pressControl('Save');

    expect(listRequestBodies('put', QUIET_HOURS_URL)).toEqual([{ window: null }]);
  });
});
