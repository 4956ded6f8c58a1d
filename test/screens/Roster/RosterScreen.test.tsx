import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildRosterEntry, buildRosterSummary } from '../../builders/roster';
import { dumpStorage } from '../../support/device';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

const ROSTER_URL = '/communities/elm/roster';
const ENTRIES = [
  buildRosterEntry({ isDesignatedVoter: true, email: 'ana@example.org' }),
  buildRosterEntry({ id: 'erased', displayName: null }),
];

const renderRoster = () => renderScreen('Roster', { communityId: 'elm' });

beforeEach(() => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onGet(`${ROSTER_URL}/summary`).reply(200, buildRosterSummary());
  server
    .onGet(ROSTER_URL)
    .reply(({ params }) => [200, buildPage(params.filter === 'all' ? ENTRIES : [])]);
});

it('groups a household under one heading and marks its voter', async () => {
  await renderRoster();

  expect(await screen.findAllByRole('heading', { name: '4B' })).toHaveLength(1);
  expect(screen.getByText('Votes for 4B')).toBeOnTheScreen();
  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});

it('applies a filter', async () => {
  await renderRoster();

  await pressControl('No household', 'radio');

  expect(screen.queryByText('Ana García')).toBeNull();
});

it('stores the list on the phone without addresses', async () => {
  await renderRoster();

  await advanceTime(10_000);

  expect(await dumpStorage()).toContain('Ana García');
  expect(await dumpStorage()).not.toContain('ana@example.org');
});

it('explains an empty list', async () => {
  server.onGet(`${ROSTER_URL}/summary`).reply(200, buildRosterSummary({ entryCount: 0 }));

  await renderRoster();

  expect(screen.getByText('Count everyone, with or without the app')).toBeOnTheScreen();
});

it('sends invitations after showing their number', async () => {
  server.onPost(`${ROSTER_URL}/invitations`).reply(200, { invitedCount: 15 });
  await renderRoster();
  await pressControl('Invite by e-mail');

  await pressControl('Send 15 invitations');

  expect(listRequestBodies('post', `${ROSTER_URL}/invitations`)).toEqual([{}]);
});

it('offers no invitation while nobody can be invited', async () => {
  server.onGet(`${ROSTER_URL}/summary`).reply(200, buildRosterSummary({ invitableCount: 0 }));

  await renderRoster();

  expect(screen.queryByText('Invite by e-mail')).toBeNull();
});

it('is absent from the Members tab of a community without one', async () => {
  server.onGet(`${ROSTER_URL}/summary`).reply(200, buildRosterSummary({ entryCount: 0 }));

  await renderScreen('Community', { communityId: 'elm', initialTab: 'Members' });

  expect(screen.queryByText(/member list/i)).toBeNull();
});
