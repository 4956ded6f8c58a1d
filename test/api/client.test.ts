import type { AxiosRequestConfig } from 'axios';
import { sendRequest } from '../../src/api/client';
import { networkChanged } from '../../src/reducers/connectivity';
import { signedIn } from '../../src/reducers/session';
import { type AppStore, createStore } from '../../src/store';
import { MARIA } from '../builders/common';
import { createFakeAdapters } from '../support/fakeAdapters';
import { server } from '../support/fakeServer';

let store: AppStore;

function requestProfile(config?: AxiosRequestConfig) {
  return sendRequest({ url: '/me', ...config }, { ...store, apiUrl: 'https://convoca.example' });
}

beforeEach(() => {
  store = createStore(createFakeAdapters());
  store.dispatch(signedIn({ token: 'token-1', user: MARIA }));
});

it('sends the token as a bearer token', async () => {
  await requestProfile();

  expect(server.history.get[0]?.headers?.Authorization).toBe('Bearer token-1');
});

it.each([
  [409, { code: 'event_full' }, 'event_full'],
  [503, { code: 'service_unavailable' }, 'offline'],
  [502, 'Bad Gateway', 'offline'],
  [413, 'Request Entity Too Large', 'request_too_large'],
  [500, null, 'internal_error'],
])('maps status %d with body %j to %s', async (status, body, failureCode) => {
  server.onGet('/me').reply(status, body);

  expect(await requestProfile()).toEqual({ error: { failureCode } });
});

it('marks the server unreachable after a timeout', async () => {
  server.onGet('/me').timeout();

  await requestProfile();

  expect(store.getState().connectivity.isServerReachable).toBe(false);
});

it('does not mark the server unreachable after a cancellation', async () => {
  const abortController = new AbortController();
  abortController.abort();

  await requestProfile({ signal: abortController.signal });

  expect(store.getState().connectivity.isServerReachable).toBe(true);
});

it('sends nothing without a network', async () => {
  store.dispatch(networkChanged(false));

  await requestProfile();

  expect(server.history.get).toHaveLength(0);
});

it('keeps a new session when a request of the previous session receives 401', async () => {
  server.onGet('/me').reply(401, { code: 'unauthenticated' });
  const request = requestProfile();

  store.dispatch(signedIn({ token: 'token-2', user: MARIA }));
  await request;

  expect(store.getState().session.token).toBe('token-2');
});

it('reads the error code of a failed download', async () => {
  const body = Uint8Array.from(Buffer.from('{"code":"forbidden"}')).buffer;
  server.onGet('/me').reply(403, body, { 'content-type': 'application/json' });

  const result = await requestProfile({ responseType: 'arraybuffer' });

  expect(result).toEqual({ error: { failureCode: 'forbidden' } });
});
