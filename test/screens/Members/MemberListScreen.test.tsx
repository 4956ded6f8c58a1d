import { screen } from '@testing-library/react-native';
import type { CommunityResponse, Member } from '../../../src/api/schema';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildJoinRequest, buildMember, buildSubCommunity } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pullToRefresh } from '../../support/pullToRefresh';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';

const ORGANIZER = buildMember({ userId: 'dana', displayName: 'Dana Reyes', role: 'organizer' });
const VIEWER = buildMember({ userId: 'maria', displayName: 'María Ortiz', role: 'organizer' });
const MODERATED_COMMUNITY = buildCommunity({ role: 'moderator', canModerate: true });

function serveMembers(...members: Member[]) {
  server.onGet('/communities/elm/members').reply(({ params: { staffOnly, query = '' } }) => {
    const matches = members.filter(({ role, displayName }) =>
      staffOnly ? role !== 'member' : displayName.includes(query),
    );
    return [200, buildPage(matches)];
  });
}

function renderMembers(community: CommunityResponse) {
  server.onGet('/communities').reply(200, buildPage([community, buildSubCommunity()]));
  return renderScreen('MemberDirectory', { communityId: 'elm' });
}

beforeEach(() => serveMembers(buildMember({ subCommunityIds: ['building-a'] }), ORGANIZER));

it('tells apart two members with the same name', async () => {
  serveMembers(buildMember({ nameTag: 'BDGH' }), buildMember({ userId: 'other', nameTag: 'XZMN' }));

  await renderMembers(buildCommunity());

  expect(await screen.findByText('Omar Haddad #BDGH')).toBeOnTheScreen();
  expect(screen.getByText('Omar Haddad #XZMN')).toBeOnTheScreen();
});

describe('the directory', () => {
  beforeEach(() => renderMembers(buildCommunity()));

  it('lists each member once, with role and sub-communities', () => {
    expect(screen.getByRole('button', { name: /Dana Reyes/ })).toHaveTextContent(/Organizer/);
    expect(screen.getByRole('button', { name: /Omar Haddad/ })).toHaveTextContent(/Building A/);
  });

  it('shows only the members that match the search', async () => {
    await typeText('Search members', 'Dana');
    await advanceTime(500);

    expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen();
    expect(screen.queryByText('Omar Haddad')).not.toBeOnTheScreen();
  });

  it('says when no member matches', async () => {
    await typeText('Search members', 'Zoe');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('drops a former organizer on refresh', async () => {
    serveMembers(buildMember());

    await pullToRefresh();

    expect(screen.queryByText('Dana Reyes')).not.toBeOnTheScreen();
  });
});

it.each([
  ['a member', /Omar/, buildCommunity(), ['Report']],
  ['a moderator', /Omar/, MODERATED_COMMUNITY, ['Mute…', 'Report']],
  ['a moderator', /Dana/, MODERATED_COMMUNITY, ['Report']],
  [
    'an organizer',
    /Dana/,
    buildManagedCommunity(),
    ['Change role', 'Mute…', 'Report', 'Remove from community'],
  ],
  ['an organizer', /\(you\)/, buildManagedCommunity(), ['Change role']],
])('offers %s only the permitted actions on %s', async (_role, name, community, expectedLabels) => {
  serveMembers(buildMember(), ORGANIZER, VIEWER);
  await renderMembers(community);

  await pressControl(name);

  const labels = screen.getAllByText(/^(Change role|Mute…|Report|Remove from community)$/);
  expect(labels.map((label) => label.children.join(''))).toEqual(expectedLabels);
});

describe('an organizer', () => {
  const MEMBER_URL = '/communities/elm/members/omar';

  beforeEach(async () => {
    serveMembers(buildMember(), VIEWER);
    server.onGet('/communities/elm/join-requests').reply(200, buildPage([buildJoinRequest()]));
    server.onPatch(MEMBER_URL).reply(204, '');
    server.onDelete(MEMBER_URL).reply(204, '');
    await renderMembers(buildManagedCommunity());
  });

  it('opens the QR code from the invite card', async () => {
    await pressControl('QR code');

    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('opens the pending join requests', async () => {
    await pressControl(/Join requests/);

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  });

  it('changes a role', async () => {
    await pressControl(/Omar Haddad/);
    await pressControl('Change role');
    serveMembers(buildMember({ role: 'moderator' }), VIEWER);

    await pressControl(/^Moderator/, 'radio');

    expect(listRequestBodies('patch', MEMBER_URL)).toEqual([{ role: 'moderator' }]);
    expect(screen.getByRole('button', { name: /Omar Haddad/ })).toHaveTextContent(/Moderator/);
  });

  it('cannot step down as the last organizer', async () => {
    server.onPatch('/communities/elm/members/maria').reply(409, { code: 'last_organizer' });
    await pressControl(/\(you\)/);
    await pressControl('Change role');
    await pressControl(/^Member/, 'radio');

    await pressControl('Step down');

    expect(screen.getByText('Make someone else an organizer first.')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Remove'],
    [0, 'Not now'],
  ])('sends %i removal requests by answering "%s"', async (expectedCount, answer) => {
    await pressControl(/Omar Haddad/);
    await pressControl('Remove from community');

    await pressControl(answer);

    expect(listRequestBodies('delete', MEMBER_URL)).toHaveLength(expectedCount);
  });
});
