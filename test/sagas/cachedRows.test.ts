import AsyncStorage from '@react-native-async-storage/async-storage';
import { type EventFilter, eventsApi } from '../../src/api/events';
import { flattenPages } from '../../src/api/paging';
import { pollsApi } from '../../src/api/polls';
import { networkChanged } from '../../src/reducers/connectivity';
import { STORED_STATE_KEY } from '../../src/sagas/persistence';
import { type AppStore, createStore } from '../../src/store';
import { buildPage, buildStoredState } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildPoll } from '../builders/polls';
import { createFakeAdapters } from '../support/fakeAdapters';
import { server } from '../support/fakeServer';

const JANUARY = {
  communityId: 'elm',
  endsAfter: '2027-01-01T05:00:00Z',
  startsBefore: '2027-02-01T05:00:00Z',
};
const FEBRUARY = {
  communityId: 'elm',
  endsAfter: '2027-02-01T05:00:00Z',
  startsBefore: '2027-03-01T05:00:00Z',
};

let store: AppStore;
let stopSagas: () => void;

function buildEventOnDate(id: string, date: string) {
  return buildEvent({ id, startsAt: `${date}T20:00:00Z`, endsAt: `${date}T21:00:00Z` });
}

async function listEventDates(filter: EventFilter) {
  const request = eventsApi.endpoints.listEvents.initiate(filter, {
    forceRefetch: true,
    subscribe: false,
  });
  const { data } = await store.dispatch(request);
  return flattenPages(data).map(({ id, startsAt }) => `${id} ${startsAt.slice(0, 10)}`);
}

beforeEach(async () => {
  await AsyncStorage.setItem(STORED_STATE_KEY, JSON.stringify(buildStoredState()));
  store = createStore(createFakeAdapters({ token: 'token-1' }));
  stopSagas = store.startSagas();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopSagas());

describe('offline, after this phone has moved an event', () => {
  async function moveMeeting(date: string) {
    const events = [
      buildEventOnDate('meeting', '2027-01-12'),
      buildEventOnDate('party', '2027-01-20'),
    ];
    server.onGet('/communities/elm/events').reply(200, buildPage(events));
    await listEventDates(JANUARY);
    server.onGet('/communities/elm/events').reply(200, buildPage([]));
    await listEventDates(FEBRUARY);

    const movedEvent = buildEventOnDate('meeting', date);
    server.onPut('/events/meeting').reply(200, movedEvent);
    await store.dispatch(eventsApi.endpoints.updateEvent.initiate(movedEvent));
    store.dispatch(networkChanged(false));
  }

  it('lists it on its new date', async () => {
    await moveMeeting('2027-01-25');

    expect(await listEventDates(JANUARY)).toEqual(['party 2027-01-20', 'meeting 2027-01-25']);
  });

  it('removes it from its previous month', async () => {
    await moveMeeting('2027-02-03');

    expect(await listEventDates(JANUARY)).toEqual(['party 2027-01-20']);
  });

  it('adds it to its new month', async () => {
    await moveMeeting('2027-02-03');

    expect(await listEventDates(FEBRUARY)).toEqual(['meeting 2027-02-03']);
  });
});

it('lists a poll offline as its newer detail describes it', async () => {
  const { getPoll, listPolls } = pollsApi.endpoints;
  const filter = { communityId: 'elm', phase: 'open' } as const;
  server.onGet('/communities/elm/polls').reply(200, buildPage([buildPoll()]));
  server.onGet('/polls/repairs').reply(200, buildPoll({ hasVoted: true }));
  await store.dispatch(listPolls.initiate(filter, { subscribe: false }));
  store.dispatch(pollsApi.util.invalidateTags(['Polls']));

  await store.dispatch(getPoll.initiate('repairs'));

  store.dispatch(networkChanged(false));
  const { data } = await store.dispatch(listPolls.initiate(filter));
  expect(flattenPages(data)).toMatchObject([{ hasVoted: true }]);
});
