import { screen } from '@testing-library/react-native';
import type { AnnouncementDetail } from '../../../src/api/schema';
import { buildAnnouncement } from '../../builders/announcements';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { server } from '../../support/fakeServer';
import { pressControl } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const LIST_URL = '/communities/elm/announcements';

it.each<[string, Partial<AnnouncementDetail>]>([
  ['Please confirm', {}],
  ['Confirmed', { acknowledgedAt: '2027-01-08T14:00:00Z' }],
  ['For your information', { requiresAck: false }],
  ['Hidden', { status: 'hidden' }],
])('shows the badge "%s" for %j', async (badge, overrides) => {
  server.onGet(LIST_URL).reply(200, buildPage([buildAnnouncement(overrides)]));

  await renderCommunityTab('Announcements');

  expect(screen.getByText(badge)).toBeOnTheScreen();
});

it('offers a member no editor', async () => {
  server.onGet(LIST_URL).reply(200, buildPage([]));

  await renderCommunityTab('Announcements');

  expect(screen.getByText('News from your organizers will show up here.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New announcement' })).not.toBeOnTheScreen();
});

it('opens the editor for an organizer', async () => {
  server.onGet(LIST_URL).reply(200, buildPage([]));
  await renderCommunityTab('Announcements', buildManagedCommunity());

  await pressControl('New announcement');

  expect(screen.getByLabelText('Who is it for?: Elm St Tenants')).toBeOnTheScreen();
});
