import { act, screen } from '@testing-library/react-native';
import { eventsApi } from '../../src/api/events';
import { buildDashboard } from '../builders/common';
import { buildEvent } from '../builders/events';
import { server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline } from '../support/renderApp';

it('opens a stored event with the title that this phone saved last', async () => {
  const event = buildEvent({ id: 'picnic', title: 'Picnik' });
  server.onGet('/dashboard').reply(200, buildDashboard({ events: [event] }));
  server.onGet('/events/picnic').reply(200, event);
  server.onPut('/events/picnic').reply(200, { ...event, title: 'Picnic' });
  const { store, navigation } = await renderScreen('Tabs');
  await act(() => store.dispatch(eventsApi.endpoints.updateEvent.initiate(event)));
  await setOnline(false);

  act(() => navigation.navigate('Event', { eventId: 'picnic' }));
  await advanceTime();

  expect(screen.getByText('Picnic')).toBeOnTheScreen();
});
