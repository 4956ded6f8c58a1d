import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { buildServerInfo } from '../../builders/servers';
import { foregroundApp } from '../../support/device';
import { server } from '../../support/fakeServer';
import { pressControl, renderScreen, startApp } from '../../support/renderApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('leads to the install link when the app is too old', async () => {
  server.onGet('/server').reply(200, buildServerInfo({ apiVersion: 3, minApiVersion: 3 }));
  await renderScreen('Tabs');

  await pressControl('Update the app');

  expect(openURL).toHaveBeenCalledWith('https://store.example/convoca');
});

it('accepts a newer server that still supports this app', async () => {
  server.onGet('/server').reply(200, buildServerInfo({ apiVersion: 3, minApiVersion: 2 }));

  await startApp();

  expect(screen.getByText('Sign in with your e-mail')).toBeOnTheScreen();
});

describe('with a server of version 0.1.0', () => {
  beforeEach(async () => {
    server.onGet('/server').reply(404, { code: 'not_found' });
    await renderScreen('Tabs');
  });

  it('says that the server needs an update', () => {
    expect(screen.getByText('The server needs an update')).toBeOnTheScreen();
  });

  it('resumes the session after the update', async () => {
    server.onGet('/server').reply(200, buildServerInfo());

    await foregroundApp();

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });
});
