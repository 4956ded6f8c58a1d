import { communitiesApi } from '../../src/api/communities';
import { moderationApi } from '../../src/api/moderation';
import { notificationsApi } from '../../src/api/notifications';
import { listStorableResponses } from '../../src/api/offlineCache';
import { pollsApi } from '../../src/api/polls';
import { type AppStore, createStore } from '../../src/store';
import { buildCommunity, buildPage } from '../builders/common';
import { buildNotification } from '../builders/notifications';
import { buildPoll } from '../builders/polls';
import { createFakeAdapters } from '../support/fakeAdapters';
import { server } from '../support/fakeServer';

let store: AppStore;

const listStoredQueries = () =>
  listStorableResponses(store.getState().offlineCache).map(({ endpointName, arg }) => [
    endpointName,
    arg,
  ]);

async function fetchLargePolls(...ids: string[]) {
  server.onGet(/\/polls\//).reply(200, buildPoll({ description: 'x'.repeat(290_000) }));
  for (const id of ids) {
    jest.advanceTimersByTime(1);
    await store.dispatch(pollsApi.endpoints.getPoll.initiate(id));
  }
}

beforeEach(() => {
  store = createStore(createFakeAdapters());
});

it('excludes the oldest entries above the size limit', async () => {
  await fetchLargePolls('first', 'second', 'third');

  expect(listStoredQueries()).toEqual([
    ['getPoll', 'third'],
    ['getPoll', 'second'],
  ]);
});

it('keeps the community list in preference to newer entries', async () => {
  const community = buildCommunity({ description: 'x'.repeat(30_000) });
  server.onGet('/communities').reply(200, buildPage([community]));
  await store.dispatch(communitiesApi.endpoints.listCommunities.initiate());

  await fetchLargePolls('first', 'second');

  expect(listStoredQueries()).toEqual([
    ['listCommunities', undefined],
    ['getPoll', 'second'],
  ]);
});

it("never stores the user's ballot", async () => {
  server.onGet('/polls/repairs/ballot').reply(200, { answer: { kind: 'open_text', text: 'Yes' } });

  await store.dispatch(pollsApi.endpoints.getOwnBallot.initiate('repairs')).unwrap();

  expect(listStoredQueries()).toEqual([]);
});

it('never stores reported items, which can quote an anonymous answer', async () => {
  server.onGet('/communities/elm/reports').reply(200, buildPage([]));

  await store.dispatch(moderationApi.endpoints.listReportedItems.initiate('elm')).unwrap();

  expect(listStoredQueries()).toEqual([]);
});

it('stores an inbox with an alert from a community that declined the user', async () => {
  const notification = buildNotification({ kind: 'join_declined', communityId: 'oak' });
  server.onGet('/notifications').reply(200, buildPage([notification]));
  await store.dispatch(communitiesApi.endpoints.listCommunities.initiate());

  await store.dispatch(notificationsApi.endpoints.listNotifications.initiate());

  expect(listStoredQueries()).toContainEqual(['listNotifications', undefined]);
});
