import { act } from '@testing-library/react-native';
import { MARIA } from '../builders/common';
import type { FakeAdapters } from './fakeAdapters';
import { server } from './fakeServer';
import { advanceTime, pressControl } from './renderApp';

export const SECOND_API_URL = 'https://garden.example';

export async function openSecondServerLink(adapters: FakeAdapters, action: string, query = '') {
  act(() => adapters.openLink(`convoca://${action}?server=${SECOND_API_URL}&${query}`));
  await advanceTime();
}

/** Accepts the second server, and signs in there with the token `garden-token`. */
export async function signInToSecondServer(adapters: FakeAdapters) {
  const user = { ...MARIA, id: 'garden-maria', email: 'maria@garden.example' };
  server.onPost('/auth/verify').reply(200, { token: 'garden-token', user });
  await openSecondServerLink(adapters, 'sign-in', `email=${user.email}&code=04561298`);
  await pressControl('Continue');
  await advanceTime();
  await advanceTime();
}

export function listRequestsTo(apiUrl: string) {
  return server.history.filter(({ baseURL }) => baseURL === apiUrl);
}

export function listTokensSentTo(apiUrl: string): unknown[] {
  const headers = listRequestsTo(apiUrl).map((request) => request.headers?.Authorization);
  return [...new Set(headers)].filter(Boolean);
}
