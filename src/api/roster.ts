import type { AxiosRequestConfig } from 'axios';
import type { Adapters, PickedFile } from '../adapters/types';
import { baseApi, type Tag } from './baseApi';
import { MEMBERSHIP_TAGS } from './memberships';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  ImportField,
  ImportPreview,
  ImportResult,
  OwnRosterStatus,
  PageRosterEntryResponse,
  PageRosterMatch,
  RosterEntryCreate,
  RosterEntryResponse,
  RosterEntryUpdate,
  RosterFilter,
  RosterInvitationRequest,
  RosterInvitationResult,
  RosterLink,
  RosterSummary,
} from './schema';

type InCommunity = { communityId: string };
type ForEntry = { entryId: string };
type EntryFilter = InCommunity & { query: string; filter: RosterFilter };
export type ImportOptions = { columns?: ImportField[]; hasHeader?: boolean };
type ImportUpload = InCommunity & ImportOptions & { file: PickedFile };

const IMPORT_TIMEOUT_MS = 5 * 60_000;
/** Whether a person is in the app changes with the memberships. */
const ENTRY_TAGS: Tag[] = ['Roster', 'Members'];

async function buildUploadRequest(
  action: 'import' | 'import-preview',
  { communityId, file, ...params }: ImportUpload,
  { filePicker }: Adapters,
): Promise<AxiosRequestConfig> {
  return {
    method: 'POST',
    url: `/communities/${communityId}/roster/${action}`,
    params,
    paramsSerializer: { indexes: null },
    data: await filePicker.buildFormData(file),
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  };
}

export const rosterApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRosterEntries: build.infiniteQuery<PageRosterEntryResponse, EntryFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, ...filter }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/roster`,
        params: { ...filter, cursor },
      }),
      providesTags: ENTRY_TAGS,
    }),
    getRosterSummary: build.query<RosterSummary, string>({
      query: (communityId) => `/communities/${communityId}/roster/summary`,
      providesTags: ENTRY_TAGS,
    }),
    getRosterEntry: build.query<RosterEntryResponse, string>({
      query: (entryId) => `/roster-entries/${entryId}`,
      providesTags: ENTRY_TAGS,
    }),
    createRosterEntry: build.mutation<RosterEntryResponse, InCommunity & RosterEntryCreate>({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/roster`,
        data,
      }),
      invalidatesTags: ['Roster'],
    }),
    updateRosterEntry: build.mutation<RosterEntryResponse, ForEntry & RosterEntryUpdate>({
      query: ({ entryId, ...data }) => ({ method: 'PUT', url: `/roster-entries/${entryId}`, data }),
      invalidatesTags: ENTRY_TAGS,
    }),
    removeRosterEntry: build.mutation<void, string>({
      query: (entryId) => ({ method: 'DELETE', url: `/roster-entries/${entryId}` }),
      invalidatesTags: ['Roster'],
    }),
    linkRosterEntry: build.mutation<RosterEntryResponse, ForEntry & RosterLink>({
      query: ({ entryId, ...data }) => ({
        method: 'PUT',
        url: `/roster-entries/${entryId}/user`,
        data,
      }),
      invalidatesTags: ENTRY_TAGS,
    }),
    designateHouseholdVoter: build.mutation<void, string>({
      query: (entryId) => ({ method: 'PUT', url: `/roster-entries/${entryId}/designation` }),
      invalidatesTags: ['Roster'],
    }),
    sendRosterInvitations: build.mutation<
      RosterInvitationResult,
      InCommunity & RosterInvitationRequest
    >({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/roster/invitations`,
        data,
      }),
      invalidatesTags: ['Roster'],
    }),
    previewRosterImport: build.query<ImportPreview, ImportUpload>({
      async queryFn(upload, { extra }, _options, sendRequest) {
        const request = await buildUploadRequest('import-preview', upload, extra as Adapters);
        const { data, error } = await sendRequest(request);
        return error ? { error } : { data: data as ImportPreview };
      },
      keepUnusedDataFor: 0,
    }),
    importRoster: build.mutation<ImportResult, ImportUpload>({
      async queryFn(upload, { extra }, _options, sendRequest) {
        const request = await buildUploadRequest('import', upload, extra as Adapters);
        const { data, error } = await sendRequest(request);
        return error ? { error } : { data: data as ImportResult };
      },
      invalidatesTags: ['Roster'],
    }),
    getOwnRosterStatus: build.query<OwnRosterStatus, string>({
      query: (communityId) => `/communities/${communityId}/roster/own-entry`,
      providesTags: ['Roster'],
    }),
    listRosterMatches: build.query<PageRosterMatch, void>({
      query: () => '/me/roster-matches',
      providesTags: ['Roster', 'Communities'],
    }),
    answerRosterMatch: build.mutation<void, ForEntry & { answer: 'confirm' | 'reject' }>({
      query: ({ entryId, answer }) => ({
        method: 'POST',
        url: `/me/roster-matches/${entryId}/${answer}`,
      }),
      invalidatesTags: ['Roster', 'Poll', 'Polls', ...MEMBERSHIP_TAGS],
    }),
  }),
});

export const {
  useListRosterEntriesInfiniteQuery,
  useGetRosterSummaryQuery,
  useGetRosterEntryQuery,
  useLazyGetRosterEntryQuery,
  useCreateRosterEntryMutation,
  useUpdateRosterEntryMutation,
  useRemoveRosterEntryMutation,
  useLinkRosterEntryMutation,
  useDesignateHouseholdVoterMutation,
  useSendRosterInvitationsMutation,
  usePreviewRosterImportQuery,
  useImportRosterMutation,
  useGetOwnRosterStatusQuery,
  useListRosterMatchesQuery,
  useAnswerRosterMatchMutation,
} = rosterApi;
