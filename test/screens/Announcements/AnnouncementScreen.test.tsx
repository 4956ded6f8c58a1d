import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../../builders/announcements';
import { buildPage, DANA } from '../../builders/common';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

it('sends the acknowledgement when the member confirms', async () => {
  server.onGet('/announcements/water').reply(200, buildAnnouncement());
  server.onPut('/announcements/water/acknowledgement').reply(200, {});
  await renderScreen('Announcement', { announcementId: 'water' });

  await pressControl('I have read this');

  expect(listRequestBodies('put', '/announcements/water/acknowledgement')).toHaveLength(1);
});

it('says that a deleted announcement is no longer available', async () => {
  server.onGet('/announcements/water').reply(404, { code: 'not_found' });

  await renderScreen('Announcement', { announcementId: 'water' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

it('lists the members who have not acknowledged', async () => {
  server.onGet('/announcements/water/recipients').reply(200, buildPage([DANA]));

  await renderScreen('Recipients', { announcementId: 'water', acknowledged: false });

  expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen();
});
