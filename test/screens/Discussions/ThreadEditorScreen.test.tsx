import { screen } from '@testing-library/react-native';
import { server } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderApp';

it('tells a muted member when they can start a discussion again', async () => {
  const mute = { actionId: 'mute', until: '2027-01-15T23:00:00Z' };
  server.onGet('/communities/elm/mute').reply(200, mute);

  await renderScreen('ThreadEditor', { communityId: 'elm' });

  expect(screen.getByText('You are muted until Jan 15, 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start discussion' })).toBeDisabled();
});
