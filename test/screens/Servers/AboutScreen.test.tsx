import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { server } from '../../support/fakeServer';
import { pressControl, renderScreen, startApp } from '../../support/renderApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('opens from Settings and shows the version', async () => {
  await renderScreen('Tabs', { screen: 'Settings' });

  await pressControl(/About Convoca/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('leaves servers out of Settings while only one is saved', async () => {
  await renderScreen('Tabs', { screen: 'Settings' });

  expect(screen.queryByText(/server/i)).toBeNull();
});

it("opens the operator's page", async () => {
  await renderScreen('About');

  await pressControl(/Account deletion/);

  expect(openURL).toHaveBeenLastCalledWith('https://convoca.example/about/account-deletion');
});

it("opens the operator's page from sign-in", async () => {
  await startApp();

  await pressControl('Privacy', 'link');

  expect(openURL).toHaveBeenLastCalledWith('https://convoca.example/about/privacy');
});

it('says that no app can open a link', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await renderScreen('About');

  await pressControl(/Account deletion/);

  expect(screen.getByText('No app on this phone can open this link.')).toBeOnTheScreen();
});

it('says that the pages need a connection', async () => {
  server.onGet('/server').networkError();

  await renderScreen('About');

  expect(screen.getByText(/pages need a connection/)).toBeOnTheScreen();
});
