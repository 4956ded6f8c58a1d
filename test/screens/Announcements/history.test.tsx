import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../../builders/announcements';
import { buildPage, DANA } from '../../builders/common';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const DETAIL_URL = '/announcements/water';
const DELETION = {
  id: 'water',
  publishedAt: '2027-01-04T15:00:00Z',
  deletedBy: DANA,
  deletedAt: '2027-01-08T14:30:00Z',
};

const renderAnnouncement = () => renderScreen('Announcement', { announcementId: 'water' });

it('shows the new text when the confirmation of the old one is refused', async () => {
  server.onGet(DETAIL_URL).reply(200, buildAnnouncement());
  await renderAnnouncement();
  server.onGet(DETAIL_URL).reply(200, buildAnnouncement({ version: 2, body: 'From 9 to 12.' }));
  server.onPut(`${DETAIL_URL}/acknowledgement`).reply(409, { code: 'version_conflict' });

  await pressControl('I have read this');

  expect(listRequestBodies('put', `${DETAIL_URL}/acknowledgement`)).toEqual([
    { expectedVersion: 1 },
  ]);
  expect(screen.getByText(/^An organizer has just changed this/)).toBeOnTheScreen();
  expect(screen.getByText('From 9 to 12.')).toBeOnTheScreen();
});

it('tells a member that they confirmed an earlier version', async () => {
  const changes = { acknowledgedAt: '2027-01-08T14:30:00Z', isAcknowledgementOutdated: true };
  server.onGet(DETAIL_URL).reply(200, buildAnnouncement(changes));

  await renderAnnouncement();

  expect(screen.getByText('You confirmed an earlier version on Jan 8, 9:30 AM')).toBeOnTheScreen();
});

it('tells an organizer how many confirmed an earlier version', async () => {
  const progress = { acknowledgedCount: 3, recipientCount: 7 };
  server
    .onGet(DETAIL_URL)
    .reply(200, buildAnnouncement({ progress, outdatedAcknowledgementCount: 2 }));

  await renderAnnouncement();

  expect(screen.getByText('2 of them confirmed an earlier version')).toBeOnTheScreen();
});

it('opens the text that was confirmed before an edit', async () => {
  const version = {
    version: 1,
    title: 'Water off Monday',
    body: 'For one hour.',
    textFormat: 'plain',
    translations: {},
    attachmentNames: [],
    images: [],
    publishedAt: '2027-01-04T15:00:00Z',
    isCurrent: false,
    isAcknowledgedByViewer: true,
  };
  server.onGet(DETAIL_URL).reply(200, buildAnnouncement({ hasEarlierVersions: true }));
  server.onGet(`${DETAIL_URL}/versions`).reply(200, buildPage([version]));
  await renderAnnouncement();

  await pressControl('Read earlier versions');

  expect(screen.getByText('For one hour.')).toBeOnTheScreen();
  expect(screen.getByText('You confirmed this one')).toBeOnTheScreen();
});

it('says who deleted an opened announcement, and when', async () => {
  server.onGet(DETAIL_URL).reply(404, { code: 'not_found' });
  server.onGet('/deleted-announcements/water').reply(200, DELETION);

  await renderAnnouncement();

  expect(await screen.findByText('Deleted by Dana Reyes on Jan 8, 9:30 AM')).toBeOnTheScreen();
});

it('lists the deleted announcements of a community', async () => {
  server.onGet('/communities/elm/announcements').reply(200, buildPage([]));
  server.onGet('/communities/elm/deleted-announcements').reply(200, buildPage([DELETION]));
  await renderCommunityTab('Announcements');

  await pressControl('Deleted announcements');

  expect(screen.getByText('Announcement of Jan 4')).toBeOnTheScreen();
});
