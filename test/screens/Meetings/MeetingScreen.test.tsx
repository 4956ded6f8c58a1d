import { act, screen } from '@testing-library/react-native';
import type { MeetingDetail, OwnVoter } from '../../../src/api/schema';
import { buildDashboard } from '../../builders/common';
import { buildMeeting, buildMinutes, buildParticipant, buildVote } from '../../builders/meetings';
import { buildPollOfKind } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';
import { servePoll } from '../Polls/renderPoll';
import { emitAgenda, serveMeeting } from './serveMeeting';

const countMeetingRequests = () =>
  server.history.get.filter(({ url }) => url === '/meetings/annual').length;

function renderMeeting(meeting: MeetingDetail) {
  serveMeeting(meeting);
  return renderScreen('Meeting', { meetingId: 'annual' });
}

async function enterCode(code: string) {
  await renderMeeting(buildMeeting({ participation: buildParticipant({ isPresent: false }) }));
  await pressControl('Check in');
  await typeText('Check-in code for the room', code);
}

it('follows the chair without a request', async () => {
  const { adapters } = await renderMeeting(buildMeeting());
  await advanceTime(1000);
  const expectedRequestCount = countMeetingRequests();

  await emitAgenda(adapters, buildMeeting({ currentItemId: 'board' }));

  expect(screen.getByText('Now · Item 2 of 3')).toBeOnTheScreen();
  expect(countMeetingRequests()).toBe(expectedRequestCount);
});

it('takes the quorum meter from the socket', async () => {
  const { adapters } = await renderMeeting(buildMeeting());
  await advanceTime(1000);
  const counts = { ...buildMinutes().attendance, presentCount: 30, quorumReached: false };

  act(() =>
    adapters.socket.emitMessage({
      type: 'attendance.changed',
      communityId: 'elm',
      refId: 'annual',
      counts,
    }),
  );
  await advanceTime(1000);

  expect(screen.getByText('36 of 120 households')).toBeOnTheScreen();
  expect(screen.getByText('No quorum')).toBeOnTheScreen();
});

it('checks in with the last digit of the code', async () => {
  const { participation, heldProxies } = buildMeeting();
  server.onPost('/meetings/annual/check-in').reply(200, { participation, heldProxies });

  await enterCode('4829 1377');

  expect(screen.getByText('You are checked in.')).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  server.onPost('/meetings/annual/check-in').reply(409, { code: 'wrong_check_in_code' });

  await enterCode('11111111');

  expect(screen.getByText(/isn't the code for this meeting/)).toBeOnTheScreen();
});

function serveHolderPoll(giver: Partial<OwnVoter> = {}) {
  const meetingVote = {
    agendaItemId: 'roof',
    motionId: null,
    previousWording: null,
    proxyCount: 1,
    isShowOfHands: false,
  };
  const voters: OwnVoter[] = [
    { id: 'ana', hasProxy: false, displayName: 'Ana', household: '4B', status: 'pending' },
    {
      id: 'ruth',
      hasProxy: true,
      displayName: 'Ruth',
      household: '4C',
      status: 'pending',
      ...giver,
    },
  ];
  const poll = buildPollOfKind('yes_no', {
    question: 'New roof',
    meetingId: 'annual',
    meetingVote,
  });
  servePoll(poll);
  server.onGet('/polls/repairs/own-voters').reply(200, voters);
  server.onGet('/dashboard').reply(200, buildDashboard({ polls: [poll] }));
}

it.each([
  [1, '1 thing needs you'],
  [2, "You're all caught up"],
])('after %d of 2 ballots, tells a holder "%s" on Home', async (ballotCount, expectedText) => {
  serveHolderPoll();
  await renderScreen('Tabs');
  await pressControl(/New roof/);

  for (let index = 0; index < ballotCount; index += 1) {
    await pressControl('Yes', 'radio');
    await pressControl('Submit vote');
  }
  await pressControl('Back');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows the giver's name tag on a proxy ballot", async () => {
  serveHolderPoll({ nameTag: 'BDGH', household: null });
  await renderScreen('Poll', { pollId: 'repairs' });

  await pressControl('Yes', 'radio');
  await pressControl('Submit vote');

  expect(screen.getByText('For Ruth #BDGH, by proxy')).toBeOnTheScreen();
});

it('lets a holder cast each ballot separately', async () => {
  serveHolderPoll();
  await renderMeeting(
    buildMeeting({}, [buildVote({ status: 'open', pendingVoterIds: [null, 'ruth'] })]),
  );
  await pressControl('Vote now · 2 ballots');

  for (const [label, choice] of [
    ['Your own vote', 'Yes'],
    ['For Ruth (4C), by proxy', 'No'],
  ] as const) {
    expect(screen.getByText(label)).toBeOnTheScreen();
    await pressControl(choice, 'radio');
    await pressControl('Submit vote');
  }
  await pressControl('Go to the meeting');

  const ballots = listRequestBodies('put', '/polls/repairs/ballot');
  expect(ballots.map(({ voterId, answer }) => [voterId, answer.choice])).toEqual([
    [undefined, 'yes'],
    ['ruth', 'no'],
  ]);
  expect(screen.getByRole('button', { name: 'View the vote' })).toBeOnTheScreen();
});

it('offers the next vote to a member who still looks at the previous one', async () => {
  servePoll(buildPollOfKind('yes_no', { meetingId: 'annual', hasVoted: true }));
  const { adapters } = await renderMeeting(buildMeeting({}, [buildVote({ status: 'open' })]));
  await pressControl('View the vote');
  const nextVote = buildVote({ id: 'budget', status: 'open', pendingVoterIds: [null] });

  await emitAgenda(adapters, buildMeeting({}, [nextVote]));

  expect(screen.getByRole('button', { name: 'Vote now' })).toBeOnTheScreen();
});

it('sends the code again when a member repeats a failed scan', async () => {
  server.onPost('/meetings/annual/check-in').reply(500, { code: 'internal_error' });
  const { adapters } = await renderMeeting(buildMeeting());

  for (let scanIndex = 0; scanIndex < 2; scanIndex += 1) {
    act(() => adapters.openLink('convoca://open?type=meeting&id=annual&code=48291377'));
    await advanceTime();
    await advanceTime();
  }

  expect(listRequestBodies('post', '/meetings/annual/check-in')).toHaveLength(2);
});
