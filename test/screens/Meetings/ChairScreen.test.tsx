import { fireEvent, screen } from '@testing-library/react-native';
import type { MeetingDetail, VoteSummary } from '../../../src/api/schema';
import { buildCommunity, buildPage } from '../../builders/common';
import { buildMeeting, buildMinutes, buildParticipant, buildVote } from '../../builders/meetings';
import { buildPollOfKind } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';
import { servePoll } from '../Polls/renderPoll';
import { emitAgenda, serveMeeting } from './serveMeeting';

const AMENDMENT = { id: 'amendment', motionId: 'repairs', isAmendable: false };
const MOVE_URL = '/meetings/annual/current-item';

function renderChair(votes: VoteSummary[] = [], overrides: Partial<MeetingDetail> = {}) {
  serveMeeting(buildMeeting({ canManage: true, ...overrides }, votes));
  servePoll(buildPollOfKind('yes_no', { ballotCount: 0 }));
  server.onPut(MOVE_URL).reply(({ data }) => {
    serveMeeting(buildMeeting({ canManage: true, currentItemId: JSON.parse(data).itemId }));
    return [200, {}];
  });
  return renderScreen('Chair', { meetingId: 'annual' });
}

it.each<[string, VoteSummary[]]>([
  ['Open the vote', [buildVote()]],
  ['Open the vote on the amendment', [buildVote(AMENDMENT), buildVote()]],
  ['Close the vote', [buildVote({ status: 'open' })]],
  ['Next item', [buildVote(AMENDMENT), buildVote({ status: 'cancelled', isAmendable: false })]],
])('offers "%s" as the next step', async (expectedLabel, votes) => {
  await renderChair(votes);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('does not lead past a motion whose amendment is being counted', async () => {
  await renderChair([buildVote({ ...AMENDMENT, status: 'counting' }), buildVote()]);

  expect(screen.queryByRole('button', { name: 'Next item' })).toBeNull();
});

it('moves one item on a double tap', async () => {
  await renderChair();

  await pressControl('Next item');
  fireEvent.press(screen.getByRole('button', { name: 'Next item' }));
  await advanceTime();

  expect(listRequestBodies('put', MOVE_URL)).toEqual([{ itemId: 'board' }]);
});

it('asks before opening a vote without a quorum', async () => {
  server.onPost('/polls/repairs/open').replyOnce(409, { code: 'no_quorum' });
  server.onPost('/polls/repairs/open').reply(204, '');
  await renderChair([buildVote()]);

  await pressControl('Open the vote');
  await pressControl('Hold the vote anyway');

  expect(listRequestBodies('post', '/polls/repairs/open')).toEqual([
    { allowsNoQuorum: false },
    { allowsNoQuorum: true },
  ]);
});

it('reminds the chair to check in', async () => {
  await renderChair([], { participation: buildParticipant({ isPresent: false }) });

  expect(screen.getByText("You aren't checked in yourself yet.")).toBeOnTheScreen();
});

it('keeps a typed note with its item when another organizer moves on', async () => {
  server.onPost('/agenda-items/roof/notes').reply(204, '');
  const { adapters } = await renderChair();
  await typeText('Notes for the minutes', 'Two quotes');

  await emitAgenda(adapters, buildMeeting({ currentItemId: 'board' }));
  await pressControl('Next item');

  expect(listRequestBodies('post', '/agenda-items/roof/notes')).toMatchObject([
    { text: 'Two quotes' },
  ]);
});

it('keeps a typed note when another organizer ends the meeting', async () => {
  server.onGet('/meetings/annual/minutes').reply(200, buildMinutes());
  const { adapters } = await renderChair();
  await typeText('Notes for the minutes', 'Two quotes');

  await emitAgenda(adapters, buildMeeting({ status: 'ended', currentItemId: null }));

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Two quotes')).toBeOnTheScreen();
});

it('offers a typed note as a correction when the minutes have become final', async () => {
  const url = '/meetings/annual/minutes';
  server.onGet(url).reply(200, buildMinutes({ finalizedAt: '2027-03-18T21:00:00Z' }));
  server.onPost(`${url}/corrections`).reply(204, '');
  const { adapters } = await renderChair();
  await typeText('Notes for the minutes', 'Two quotes');
  await emitAgenda(adapters, buildMeeting({ status: 'final', currentItemId: null }));

  await pressControl('Add it as a correction');
  await pressControl('Publish');

  expect(listRequestBodies('post', `${url}/corrections`)).toMatchObject([
    { text: 'Roof\nTwo quotes' },
  ]);
});

it('refuses more hands than voters in the room', async () => {
  await renderChair([buildVote()]);
  await pressControl('Count a show of hands');

  await typeText('Yes', '30');
  await typeText('No', '12');

  expect(screen.getByText(/more hands than there are voters/)).toBeOnTheScreen();
});

it('offers a show of hands in an open vote without ballots', async () => {
  await renderChair([buildVote({ status: 'open' })]);

  expect(await screen.findByRole('button', { name: 'Count a show of hands' })).toBeOnTheScreen();
});

it('refuses hands for a vote that another organizer has closed', async () => {
  await renderChair([buildVote()]);
  servePoll(buildPollOfKind('yes_no', { status: 'closed' }));

  await pressControl('Count a show of hands');

  expect(screen.getByText('A result is already recorded for this vote.')).toBeOnTheScreen();
});

it('keeps an editor open when another organizer ends the meeting', async () => {
  const { adapters } = await renderChair();
  await pressControl('Menu');
  await pressControl('Add an item');
  await typeText('Title', 'Bicycles');

  await emitAgenda(adapters, buildMeeting({ status: 'ended', currentItemId: null }));

  expect(screen.getByDisplayValue('Bicycles')).toBeOnTheScreen();
});

it('stays on the attendance when another organizer starts the meeting', async () => {
  const { adapters } = await renderChair([], { status: 'planned', currentItemId: null });

  await emitAgenda(adapters, buildMeeting());

  expect(screen.getByLabelText('Search names or units')).toBeOnTheScreen();
});

it('warns before starting a meeting that is planned for later', async () => {
  await renderChair([], {
    status: 'planned',
    currentItemId: null,
    startsAt: '2099-03-18T19:00:00Z',
  });

  await pressControl('Start the meeting');

  expect(screen.getByText(/planned for later/)).toBeOnTheScreen();
});

it('shows no controls to a former organizer', async () => {
  await renderChair([], { canManage: false });

  expect(screen.queryByRole('button', { name: 'Next item' })).toBeNull();
});

it('leads an unlinked chair to the member list', async () => {
  const community = buildCommunity({ role: 'organizer', canPublish: true });
  server.onGet('/communities').reply(200, buildPage([community]));

  await renderChair([], { participation: null });

  expect(screen.getByText('Member list')).toBeOnTheScreen();
});
