import { screen } from '@testing-library/react-native';
import type { CommunityResponse } from '../../../src/api/schema';
import { TAB_ROLE } from '../../../src/navigations/TabBar';
import { buildAnnouncement } from '../../builders/announcements';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildPost } from '../../builders/discussions';
import { buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, renderScreen, typeText } from '../../support/renderApp';
import { renderThread, serveThread } from '../Discussions/renderThread';

const ARCHIVE_URL = '/communities/a/archive';
const ARCHIVE_NOTICE = 'This sub-community is archived, so it is read-only.';
const ROOT = buildManagedCommunity();
const BUILDING_A = buildManagedCommunity({ id: 'a', parentId: 'elm', name: 'Building A' });
const BUILDING_B = { ...BUILDING_A, id: 'b', name: 'Building B' };
const ARCHIVED_BUILDING = { ...BUILDING_A, isArchived: true };
const FLOOR_A1 = {
  ...BUILDING_A,
  id: 'a1',
  parentId: 'a',
  name: 'Floor 1',
  canAddSubCommunity: false,
};
const FLOOR_B1 = { ...FLOOR_A1, id: 'b1', parentId: 'b' };

function serveCommunities(...communities: CommunityResponse[]) {
  server.onGet('/communities').reply(200, buildPage(communities));
}

async function selectMenuAction(community: CommunityResponse, label: string) {
  serveCommunities(ROOT, community);
  await renderScreen('Community', { communityId: community.id });
  await pressControl('Menu');
  await pressControl(label);
}

describe('two floors with the same name', () => {
  beforeEach(() => serveCommunities(ROOT, BUILDING_A, BUILDING_B, FLOOR_A1, FLOOR_B1));

  it.each(['Community', 'SubCommunities'] as const)('show their building on %s', async (name) => {
    await renderScreen(name, { communityId: 'elm' });

    expect(screen.getByText('Building A › Floor 1')).toBeOnTheScreen();
    expect(screen.getByText('Building B › Floor 1')).toBeOnTheScreen();
  });

  it('show their building under "Who is it for?"', async () => {
    await renderScreen('ThreadEditor', { communityId: 'a1' });

    await pressControl('Who is it for?: Building A › Floor 1');

    expect(screen.getByRole('radio', { name: /Building B › Floor 1/ })).toBeOnTheScreen();
  });
});

it.each([
  ['b', 'Building B'],
  ['a1', 'Building A'],
])('starts a sub-community from the chip %s below %s', async (communityId, expectedParent) => {
  serveCommunities(ROOT, BUILDING_A, BUILDING_B, FLOOR_A1);
  await renderScreen('Community', { communityId });

  await pressControl('New sub-community');

  expect(screen.getByRole('button', { name: `Part of: ${expectedParent}` })).toBeOnTheScreen();
});

it('highlights the name field when a sibling has that name', async () => {
  serveCommunities(ROOT, BUILDING_A);
  server.onPost('/communities/elm/sub-communities').reply(409, { code: 'community_name_taken' });
  await renderScreen('SubCommunityEditor', { communityId: 'elm' });
  await typeText('Name', 'Building A');

  await pressControl('Create');

  expect(screen.getByText(/already has this name/)).toBeOnTheScreen();
  expect(screen.getByText('Check the highlighted fields')).toBeOnTheScreen();
});

describe('the menu', () => {
  beforeEach(() => {
    server.onAny(ARCHIVE_URL).reply(204, '');
  });

  it('archives after a confirmation', async () => {
    await selectMenuAction(BUILDING_A, 'Archive sub-community');

    await pressSheetButton('Archive');

    expect(listRequestBodies('put', ARCHIVE_URL)).toHaveLength(1);
  });

  it('restores an archive', async () => {
    await selectMenuAction(ARCHIVED_BUILDING, 'Restore from the archive');

    expect(listRequestBodies('delete', ARCHIVE_URL)).toHaveLength(1);
  });

  it('opens the parent after a deletion', async () => {
    server.onDelete('/communities/a').reply(204, '');
    await selectMenuAction(BUILDING_A, 'Delete sub-community');

    await pressSheetButton('Delete');

    expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
  });

  it('offers to archive what cannot be deleted', async () => {
    server.onDelete('/communities/a').reply(409, { code: 'community_not_empty' });
    await selectMenuAction(BUILDING_A, 'Delete sub-community');
    await pressSheetButton('Delete');

    await pressSheetButton('Archive');

    expect(listRequestBodies('put', ARCHIVE_URL)).toHaveLength(1);
  });
});

describe('an archive', () => {
  beforeEach(() => serveCommunities(ROOT, ARCHIVED_BUILDING));

  it('has no chip', async () => {
    await renderScreen('Community', { communityId: 'elm' });

    expect(screen.queryByRole('radio', { name: 'Building A' })).not.toBeOnTheScreen();
  });

  it('opens from the list of sub-communities', async () => {
    await renderScreen('SubCommunities', { communityId: 'elm' });

    await pressControl(/Building A/);

    expect(screen.getByText(ARCHIVE_NOTICE)).toBeOnTheScreen();
  });

  it('offers no new discussion', async () => {
    await renderScreen('Community', { communityId: 'a' });

    await pressControl('Discussions', TAB_ROLE);

    expect(screen.queryByRole('button', { name: 'New discussion' })).not.toBeOnTheScreen();
  });
});

describe('archived content', () => {
  beforeEach(() => serveCommunities({ ...ROOT, isArchived: true }));

  it('takes no reply', async () => {
    serveThread([buildPost()]);

    await renderThread();

    expect(screen.queryByLabelText('Write a reply')).not.toBeOnTheScreen();
    expect(screen.queryByText('Reply')).not.toBeOnTheScreen();
    expect(screen.getByText(ARCHIVE_NOTICE)).toBeOnTheScreen();
  });

  it('takes no confirmation', async () => {
    server.onGet('/announcements/water').reply(200, buildAnnouncement());

    await renderScreen('Announcement', { announcementId: 'water' });

    expect(screen.queryByText('I have read this')).not.toBeOnTheScreen();
    expect(screen.getByText(ARCHIVE_NOTICE)).toBeOnTheScreen();
  });

  it('takes no RSVP', async () => {
    server.onGet('/events/meeting').reply(200, buildEvent({ id: 'meeting' }));
    await renderScreen('Event', { eventId: 'meeting' });

    await pressControl(/Maybe/, 'radio');

    expect(listRequestBodies('put', '/events/meeting/rsvp')).toEqual([]);
  });
});

it('names the sub-communities that a calendar link omits', async () => {
  const feedSetting = { calendarFeedEnabled: true };
  serveCommunities({ ...ROOT, ...feedSetting }, { ...BUILDING_A, ...feedSetting }, BUILDING_B);
  server
    .onGet('/communities/elm/calendar-feed')
    .reply(200, { url: 'https://convoca.example/a.ics' });

  await renderScreen('CalendarFeed', { communityId: 'elm' });

  expect(screen.getByText(/subscriptions are off: Building B$/)).toBeOnTheScreen();
});
