import { Linking } from 'react-native';
import { buildCommunity, buildPage } from '../../builders/common';
import { server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

it('subscribes to the feed through a webcal link', async () => {
  server
    .onGet('/communities')
    .reply(200, buildPage([buildCommunity({ calendarFeedEnabled: true })]));
  server
    .onGet('/communities/elm/calendar-feed')
    .reply(200, { url: 'https://convoca.example/a.ics' });
  await renderScreen('CalendarFeed', { communityId: 'elm' });

  await pressControl('Subscribe in Calendar');

  expect(Linking.openURL).toHaveBeenCalledWith('webcal://convoca.example/a.ics');
});
