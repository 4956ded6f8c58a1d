import { fireEvent, screen } from '@testing-library/react-native';
import type { MeetingDetail, VoteSummary } from '../../../src/api/schema';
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
  servePoll(buildPollOfKind('yes_no'));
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

it('refuses more hands than voters in the room', async () => {
  await renderChair([buildVote()]);
  await pressControl('Count a show of hands');

  await typeText('Yes', '30');
  await typeText('No', '12');

  expect(screen.getByText(/more hands than there are voters/)).toBeOnTheScreen();
});
