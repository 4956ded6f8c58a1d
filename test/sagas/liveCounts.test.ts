import { act, screen } from '@testing-library/react-native';
import type { PollCountsEvent, RsvpCountsEvent } from '../../src/api/schema';
import type { SocketMessage } from '../../src/sagas/staleTags';
import { buildAnnouncement } from '../builders/announcements';
import { buildDashboard, buildPage } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildClosedPoll, buildPluralityResults, buildPoll, buildResults } from '../builders/polls';
import { renderPoll } from '../screens/Polls/renderPoll';
import { foregroundApp } from '../support/device';
import type { FakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { advanceTime, renderScreen } from '../support/renderApp';
import { renderCommunityTab } from '../support/renderCommunityTab';

const FULL_EVENT = buildEvent({ capacity: 2, goingCount: 2 });
const SEAT_FREED: RsvpCountsEvent = {
  type: 'rsvp.changed',
  communityId: 'elm',
  refId: 'meeting',
  counts: { goingCount: 1, maybeCount: 0, guestCount: 0, waitlistCount: 0, noCount: 1 },
};
const ELEVENTH_BALLOT: PollCountsEvent = {
  type: 'poll.updated',
  communityId: 'elm',
  refId: 'repairs',
  counts: { ballotCount: 11, eligibleCount: 48, issuedPaperCount: 0, replyCount: 0 },
  results: null,
};
const ELEVEN_BALLOT_RESULTS = buildResults(buildPluralityResults().tally, 11);

async function emitMessage({ socket }: FakeAdapters, message: SocketMessage) {
  server.resetHistory();
  act(() => socket.emitMessage(message));
  await advanceTime(1000);
}

describe('a list', () => {
  it('shows a new turnout without a request', async () => {
    server.onGet('/communities/elm/polls').reply(200, buildPage([buildPoll()]));
    const { adapters } = await renderCommunityTab('Polls');

    await emitMessage(adapters, ELEVENTH_BALLOT);

    expect(screen.getByText(/11 of 48 voted/)).toBeOnTheScreen();
    expect(server.history.get).toEqual([]);
  });

  it('keeps a new turnout when an older response arrives later', async () => {
    server.onGet('/communities/elm/polls').reply(200, buildPage([buildPoll()]));
    const { adapters } = await renderCommunityTab('Polls');
    server.onGet('/communities/elm/polls').reply(replyAfter(500, [200, buildPage([buildPoll()])]));
    await foregroundApp();

    await emitMessage(adapters, ELEVENTH_BALLOT);

    expect(screen.getByText(/11 of 48 voted/)).toBeOnTheScreen();
  });

  it('shows new acknowledgements', async () => {
    const announcement = buildAnnouncement({
      progress: { acknowledgedCount: 0, recipientCount: 6 },
    });
    server.onGet('/communities/elm/announcements').reply(200, buildPage([announcement]));
    const { adapters } = await renderCommunityTab('Announcements');

    await emitMessage(adapters, {
      type: 'acknowledgement.created',
      communityId: 'elm',
      refId: 'water',
      counts: { acknowledgedCount: 2, recipientCount: 6 },
    });

    expect(screen.getByText(/2\/6 acknowledged/)).toBeOnTheScreen();
  });

  it('stops calling an event full', async () => {
    server.onGet('/communities/elm/events').reply(200, buildPage([FULL_EVENT]));
    const { adapters } = await renderCommunityTab('Calendar');
    const badge = screen.getByText('Full');

    await emitMessage(adapters, SEAT_FREED);

    expect(badge).not.toBeOnTheScreen();
  });

  it('refetches only the members when one joins', async () => {
    server.onGet('/communities/elm/members').reply(200, buildPage([]));
    const { adapters } = await renderCommunityTab('Members');

    await emitMessage(adapters, {
      type: 'members.changed',
      communityId: 'elm',
      refId: 'elm',
      counts: { memberCount: 49 },
    });

    expect(screen.getAllByText(/49 members/)).not.toEqual([]);
    expect(new Set(server.history.get.map(({ url }) => url))).toEqual(
      new Set(['/communities/elm/members']),
    );
  });
});

it('stops calling an event full on Home', async () => {
  server.onGet('/dashboard').reply(200, buildDashboard({ events: [FULL_EVENT] }));
  const { adapters } = await renderScreen('Tabs');
  const badge = screen.getByText('Full');

  await emitMessage(adapters, SEAT_FREED);

  expect(badge).not.toBeOnTheScreen();
});

describe('an open poll screen', () => {
  const LIVE_POLL = buildPoll({
    hasVoted: true,
    liveResults: true,
    results: buildPluralityResults(),
  });

  it('shows the live results of a named poll without a request', async () => {
    const { adapters } = await renderPoll(LIVE_POLL);

    await emitMessage(adapters, { ...ELEVENTH_BALLOT, results: ELEVEN_BALLOT_RESULTS });

    expect(screen.getByText('11 of 48 voted')).toBeOnTheScreen();
    expect(server.history.get).toEqual([]);
  });

  it('refetches the live results of an anonymous poll', async () => {
    const { adapters } = await renderPoll({ ...LIVE_POLL, anonymous: true });

    await emitMessage(adapters, ELEVENTH_BALLOT);

    expect(listRequestBodies('get', '/polls/repairs')).toHaveLength(1);
  });

  it('keeps the final results when live ones arrive late', async () => {
    const { adapters } = await renderPoll(
      buildClosedPoll(buildPluralityResults(), { hasVoted: true }),
    );

    await emitMessage(adapters, { ...ELEVENTH_BALLOT, results: ELEVEN_BALLOT_RESULTS });

    expect(screen.getByText('10 of 48 voted')).toBeOnTheScreen();
  });
});
