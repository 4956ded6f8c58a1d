import MockAdapter from 'axios-mock-adapter';
import { httpClient } from '../../src/api/client';
import { buildCommunity, buildDashboard, buildPage } from '../builders/common';
import { buildServerInfo } from '../builders/servers';

/** Answers the app's HTTP requests. A route without a handler gets a 404. */
export const server = new MockAdapter(httpClient);

beforeEach(() => {
  server.reset();
  server.onGet('/server').reply(200, buildServerInfo());
  server.onGet('/communities').reply(200, buildPage([buildCommunity()]));
  server.onGet('/dashboard').reply(200, buildDashboard());
  server.onGet('/notifications/unread-count').reply(200, { count: 0 });
});

/** Lists the JSON bodies of the requests sent to `url`, with null for a request without one. */
export function listRequestBodies(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  url: string,
) {
  return server.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}

/** Returns a handler for `reply` that responds after a delay. */
export function replyAfter(milliseconds: number, response: [number, object?]) {
  return () =>
    new Promise<typeof response>((resolve) => setTimeout(() => resolve(response), milliseconds));
}
