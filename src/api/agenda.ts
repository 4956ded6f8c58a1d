import { baseApi } from './baseApi';
import type {
  AgendaItemCreate,
  AgendaItemDetail,
  AgendaItemUpdate,
  ItemPositionRequest,
  NoteCreate,
  NoteUpdate,
} from './schema';

export const agendaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAgendaItem: build.query<AgendaItemDetail, string>({
      query: (id) => `/agenda-items/${id}`,
      providesTags: (_item, _error, id) => [{ type: 'AgendaItem', id }],
    }),
    createAgendaItem: build.mutation<AgendaItemDetail, AgendaItemCreate & { meetingId: string }>({
      query: ({ meetingId, ...data }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/items`,
        data,
      }),
      invalidatesTags: ['Meeting'],
    }),
    updateAgendaItem: build.mutation<AgendaItemDetail, AgendaItemUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/agenda-items/${id}`, data }),
      invalidatesTags: ['Meeting', 'AgendaItem'],
    }),
    moveAgendaItem: build.mutation<void, ItemPositionRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/agenda-items/${id}/position`, data }),
      invalidatesTags: ['Meeting'],
    }),
    deleteAgendaItem: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/agenda-items/${id}` }),
      invalidatesTags: ['Meeting', 'Polls'],
    }),
    createNote: build.mutation<void, NoteCreate & { itemId: string }>({
      query: ({ itemId, ...data }) => ({
        method: 'POST',
        url: `/agenda-items/${itemId}/notes`,
        data,
      }),
      invalidatesTags: ['AgendaItem'],
    }),
    updateNote: build.mutation<void, NoteUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/agenda-notes/${id}`, data }),
      invalidatesTags: ['AgendaItem'],
    }),
    deleteNote: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/agenda-notes/${id}` }),
      invalidatesTags: ['AgendaItem'],
    }),
  }),
});

export const {
  useGetAgendaItemQuery,
  useLazyGetAgendaItemQuery,
  useCreateAgendaItemMutation,
  useUpdateAgendaItemMutation,
  useMoveAgendaItemMutation,
  useDeleteAgendaItemMutation,
  useCreateNoteMutation,
  useUpdateNoteMutation,
  useDeleteNoteMutation,
} = agendaApi;
