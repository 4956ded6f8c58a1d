import type { UnknownAction } from '@reduxjs/toolkit';
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { i18n } from '../i18n';
import type { ClientState } from '../reducers/clientState';
import {
  readRefusedAsBusy,
  selectHasNetwork,
  selectIsServerReachable,
  serverLost,
  serverReached,
} from '../reducers/connectivity';
import { selectLanguage } from '../reducers/preferences';
import { selectToken, sessionExpired, signedOut } from '../reducers/session';
import type { ApiFailure, FailureCode } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { getHost } from '../utils/urls';
import type { ErrorResponse } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_BUSY_RETRY_COUNT = 3;

/** Statuses that a reverse proxy can send without the API's JSON body. */
const FAILURE_CODES_BY_STATUS: Record<number, FailureCode> = {
  413: 'request_too_large',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

type RequestContext = {
  dispatch(action: UnknownAction): unknown;
  getState(): ClientState;
  apiUrl: string;
};

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A download's `responseType` also applies to its JSON error. */
function readErrorBody({ data, headers }: AxiosResponse): ErrorResponse | undefined {
  const isEncodedJson =
    data instanceof ArrayBuffer && headers['content-type'] === 'application/json';
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** A busy server sends Retry-After, and has not started the request. */
function findRetryAfterMs(error: unknown): number | null {
  if (!isAxiosError(error) || error.response?.status !== 503) return null;
  const isFromApi = readErrorBody(error.response)?.code === 'service_unavailable';
  return (isFromApi && Number(error.response.headers['retry-after']) * 1000) || null;
}

const putCountsByUrl = new Map<string, number>();

async function sendWithBusyRetries<Data>(config: AxiosRequestConfig): Promise<Data> {
  const isPut = config.method === 'PUT';
  const url = `${config.baseURL}${config.url}`;
  const putCount = (putCountsByUrl.get(url) ?? 0) + 1;
  if (isPut) putCountsByUrl.set(url, putCount);

  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return (await httpClient.request<Data>(config)).data;
    } catch (error) {
      const retryAfterMs = findRetryAfterMs(error);
      if (retryAfterMs === null || retryCount === MAX_BUSY_RETRY_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, retryAfterMs * (1 + Math.random())));
      // The retry would overwrite a later value, such as a changed ballot.
      if (isPut && putCountsByUrl.get(url) !== putCount) throw error;
    }
  }
}

function readFailureCode(error: unknown): FailureCode {
  if (!isAxiosError(error)) return 'internal_error';
  if (!error.response) return 'offline';
  if (findRetryAfterMs(error)) return 'service_unavailable';
  const { status } = error.response;
  const data = readErrorBody(error.response);
  if (data?.code === 'service_unavailable') return 'offline';
  return data?.code ?? FAILURE_CODES_BY_STATUS[status] ?? 'internal_error';
}

/** Sends one request, and records in the store what it reveals about the server and the session. */
export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  { dispatch, getState, apiUrl }: RequestContext,
): Promise<{ data: Data; error?: undefined } | { error: ApiFailure }> {
  if (!selectHasNetwork(getState())) return { error: { failureCode: 'offline' } };

  const token = selectToken(getState());
  const headers = {
    'Accept-Language': selectLanguage(getState()),
    ...buildAuthorizationHeaders(token),
    ...config.headers,
  };
  try {
    const data = await sendWithBusyRetries<Data>({ ...config, baseURL: apiUrl, headers });
    if (!selectIsServerReachable(getState())) dispatch(serverReached());
    return { data };
  } catch (error) {
    const failureCode = readFailureCode(error);
    const isCurrentToken = token !== null && token === selectToken(getState());
    if (failureCode === 'offline' && !config.signal?.aborted) dispatch(serverLost());
    if (failureCode === 'service_unavailable' && (config.method ?? 'GET') === 'GET') {
      dispatch(readRefusedAsBusy());
    }
    if (failureCode === 'unauthenticated' && isCurrentToken) dispatch(sessionExpired());
    if (failureCode === 'account_deleted' && isCurrentToken) {
      dispatch(signedOut());
      // The screens can be showing an account on another server.
      showErrorToast(i18n.t('servers.accountDeleted', { host: getHost(apiUrl) }));
    }
    return { error: { failureCode } };
  }
}
