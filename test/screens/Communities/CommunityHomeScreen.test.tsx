import { screen } from '@testing-library/react-native';
import type { CommunityResponse, SearchResult } from '../../../src/api/schema';
import { TAB_ROLE } from '../../../src/navigations/TabBar';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildJoinRequest, buildMember, buildSubCommunity } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pullToRefresh } from '../../support/pullToRefresh';
import { pressControl, renderScreen, setOnline, typeText } from '../../support/renderApp';

function renderCommunity(...communities: CommunityResponse[]) {
  server.onGet('/communities').reply(200, buildPage(communities));
  return renderScreen('Community', { communityId: 'elm' });
}

describe('the Communities tab', () => {
  it('lists only joined communities, with their size and the role', async () => {
    const unjoinedCommunity = buildSubCommunity({ id: 'legal', name: 'Legal team', role: null });
    server
      .onGet('/communities')
      .reply(200, buildPage([buildManagedCommunity(), unjoinedCommunity]));

    await renderScreen('Tabs', { screen: 'Communities' });

    expect(screen.getByText('48 members · Organizer')).toBeOnTheScreen();
    expect(screen.queryByText('Legal team')).not.toBeOnTheScreen();
  });

  it('drops a decided join request on refresh', async () => {
    server.onGet('/me/join-requests').reply(200, buildPage([buildJoinRequest()]));
    await renderScreen('Tabs', { screen: 'Communities' });
    await screen.findByText('Waiting for approval');
    server.onGet('/me/join-requests').reply(200, buildPage([]));

    await pullToRefresh();

    expect(screen.queryByText('Waiting for approval')).not.toBeOnTheScreen();
  });
});

it.each([
  ['a member', buildCommunity(), []],
  ['a moderator', buildCommunity({ role: 'moderator', canModerate: true }), ['Moderation']],
  [
    'an organizer',
    buildManagedCommunity(),
    ['Invite members', 'Join requests', 'Moderation', 'Community settings'],
  ],
])('limits the menu to what %s may do', async (_role, community, expectedLabels) => {
  await renderCommunity(community);

  await pressControl('Menu');

  const labels = screen.queryAllByText(
    /^(Invite members|Join requests|Moderation|Community settings)$/,
  );
  expect(labels.map((label) => label.children.join(''))).toEqual(expectedLabels);
});

describe('a sub-community', () => {
  it('is created from the chips by an organizer', async () => {
    const { navigation } = await renderCommunity(buildManagedCommunity());

    await pressControl('New sub-community');

    expect(navigation.getCurrentRoute()?.name).toBe('SubCommunityEditor');
  });

  it('opens on the current tab', async () => {
    server.onGet('/communities/building-a/members').reply(200, buildPage([buildMember()]));
    await renderCommunity(buildCommunity(), buildSubCommunity());
    await pressControl('Members', TAB_ROLE);

    await pressControl('Building A', 'radio');

    expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  });

  it('requests none of its content for a non-member', async () => {
    await renderCommunity(buildCommunity(), buildSubCommunity({ role: null, memberCount: null }));

    await pressControl('Building A', 'radio');

    expect(screen.getByText("You aren't in Building A")).toBeOnTheScreen();
    expect(server.history.get.filter(({ url }) => url?.includes('building-a'))).toEqual([]);
  });

  it('shows its tabs after the user joins', async () => {
    server.onPost('/communities/building-a/join').reply(204, '');
    await renderCommunity(buildCommunity(), buildSubCommunity({ role: null, canJoin: true }));
    await pressControl('Building A', 'radio');
    server.onGet('/communities').reply(200, buildPage([buildCommunity(), buildSubCommunity()]));

    await pressControl('Join Building A');

    expect(screen.getByRole(TAB_ROLE, { name: 'Polls' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const MEMBERSHIP_URL = '/communities/elm/members/maria';

  async function openLeaveConfirmation() {
    await pressControl('Menu');
    await pressControl('Leave community');
  }

  it('returns to a dashboard without the community', async () => {
    server.onDelete(MEMBERSHIP_URL).reply(204, '');
    await renderCommunity(buildCommunity());
    await openLeaveConfirmation();
    server.onGet('/communities').reply(200, buildPage([]));

    await pressControl('Leave community');

    expect(await screen.findByText('No community yet')).toBeOnTheScreen();
  });

  it('returns from a sub-community to its parent', async () => {
    server.onDelete('/communities/building-a/members/maria').reply(204, '');
    await renderCommunity(buildCommunity(), buildSubCommunity());
    await pressControl('Building A', 'radio');
    await openLeaveConfirmation();
    server.onGet('/communities').reply(200, buildPage([buildCommunity()]));

    await pressControl('Leave community');

    expect(await screen.findByRole('heading', { name: 'Elm St Tenants' })).toBeOnTheScreen();
  });

  it('warns the last member before the community is deleted', async () => {
    await renderCommunity(buildManagedCommunity({ memberCount: 1 }));

    await openLeaveConfirmation();

    expect(screen.getByText(/all its files will be deleted for good/)).toBeOnTheScreen();
    expect(listRequestBodies('delete', MEMBERSHIP_URL)).toEqual([]);
  });

  it('warns a member whose only fellow member has left since the community loaded', async () => {
    await renderCommunity(buildManagedCommunity({ memberCount: 2 }));
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity({ memberCount: 1 })]));

    await openLeaveConfirmation();

    expect(screen.getByText(/all its files will be deleted for good/)).toBeOnTheScreen();
  });

  it('takes the last organizer to the members to name a successor', async () => {
    server.onDelete(MEMBERSHIP_URL).reply(409, { code: 'last_organizer' });
    await renderCommunity(buildManagedCommunity());
    await openLeaveConfirmation();

    await pressControl('Leave community');

    expect(screen.getByText('Make someone else an organizer first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search members')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const RESULT: SearchResult = {
    type: 'poll',
    id: 'strike',
    communityId: 'elm',
    title: 'Rent strike',
    createdAt: '2027-01-08T13:00:00Z',
    excerpt: [
      { text: 'Withhold the ', isMatch: false },
      { text: 'rent', isMatch: true },
    ],
    postId: null,
  };

  async function openSearch(result = RESULT) {
    server
      .onGet('/communities/elm/search')
      .reply(({ params }) => [200, buildPage(params.query === 'rent' ? [result] : [])]);
    const app = await renderCommunity(buildCommunity());
    await pressControl('Search');
    return app;
  }

  it('opens a result of the trimmed query', async () => {
    const { navigation } = await openSearch();

    await typeText('Search', ' rent ');
    await pressControl(/Rent strike/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Poll',
      params: { pollId: 'strike' },
    });
  });

  it('quotes the text that matches', async () => {
    await openSearch();

    await typeText('Search', 'rent');

    expect(await screen.findByText('Withhold the rent')).toBeOnTheScreen();
  });

  it.each([
    ['thread', 'reply', { name: 'Thread', params: { threadId: 'strike', postId: 'reply' } }],
    ['directory', null, { name: 'Directory', params: { directoryId: 'strike' } }],
  ] as const)('opens a %s result at its match', async (type, postId, expectedRoute) => {
    const { navigation } = await openSearch({ ...RESULT, type, postId });
    await typeText('Search', 'rent');

    await pressControl(/Rent strike/);

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('says when nothing matches', async () => {
    await openSearch();

    await typeText('Search', 'parking');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('loads the results when the connection returns', async () => {
    await openSearch();
    await setOnline(false);
    await typeText('Search', 'rent');
    await screen.findByText('Not saved on this phone');

    await setOnline(true);

    expect(await screen.findByText('Rent strike')).toBeOnTheScreen();
  });
});
