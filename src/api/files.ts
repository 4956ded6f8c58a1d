import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  DirectoryRequest,
  FileMetadata,
  FileStore,
  FileUpdate,
  PageFileMetadata,
  SeenFiles,
} from './schema';

export const filesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFileStore: build.query<FileStore, string>({
      query: (communityId) => `/communities/${communityId}/file-store`,
      providesTags: ['Files'],
    }),
    listFiles: build.infiniteQuery<
      PageFileMetadata,
      { communityId: string; directoryPath: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, directoryPath }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/files`,
        params: { directoryPath, cursor },
      }),
      providesTags: ['Files'],
    }),
    getFile: build.query<FileMetadata, string>({
      query: (id) => `/files/${id}/metadata`,
      providesTags: ['Files'],
    }),
    markFilesSeen: build.mutation<void, SeenFiles>({
      query: (data) => ({ method: 'PUT', url: '/files/seen', data }),
      invalidatesTags: ['Dashboard', 'Notifications'],
    }),
    updateFile: build.mutation<FileMetadata, FileUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/files/${id}`, data }),
      invalidatesTags: ['Files', 'Dashboard'],
    }),
    deleteFile: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/files/${id}` }),
      invalidatesTags: ['Files', 'Dashboard'],
    }),
    createDirectory: build.mutation<void, DirectoryRequest & { communityId: string }>({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/directories`,
        data,
      }),
      invalidatesTags: ['Files'],
    }),
    moveDirectory: build.mutation<void, DirectoryRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/directories/${id}`, data }),
      invalidatesTags: ['Files'],
    }),
    deleteDirectory: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/directories/${id}` }),
      invalidatesTags: ['Files'],
    }),
  }),
});

export const {
  useGetFileStoreQuery,
  useListFilesInfiniteQuery,
  useGetFileQuery,
  useMarkFilesSeenMutation,
  useUpdateFileMutation,
  useDeleteFileMutation,
  useCreateDirectoryMutation,
  useMoveDirectoryMutation,
  useDeleteDirectoryMutation,
} = filesApi;
