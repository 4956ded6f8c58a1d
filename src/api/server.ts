import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import type { ApiFailure } from '../utils/errors';
import { baseApi } from './baseApi';
import { httpClient } from './client';
import type { ServerInfo } from './schema';

/** The server's API_VERSION that this app needs. */
const API_VERSION = 2;

type VersionProblem = 'appTooOld' | 'serverTooOld';
type ServerStatus = { versionProblem?: VersionProblem; info?: ServerInfo };

const WEB_URL_SCHEMA = z.string().regex(/^https?:\/\//);
const VERSIONS_SCHEMA = z.object({ apiVersion: z.number(), minApiVersion: z.number() });
const INFO_SCHEMA: z.ZodType<ServerInfo> = VERSIONS_SCHEMA.extend({
  name: z.string(),
  links: z.object({
    privacy: WEB_URL_SCHEMA,
    terms: WEB_URL_SCHEMA,
    contact: WEB_URL_SCHEMA,
    accountDeletion: WEB_URL_SCHEMA,
    iosApp: WEB_URL_SCHEMA.nullable(),
    androidApp: WEB_URL_SCHEMA.nullable(),
  }),
});

function findVersionProblem({ status, data }: AxiosResponse): VersionProblem | undefined {
  // API version 1 has no such route.
  if (status === 404 && data?.code === 'not_found') return 'serverTooOld';
  const versions = VERSIONS_SCHEMA.safeParse(data).data;
  if (versions && versions.apiVersion < API_VERSION) return 'serverTooOld';
  if (versions && versions.minApiVersion > API_VERSION) return 'appTooOld';
  return undefined;
}

/** Sends no token and validates the response, because `apiUrl` can be any host. */
async function fetchServerStatus(
  apiUrl: string,
): Promise<{ data: ServerStatus } | { error: ApiFailure }> {
  const response = await httpClient
    .get('/server', { baseURL: apiUrl, validateStatus: (status) => status < 500 })
    .catch(() => null);
  if (!response) return { error: { failureCode: 'offline' } };

  const versionProblem = findVersionProblem(response);
  const info = INFO_SCHEMA.safeParse(response.data).data;
  if (!versionProblem && !info) return { error: { failureCode: 'not_found' } };
  return { data: { versionProblem, info } };
}

export const { useGetServerStatusQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServerStatus: build.query<ServerStatus, string>({
      queryFn: fetchServerStatus,
      providesTags: ['Server'],
    }),
  }),
});
