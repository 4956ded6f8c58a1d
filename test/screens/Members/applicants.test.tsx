import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildInvite, buildJoinRequest } from '../../builders/members';
import { buildNotification } from '../../builders/notifications';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, setSwitch, typeText } from '../../support/renderApp';

describe('a question for applicants', () => {
  const ACCEPT_URL = '/invites/K7MQ4XPD/accept';
  const INVITE = buildInvite({ id: 'oak', requiresApproval: true, joinQuestion: 'Which unit?' });

  beforeEach(async () => {
    server.onGet('/invites/K7MQ4XPD').reply(200, INVITE);
    server.onPost(ACCEPT_URL).reply(200, { ...INVITE, status: 'pending' });
    await renderScreen('JoinOrCreate', { code: 'K7MQ4XPD' });
  });

  it('must be answered', async () => {
    await pressControl('Ask to join');

    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
    expect(listRequestBodies('post', ACCEPT_URL)).toEqual([]);
  });

  it('sends its answer with the request', async () => {
    await typeText('Which unit?', '4B');

    await pressControl('Ask to join');

    expect(listRequestBodies('post', ACCEPT_URL)).toEqual([{ answer: '4B' }]);
  });
});

describe('the queue', () => {
  const APPROVAL_URL = '/communities/elm/join-requests/approve';
  const FIRST_PAGE = [
    buildJoinRequest({ question: 'Which unit?', answer: '4B' }),
    buildJoinRequest({ user: { id: 'tom', displayName: 'Tom Baker' }, wasRemoved: true }),
  ];
  const SECOND_PAGE = [buildJoinRequest({ user: { id: 'ali', displayName: 'Ali Benali' } })];

  beforeEach(async () => {
    server
      .onGet('/communities/elm/join-requests')
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage(SECOND_PAGE) : buildPage(FIRST_PAGE, 'next'),
      ]);
    server.onPost(APPROVAL_URL).reply(200, { approvedCount: 2 });
    await renderScreen('JoinRequests', { communityId: 'elm' });
  });

  it('shows the answer', async () => {
    expect(await screen.findByText('4B')).toBeOnTheScreen();
  });

  it('approves the checked applicants in one request', async () => {
    await pressControl('Lena Petrova', 'checkbox');
    await pressControl('Tom Baker', 'checkbox');

    await pressControl('Approve selected (2)');

    expect(listRequestBodies('post', APPROVAL_URL)).toEqual([{ userIds: ['lena', 'tom'] }]);
  });

  it('selects all pages, but nobody who was removed before', async () => {
    await pressControl('Select all');

    await pressControl('Approve selected (2)');

    expect(listRequestBodies('post', APPROVAL_URL)).toEqual([{ userIds: ['lena', 'ali'] }]);
  });
});

it('says that turning approval off admits those who wait', async () => {
  const community = buildManagedCommunity({ requiresApproval: true });
  server.onGet('/communities').reply(200, buildPage([community]));
  await renderScreen('CommunitySettings', { communityId: 'elm' });

  await setSwitch('Approve new members', false);

  expect(screen.getByText(/everyone who is waiting is let in/)).toBeOnTheScreen();
});

it("opens a declined applicant's alert", async () => {
  const alert = buildNotification({
    kind: 'join_declined',
    category: null,
    refType: 'own_join_request',
    refId: 'oak',
    title: '',
    readAt: '2027-01-08T14:00:00Z',
  });
  server.onGet('/notifications').reply(200, buildPage([alert]));
  server.onGet('/me/join-requests').reply(200, buildPage([]));
  await renderScreen('Tabs', { screen: 'Inbox' });

  await pressControl(/Your request to join wasn't approved/);

  expect(await screen.findByText(/talk to the person who invited you/)).toBeOnTheScreen();
});
