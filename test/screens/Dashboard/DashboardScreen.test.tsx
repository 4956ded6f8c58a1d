import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../../builders/announcements';
import {
  buildCommunity,
  buildDashboard,
  buildManagedCommunity,
  buildPage,
} from '../../builders/common';
import { buildThreadSummary } from '../../builders/discussions';
import { buildEvent } from '../../builders/events';
import { buildFile } from '../../builders/files';
import { buildPoll } from '../../builders/polls';
import { server } from '../../support/fakeServer';
import { pullToRefresh } from '../../support/pullToRefresh';
import { pressControl, renderScreen, setOnline } from '../../support/renderApp';

const FULL_DASHBOARD = buildDashboard({
  announcements: [
    buildAnnouncement({ id: 'bins', title: 'New bins', requiresAck: false }),
    buildAnnouncement(),
  ],
  polls: [buildPoll({ closesAt: '2027-01-08T20:30:00Z' })],
  events: [buildEvent()],
  files: [buildFile({ createdAt: '2027-01-08T10:00:00Z' })],
  threads: [
    buildThreadSummary({
      title: 'No heat',
      unreadCount: 3,
      lastActivityAt: '2027-01-08T12:00:00Z',
    }),
  ],
});

describe('with new items', () => {
  beforeEach(() => {
    server.onGet('/dashboard').reply(200, FULL_DASHBOARD);
  });

  it('counts unacknowledged announcements and polls as tasks', async () => {
    await renderScreen('Tabs');

    expect(screen.getByRole('heading', { name: '2 things need you' })).toBeOnTheScreen();
  });

  it('pins unacknowledged announcements first, and sorts activity by newest', async () => {
    await renderScreen('Tabs');

    const titles = screen.getAllByText(/Water off|repair first|New bins|meeting|No heat|Bylaws/);
    expect(titles.map((title) => title.children.join(''))).toEqual([
      'Water off Tuesday',
      'What should we repair first?',
      'New bins',
      'General meeting',
      'No heat',
      'Bylaws.pdf',
    ]);
  });

  it("names an event's community", async () => {
    await renderScreen('Tabs');

    expect(screen.getByRole('button', { name: /General meeting/ })).toHaveTextContent(
      /Elm St Tenants/,
    );
  });

  it('shows the time left in a poll that closes within a day', async () => {
    await renderScreen('Tabs');

    expect(screen.getByText('5 h left')).toBeOnTheScreen();
  });

  it.each([
    [/Water off/, 'Announcement', { announcementId: 'water' }],
    [/New bins/, 'Announcement', { announcementId: 'bins' }],
    [/repair first/, 'Poll', { pollId: 'repairs' }],
    [/General meeting/, 'Event', { eventId: 'meeting' }],
    [/Bylaws/, 'File', { fileId: 'bylaws' }],
    [/No heat/, 'Thread', { threadId: 'boiler' }],
  ])('opens %s in the %s screen', async (title, name, params) => {
    const { navigation } = await renderScreen('Tabs');

    await pressControl(title);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
  });

  it('keeps its items after a refresh while offline', async () => {
    await renderScreen('Tabs');
    await setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  });
});

describe('with announcements from before joining', () => {
  beforeEach(() => {
    const dashboard = buildDashboard({
      announcements: [
        buildAnnouncement(),
        buildAnnouncement({ id: 'rules', title: 'House rules' }),
      ],
      earlierAnnouncementIds: ['rules'],
      earlierAnnouncementCount: 25,
      unlistedTaskCount: 4,
    });
    server.onGet('/dashboard').reply(200, dashboard);
    return renderScreen('Tabs');
  });

  it('counts the tasks that are not listed', () => {
    expect(screen.getByRole('heading', { name: '30 things need you' })).toBeOnTheScreen();
  });

  it('folds them into one row', () => {
    expect(screen.getByText('25 announcements to confirm')).toBeOnTheScreen();
    expect(screen.queryByText('House rules')).not.toBeOnTheScreen();
  });

  it('lists them after a press', async () => {
    await pressControl(/From before you joined/);

    expect(screen.getByText('House rules')).toBeOnTheScreen();
  });
});

it.each([
  ['join_requests', /12 people asked to join/, 'JoinRequests', {}],
  ['reports', /12 reports are waiting/, 'Moderation', { initialSection: 'reports' }],
  ['appeals', /12 appeals are waiting/, 'Moderation', { initialSection: 'appeals' }],
] as const)('opens the waiting %s', async (kind, title, name, params) => {
  const reviews = [{ kind, communityId: 'elm', itemCount: 12 }];
  server.onGet('/dashboard').reply(200, buildDashboard({ reviews }));
  const { navigation } = await renderScreen('Tabs');

  await pressControl(title);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name,
    params: { communityId: 'elm', ...params },
  });
});

it('shows only the community chosen in the switcher', async () => {
  const otherCommunity = buildCommunity({ id: 'oak', rootId: 'oak', name: 'Oak Co-op' });
  server.onGet('/communities').reply(200, buildPage([buildCommunity(), otherCommunity]));
  server
    .onGet('/dashboard')
    .reply(({ params }) => [200, params.communityId === 'oak' ? buildDashboard() : FULL_DASHBOARD]);
  await renderScreen('Tabs');

  await pressControl('All communities');
  await pressControl('Oak Co-op', 'radio');

  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

it('offers an organizer the invitation when nothing is new', async () => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  await renderScreen('Tabs');

  await pressControl('Invite members');

  expect(screen.getByText('K7MQ 4XPD')).toBeOnTheScreen();
});

it('does not claim to be caught up after a failed refresh', async () => {
  await renderScreen('Tabs');
  server.onGet('/dashboard').reply(500);

  await pullToRefresh();

  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  expect(screen.queryByText("You're all caught up")).not.toBeOnTheScreen();
});

it('offers Join again to a user without a community who left it', async () => {
  server.onGet('/communities').reply(200, buildPage([]));
  await renderScreen('Tabs');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Join or create' })).toBeOnTheScreen();
});
