import { getUtcOffsetMinutes } from '../utils/dates';
import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  CalendarFeedResponse,
  EventCreate,
  EventDetail,
  EventSummary,
  EventUpdate,
  PageEventSummary,
  PageUserSummary,
  RsvpAnswer,
} from './schema';

export type EventFilter = {
  communityId: string;
  endsAfter?: string;
  startsBefore?: string;
  limit?: number;
};

export const getEventTags = (id: string): Tag[] => [{ type: 'Event', id }, 'Events', 'Dashboard'];

export const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listEvents: build.infiniteQuery<PageEventSummary, EventFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { communityId, ...filter }, pageParam: cursor }) => ({
        url: `/communities/${communityId}/events`,
        params: { ...filter, cursor, utcOffsetMinutes: getUtcOffsetMinutes() },
      }),
      providesTags: ['Events'],
    }),
    getEvent: build.query<EventDetail, string>({
      query: (id) => `/events/${id}`,
      providesTags: (event, _error, id) => [
        { type: 'Event', id },
        { type: 'Thread', id: event?.threadId },
      ],
    }),
    listAttendees: build.infiniteQuery<PageUserSummary, { id: string; answer: RsvpAnswer }, Cursor>(
      {
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { id, answer }, pageParam: cursor }) => ({
          url: `/events/${id}/attendees`,
          params: { answer, cursor },
        }),
        providesTags: (_page, _error, { id }) => [{ type: 'Event', id }],
      },
    ),
    createEvent: build.mutation<EventDetail, EventCreate & { communityId: string }>({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/events`,
        data,
      }),
      invalidatesTags: (_result, _error, { pollId }) => [
        'Events',
        'Dashboard',
        pollId ? { type: 'Poll', id: pollId } : null,
      ],
    }),
    updateEvent: build.mutation<EventDetail, EventUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/events/${id}`, data }),
      invalidatesTags: (_result, _error, { id }) => getEventTags(id),
    }),
    cancelEvent: build.mutation<EventDetail, string>({
      query: (id) => ({ method: 'POST', url: `/events/${id}/cancel` }),
      invalidatesTags: (event, _error, id) => [
        ...getEventTags(id),
        event?.pollId ? { type: 'Poll', id: event.pollId } : null,
      ],
    }),
    setRsvp: build.mutation<EventSummary, { eventId: string; answer: RsvpAnswer }>({
      query: ({ eventId, answer }) => ({
        method: 'PUT',
        url: `/events/${eventId}/rsvp`,
        data: { answer, utcOffsetMinutes: getUtcOffsetMinutes() },
      }),
      invalidatesTags: (_result, _error, { eventId }) => [
        ...getEventTags(eventId),
        'Notifications',
      ],
    }),
    getCalendarFeed: build.query<CalendarFeedResponse, string>({
      query: (communityId) => `/communities/${communityId}/calendar-feed`,
      providesTags: ['CalendarFeed'],
    }),
    createCalendarFeed: build.mutation<CalendarFeedResponse, string>({
      query: (communityId) => ({
        method: 'POST',
        url: `/communities/${communityId}/calendar-feed`,
      }),
      invalidatesTags: ['CalendarFeed'],
    }),
    revokeCalendarFeed: build.mutation<void, string>({
      query: (communityId) => ({
        method: 'DELETE',
        url: `/communities/${communityId}/calendar-feed`,
      }),
      invalidatesTags: ['CalendarFeed'],
    }),
  }),
});

export const {
  useListEventsInfiniteQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useListAttendeesInfiniteQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useGetCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = eventsApi;
