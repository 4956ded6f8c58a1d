import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationsApi } from '../../src/api/notifications';
import type { AgendaEvent, MeetingStatus, PollChangeEvent, PollDetail } from '../../src/api/schema';
import type { SocketMessage } from '../../src/sagas/staleTags';
import { buildAnnouncement } from '../builders/announcements';
import { buildEvent } from '../builders/events';
import { buildClosedPoll, buildPluralityResults, buildPoll } from '../builders/polls';
import { servePoll, submitBallot } from '../screens/Polls/renderPoll';
import { replyAfter, server } from '../support/fakeServer';
import { advanceTime, renderScreen } from '../support/renderApp';

const SECRET_POLL = buildPoll({ anonymous: true, liveResults: false });
const CLOSED_POLL = {
  ...buildClosedPoll(buildPluralityResults()),
  anonymous: true,
  hasVoted: true,
};

let app: Awaited<ReturnType<typeof renderScreen>>;

const listRequests = () => server.history.map(({ method, url }) => `${method} ${url}`);
const getUnreadCount = () =>
  notificationsApi.endpoints.getUnreadCount.select()(app.store.getState()).data?.count;

function buildPollChange(poll: PollDetail | null, isAwaitingVote = false): PollChangeEvent {
  return {
    type: 'poll.status_changed',
    communityId: 'elm',
    refId: 'repairs',
    poll,
    isAwaitingVote,
  };
}

async function emitMessage(message: SocketMessage) {
  act(() => app.adapters.socket.emitMessage(message));
  await advanceTime(1000);
}

async function pressText(text: string) {
  await advanceTime(1000);
  fireEvent.press(screen.getByText(text));
  await advanceTime(1000);
}

async function voteInOpenedPoll(poll: PollDetail) {
  await emitMessage(buildPollChange(poll, true));
  await pressText(poll.question);
  await pressText(poll.options[0]?.label ?? '');
  await submitBallot();
}

beforeEach(async () => {
  servePoll(SECRET_POLL);
  app = await renderScreen('Tabs');
  await emitMessage({ type: 'ready', isCurrent: true, refetchDelayMs: 0 });
  server.resetHistory();
});

it('sends only the ballot from the opening of a poll to its result', async () => {
  await voteInOpenedPoll(SECRET_POLL);

  await emitMessage(buildPollChange(CLOSED_POLL));

  expect(screen.getByText('Results')).toBeOnTheScreen();
  expect(listRequests()).toEqual(['put /polls/repairs/ballot']);
});

it.each([
  { eligibleCount: 48, expectedRequestCount: 2 },
  { eligibleCount: 5000, expectedRequestCount: 1 },
])(
  'sends $expectedRequestCount requests for live results among $eligibleCount voters',
  async ({ eligibleCount, expectedRequestCount }) => {
    await voteInOpenedPoll(buildPoll({ anonymous: false, liveResults: true, eligibleCount }));

    expect(listRequests()).toHaveLength(expectedRequestCount);
  },
);

it('watches the turnout of the poll on the screen', async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));

  await pressText(SECRET_POLL.question);

  expect(app.adapters.socket.connections[0]?.sentMessages.at(-1)).toEqual({
    language: 'en',
    watches: [{ type: 'poll.updated', communityId: 'elm', refId: 'repairs' }],
  });
});

it('fetches a received poll after a gap in the connection', async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));
  act(() => app.adapters.socket.dropConnection());

  await pressText(SECRET_POLL.question);

  expect(listRequests()).toEqual(['get /polls/repairs']);
});

it('does not fetch a poll that was replayed before ready', async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));
  await emitMessage({ type: 'ready', isCurrent: true, refetchDelayMs: 0 });

  await pressText(SECRET_POLL.question);

  expect(listRequests()).toEqual([]);
});

it('fetches a received poll while a full refetch is delayed', async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));
  await emitMessage({ type: 'ready', isCurrent: false, refetchDelayMs: 60_000 });

  await pressText(SECRET_POLL.question);

  expect(listRequests()).toEqual(['get /polls/repairs']);
});

it("shows a vote from the member's other phone", async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));
  await pressText(SECRET_POLL.question);
  servePoll({ ...SECRET_POLL, hasVoted: true });

  await emitMessage({ type: 'ballot.changed', communityId: 'elm', refId: 'repairs' });

  expect(screen.getByText('Change my vote')).toBeOnTheScreen();
});

it('does not fetch a large poll after a ballot while the socket is down', async () => {
  const poll = { ...SECRET_POLL, eligibleCount: 5000 };
  await emitMessage(buildPollChange(poll, true));
  await pressText(poll.question);
  await pressText(poll.options[0]?.label ?? '');
  act(() => app.adapters.socket.dropConnection());

  await submitBallot();

  expect(listRequests()).toEqual(['put /polls/repairs/ballot']);
});

it.each([true, false])(
  'refetches Home after a ballot without a response only if the server has it: %s',
  async (hasVoted) => {
    servePoll({ ...SECRET_POLL, hasVoted });
    server.onPut('/polls/repairs/ballot').networkError();

    await voteInOpenedPoll(SECRET_POLL);
    await advanceTime(1000);

    expect(listRequests().includes('get /dashboard')).toBe(hasVoted);
  },
);

it('keeps a vote when an earlier change arrives after it', async () => {
  await voteInOpenedPoll(SECRET_POLL);

  await emitMessage(buildPollChange(SECRET_POLL, true));

  expect(screen.getByText('Change my vote')).toBeOnTheScreen();
});

it('removes a closed poll from Home', async () => {
  await emitMessage(buildPollChange(SECRET_POLL, true));

  await emitMessage(buildPollChange(CLOSED_POLL));

  expect(screen.queryByText(SECRET_POLL.question)).toBeNull();
});

it('sends no request for a poll in which the member cannot vote', async () => {
  await emitMessage(buildPollChange(null));

  expect(listRequests()).toEqual([]);
});

it('shows a new announcement on Home without a request', async () => {
  const announcement = buildAnnouncement({ requiresAck: true, isSeen: false });

  await emitMessage({
    type: 'announcement.updated',
    communityId: 'elm',
    refId: 'water',
    announcement,
  });

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

it('removes an announcement that was published and deleted during a slow request', async () => {
  const event = { type: 'announcement.updated', communityId: 'elm', refId: 'water' } as const;
  server.onGet('/me/quiet-hours').reply(replyAfter(5000, [200, {}]));
  act(() => void app.store.dispatch(notificationsApi.endpoints.getQuietHours.initiate()));

  await emitMessage({ ...event, announcement: buildAnnouncement({ requiresAck: true }) });
  await emitMessage(event);
  await advanceTime(5000);

  expect(screen.queryByText('Water off Tuesday')).toBeNull();
});

it('takes the unread count from an alert', async () => {
  await emitMessage({ type: 'notification.created', refId: 'repairs', unreadCount: 3 });

  expect([getUnreadCount(), listRequests()]).toEqual([3, []]);
});

it('subtracts the alerts that a ballot marks as read', async () => {
  await emitMessage({ type: 'notification.created', refId: 'repairs', unreadCount: 3 });
  server.onPut('/polls/repairs/ballot').reply(200, { answer: null, readAlertCount: 1 });

  await voteInOpenedPoll(SECRET_POLL);

  expect(getUnreadCount()).toBe(2);
});

describe('a meeting', () => {
  function buildAgendaChange(status: MeetingStatus): AgendaEvent {
    const ids = { id: 'annual', communityId: 'elm' };
    const summary = { ...ids, title: 'Annual meeting', startedAt: '2026-03-10T18:00:00Z' };
    return {
      type: 'agenda.changed',
      communityId: 'elm',
      refId: 'annual',
      agenda: { status, currentItemId: null, items: [] },
      summary: status === 'in_progress' ? summary : null,
    };
  }

  it('appears on Home at its start without a request', async () => {
    await emitMessage(buildAgendaChange('in_progress'));

    expect(screen.getByText('Annual meeting')).toBeOnTheScreen();
    expect(listRequests()).toEqual([]);
  });

  it('leaves Home at its end', async () => {
    await emitMessage(buildAgendaChange('in_progress'));

    await emitMessage(buildAgendaChange('ended'));

    expect(screen.queryByText('Annual meeting')).toBeNull();
  });

  it('is marked as live on its open event', async () => {
    const event = buildEvent({ meeting: { id: 'annual', status: 'planned' } });
    server.onGet(`/events/${event.id}`).reply(200, event);
    screen.unmount();
    app = await renderScreen('Event', { eventId: event.id });

    await emitMessage(buildAgendaChange('in_progress'));

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});
