import { getCalendars } from 'expo-localization';
import { getUtcOffsetMinutes } from '../utils/dates';
import { baseApi, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  CalendarFeedResponse,
  EventCreate,
  EventDetail,
  EventSummary,
  EventUpdate,
  PageAttendee,
  PageEventSummary,
  RecurrencePreview,
  RecurrencePreviewRequest,
  ReminderReach,
  RsvpAnswer,
  SeriesScope,
} from './schema';

export type EventFilter = {
  communityId: string;
  endsAfter?: string;
  startsBefore?: string;
  limit?: number;
};

export type AttendeeFilter = RsvpAnswer | 'unanswered';
type ScopedId = { id: string; scope?: SeriesScope };
type RsvpChange = { eventId: string; answer: RsvpAnswer; guestCount?: number };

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
        event?.series && { type: 'Event', id: event.series.id },
        event && event.unansweredCount !== null ? 'Members' : null,
      ],
    }),
    listAttendees: build.infiniteQuery<
      PageAttendee,
      { id: string; answer: AttendeeFilter },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, answer }, pageParam: cursor }) =>
        answer === 'unanswered'
          ? { url: `/events/${id}/unanswered-members`, params: { cursor } }
          : { url: `/events/${id}/attendees`, params: { answer, cursor } },
      providesTags: (_page, _error, { id, answer }) => [
        { type: 'Event', id },
        answer === 'unanswered' ? 'Members' : null,
      ],
    }),
    previewRecurrence: build.query<RecurrencePreview, RecurrencePreviewRequest>({
      query: (data) => ({ method: 'POST', url: '/recurrence-preview', data }),
      // Only a query with a tag is repeated when the connection returns.
      providesTags: ['Server'],
    }),
    createEvent: build.mutation<
      EventDetail,
      Omit<EventCreate, 'timeZone'> & { communityId: string }
    >({
      query: ({ communityId, ...data }) => ({
        method: 'POST',
        url: `/communities/${communityId}/events`,
        data: { ...data, timeZone: getCalendars()[0].timeZone ?? undefined },
      }),
      invalidatesTags: (_result, _error, { pollId, seriesId }) => [
        'Events',
        'Dashboard',
        seriesId ? { type: 'Event', id: seriesId } : null,
        pollId ? { type: 'Poll', id: pollId } : null,
      ],
    }),
    updateEvent: build.mutation<EventDetail, EventUpdate & ScopedId>({
      query: ({ id, scope, ...data }) => ({
        method: 'PUT',
        url: `/events/${id}`,
        params: { scope },
        data,
      }),
      invalidatesTags: (_result, _error, { id }) => getEventTags(id),
    }),
    cancelEvent: build.mutation<EventDetail, ScopedId>({
      query: ({ id, scope }) => ({
        method: 'POST',
        url: `/events/${id}/cancel`,
        params: { scope },
      }),
      invalidatesTags: (event, _error, { id }) => [
        ...getEventTags(id),
        event?.pollId ? { type: 'Poll', id: event.pollId } : null,
      ],
    }),
    deleteEvent: build.mutation<void, ScopedId>({
      query: ({ id, scope }) => ({ method: 'DELETE', url: `/events/${id}`, params: { scope } }),
      invalidatesTags: ['Events', 'Dashboard', 'Poll'],
    }),
    getRsvpReminderReach: build.query<ReminderReach, string>({
      query: (id) => `/events/${id}/reminder-reach`,
      providesTags: (_reach, _error, id) => [{ type: 'Event', id }],
    }),
    requestRsvps: build.mutation<void, string>({
      query: (id) => ({ method: 'POST', url: `/events/${id}/reminder` }),
      invalidatesTags: (_result, _error, id) => [{ type: 'Event', id }],
    }),
    setTaskSignup: build.mutation<void, { eventId: string; taskId: string; isSignedUp: boolean }>({
      query: ({ eventId, taskId, isSignedUp }) => ({
        method: isSignedUp ? 'PUT' : 'DELETE',
        url: `/events/${eventId}/tasks/${taskId}/signup`,
      }),
      invalidatesTags: (_result, _error, { eventId }) => [{ type: 'Event', id: eventId }],
    }),
    setRsvp: build.mutation<EventSummary, RsvpChange>({
      query({ eventId, answer, guestCount }) {
        const party = { guestCount, utcOffsetMinutes: getUtcOffsetMinutes() };
        return answer === 'waitlisted'
          ? { method: 'PUT', url: `/events/${eventId}/waitlist-entry`, data: party }
          : { method: 'PUT', url: `/events/${eventId}/rsvp`, data: { answer, ...party } };
      },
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
  useDeleteEventMutation,
  usePreviewRecurrenceQuery,
  useGetRsvpReminderReachQuery,
  useRequestRsvpsMutation,
  useSetTaskSignupMutation,
  useGetCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = eventsApi;
