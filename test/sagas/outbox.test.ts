import { act, screen } from '@testing-library/react-native';
import type { RsvpAnswer } from '../../src/api/schema';
import {
  itemQueued,
  itemRetried,
  queuedPostEdited,
  type QueuedRsvp,
} from '../../src/reducers/outbox';
import { buildQueuedPost } from '../builders/discussions';
import { restartApp } from '../support/device';
import { setNetworkConnected } from '../support/fakeNetwork';
import { listRequestBodies, server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline } from '../support/renderApp';

const POSTS_URL = '/threads/boiler/posts';
const FIRST_POST = buildQueuedPost({ id: 'first', body: 'No heat here.' });
const SECOND_POST = buildQueuedPost({ id: 'second' });

const listSentIds = () => listRequestBodies('post', POSTS_URL).map(({ id }) => id);

function buildRsvp(answer: RsvpAnswer): QueuedRsvp {
  return { kind: 'rsvp', id: answer, eventId: 'meeting', answer };
}

it('sends posts in order when the network returns', async () => {
  server.onPost(POSTS_URL).reply(201, {});
  setNetworkConnected(false);
  const { store } = await renderScreen('Tabs', undefined, { outbox: [FIRST_POST, SECOND_POST] });

  await setOnline(true);

  expect(listSentIds()).toEqual(['first', 'second']);
  expect(store.getState().outbox).toEqual([]);
});

it('sends a post that was queued before a restart', async () => {
  server.onPost(POSTS_URL).reply(201, {});
  setNetworkConnected(false);
  const { adapters, store } = await renderScreen('Tabs');
  act(() => void store.dispatch(itemQueued(FIRST_POST)));

  await restartApp(adapters);
  await setOnline(true);

  expect(listSentIds()).toEqual(['first']);
});

it('repeats the id of a post whose response was lost before a restart', async () => {
  server.onPost(POSTS_URL).replyOnce(() => new Promise(() => {}));
  server.onPost(POSTS_URL).replyOnce(201, {});
  const { adapters } = await renderScreen('Tabs', undefined, { outbox: [FIRST_POST] });

  const { store } = await restartApp(adapters);

  expect(listSentIds()).toEqual(['first', 'first']);
  expect(store.getState().outbox).toEqual([]);
});

it.each([
  [500, 'internal_error'],
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
])('retries after status %d before it sends the next post', async (status, code) => {
  server.onPost(POSTS_URL).replyOnce(status, { code });
  server.onPost(POSTS_URL).reply(201, {});
  await renderScreen('Tabs', undefined, { outbox: [FIRST_POST, SECOND_POST] });

  await advanceTime(1000);

  expect(listSentIds()).toEqual(['first', 'first', 'second']);
});

it('does not let a post that keeps failing delay another thread or event', async () => {
  server.onPost(POSTS_URL).reply(500, { code: 'internal_error' });
  server.onPut('/events/meeting/rsvp').reply(200, {});

  const { store } = await renderScreen('Tabs', undefined, {
    outbox: [FIRST_POST, buildRsvp('going')],
  });
  await advanceTime();

  expect(store.getState().outbox).toEqual([FIRST_POST]);
});

it('sends an edit that was made while the post was being sent', async () => {
  server
    .onPost(POSTS_URL)
    .reply(() => new Promise((resolve) => setTimeout(resolve, 5000, [201, {}])));
  server.onPatch('/posts/first').reply(200, {});
  const { store } = await renderScreen('Tabs', undefined, { outbox: [FIRST_POST] });

  act(() => void store.dispatch(queuedPostEdited({ id: 'first', body: 'No heat in 4B.' })));
  await advanceTime(11_000);

  expect(listRequestBodies('patch', '/posts/first')).toMatchObject([{ body: 'No heat in 4B.' }]);
});

describe('when the server refuses the first post', () => {
  beforeEach(() => {
    server.onPost(POSTS_URL).replyOnce(409, { code: 'muted' });
    server.onPost(POSTS_URL).reply(201, {});
  });

  it('keeps its text and sends the next post', async () => {
    const { store } = await renderScreen('Tabs', undefined, { outbox: [FIRST_POST, SECOND_POST] });

    await advanceTime(60_000);

    expect(listSentIds()).toEqual(['first', 'second']);
    expect(store.getState().outbox).toMatchObject([
      { body: 'No heat here.', failureCode: 'muted' },
    ]);
  });

  it('shows the reason', async () => {
    setNetworkConnected(false);
    await renderScreen('Tabs', undefined, { outbox: [FIRST_POST] });

    await setOnline(true);

    expect(screen.getByText("You are muted and can't post for now.")).toBeOnTheScreen();
  });

  it('sends it again when the user retries', async () => {
    const { store } = await renderScreen('Tabs', undefined, { outbox: [FIRST_POST] });

    act(() => void store.dispatch(itemRetried('first')));
    await advanceTime();

    expect(listSentIds()).toEqual(['first', 'first']);
  });
});

it('sends only the latest RSVP for an event', async () => {
  server.onPut('/events/meeting/rsvp').reply(200, {});
  setNetworkConnected(false);
  const { store } = await renderScreen('Tabs', undefined, { outbox: [buildRsvp('going')] });
  act(() => void store.dispatch(itemQueued(buildRsvp('maybe'))));

  await setOnline(true);

  expect(listRequestBodies('put', '/events/meeting/rsvp')).toMatchObject([{ answer: 'maybe' }]);
});
