import type { APIRequestContext } from '@playwright/test';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A JSON client that throws on any status outside 2xx. It is anonymous without `token`. */
export function createApiClient(request: APIRequestContext, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;

  async function sendRequest<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await request.fetch(path, { method, headers, data, failOnStatusCode: true });
    return JSON.parse((await response.text()) || 'null');
  }

  return {
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, data?: object) => sendRequest<Body>('POST', path, data),
    put: <Body>(path: string, data?: object) => sendRequest<Body>('PUT', path, data),
    patch: <Body>(path: string, data?: object) => sendRequest<Body>('PATCH', path, data),
    delete: (path: string) => sendRequest<null>('DELETE', path),
  };
}
