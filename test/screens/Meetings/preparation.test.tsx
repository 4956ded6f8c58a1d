import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../../builders/announcements';
import { buildMeeting, buildVote } from '../../builders/meetings';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';
import { serveMeeting } from './serveMeeting';

const PLANNED = { status: 'planned', currentItemId: null } as const;
const CREATION_URL = '/events/meeting/meeting';

const renderCreation = () =>
  renderScreen('MeetingRules', { eventId: 'meeting', communityId: 'elm' });

it('keeps proxies behind More options', async () => {
  await renderCreation();
  expect(screen.queryByText(/Proxies/)).toBeNull();

  await pressControl('More options');

  expect(screen.getByText('Proxies per person (optional)')).toBeOnTheScreen();
});

it('tells an organizer that another has just added the agenda', async () => {
  server.onPut(CREATION_URL).reply(409, { code: 'version_conflict' });
  await renderCreation();

  await pressControl('Continue');

  expect(listRequestBodies('put', CREATION_URL)).toMatchObject([{ expectedVersion: 0 }]);
  expect(screen.getByText(/already has an agenda/)).toBeOnTheScreen();
});

it('locks the rules after the first vote', async () => {
  serveMeeting(buildMeeting({}, [buildVote({ status: 'closed', eligibleCount: 47 })]));

  await renderScreen('MeetingRules', { meetingId: 'annual' });

  expect(screen.getByText("The rules can't change once a vote has been held.")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quorum (optional)')).not.toBeOnTheScreen();
});

it('names the notice that a new one follows', async () => {
  server.onPost('/meetings/annual/notice').reply(200, {});
  serveMeeting(buildMeeting({ ...PLANNED, canManage: true, noticeId: 'first' }));
  await renderScreen('Meeting', { meetingId: 'annual' });

  for (const label of ['Menu', 'Send a new notice', 'Send']) await pressControl(label);

  expect(listRequestBodies('post', '/meetings/annual/notice')).toMatchObject([
    { previousNoticeId: 'first' },
  ]);
});

it('leads from a notice to its agenda', async () => {
  const notice = buildAnnouncement({ meetingId: 'annual' });
  server.onGet(`/announcements/${notice.id}`).reply(200, notice);
  serveMeeting(buildMeeting(PLANNED));
  await renderScreen('Announcement', { announcementId: notice.id });

  await pressControl('Agenda and votes');

  expect(screen.getByText('Other business')).toBeOnTheScreen();
});

it('replaces check-in and proxies with a notice once the event is cancelled', async () => {
  serveMeeting(buildMeeting({ ...PLANNED, isCancelled: true }));

  await renderScreen('Meeting', { meetingId: 'annual' });

  expect(screen.getByText('This event was cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText('Give your proxy')).toBeNull();
});
