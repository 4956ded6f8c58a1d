import { baseApi, skipUpdateWithoutData, type Tag } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  CheckInRequest,
  CurrentItemRequest,
  MeetingDetail,
  MeetingRules,
  NoticeRequest,
  OwnAttendance,
  PageParticipantResponse,
  ParticipantResponse,
  ProxyRequest,
} from './schema';

type InMeeting = { meetingId: string };
type ForVoter = InMeeting & { voterId: string };

const PARTICIPATION_TAGS: Tag[] = ['Meeting', 'Attendance'];
const STATUS_TAGS: Tag[] = ['Meeting', 'Event', 'Dashboard', 'Polls'];
/** Organizers see the meter before the first check-in, when no meeting event updates it. */
const ELECTORATE_TAGS: Tag[] = ['Members', 'Roster'];
/** Deleting the notice's announcement clears `noticeId`. */
const ORGANIZER_TAGS: Tag[] = [...ELECTORATE_TAGS, 'Announcements'];

export const meetingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMeeting: build.query<MeetingDetail, string>({
      query: (id) => `/meetings/${id}`,
      providesTags: (meeting, _error, id) => [
        { type: 'Meeting', id },
        ...(meeting?.canManage ? ORGANIZER_TAGS : []),
      ],
    }),
    saveMeeting: build.mutation<MeetingDetail, MeetingRules & { eventId: string }>({
      query: ({ eventId, ...data }) => ({ method: 'PUT', url: `/events/${eventId}/meeting`, data }),
      invalidatesTags: [...PARTICIPATION_TAGS, 'Event'],
    }),
    deleteMeeting: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/meetings/${id}` }),
      invalidatesTags: ['Event', 'Polls'],
    }),
    sendMeetingNotice: build.mutation<MeetingDetail, InMeeting & NoticeRequest>({
      query: ({ meetingId, ...data }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/notice`,
        data,
      }),
      invalidatesTags: ['Meeting', 'Announcements'],
    }),
    changeMeetingStatus: build.mutation<MeetingDetail, InMeeting & { action: 'start' | 'end' }>({
      query: ({ meetingId, action }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/${action}`,
      }),
      invalidatesTags: STATUS_TAGS,
    }),
    setMeetingChair: build.mutation<MeetingDetail, string>({
      query: (id) => ({ method: 'PUT', url: `/meetings/${id}/chair` }),
      invalidatesTags: ['Meeting'],
    }),
    setCurrentItem: build.mutation<MeetingDetail, InMeeting & CurrentItemRequest>({
      query: ({ meetingId, ...data }) => ({
        method: 'PUT',
        url: `/meetings/${meetingId}/current-item`,
        data,
      }),
      invalidatesTags: ['Meeting'],
    }),
    checkIn: build.mutation<OwnAttendance, InMeeting & CheckInRequest>({
      query: ({ meetingId, ...data }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/check-in`,
        data,
      }),
      async onQueryStarted({ meetingId }, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        dispatch(
          meetingsApi.util.updateQueryData(
            'getMeeting',
            meetingId,
            skipUpdateWithoutData((meeting) => Object.assign(meeting, response.data)),
          ),
        );
      },
    }),
    listParticipants: build.infiniteQuery<
      PageParticipantResponse,
      InMeeting & { query: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { meetingId, query }, pageParam: cursor }) => ({
        url: `/meetings/${meetingId}/attendance`,
        params: { query, cursor },
      }),
      providesTags: (_page, _error, { meetingId }) => [
        { type: 'Attendance', id: meetingId },
        ...ELECTORATE_TAGS,
      ],
    }),
    getParticipant: build.query<ParticipantResponse, ForVoter>({
      query: ({ meetingId, voterId }) => `/meetings/${meetingId}/attendance/${voterId}`,
    }),
    setPresence: build.mutation<void, ForVoter & { isPresent: boolean }>({
      query: ({ meetingId, voterId, isPresent }) => ({
        method: isPresent ? 'PUT' : 'DELETE',
        url: `/meetings/${meetingId}/attendance/${voterId}`,
      }),
      invalidatesTags: PARTICIPATION_TAGS,
    }),
    designateMeetingVoter: build.mutation<void, ForVoter>({
      query: ({ meetingId, voterId }) => ({
        method: 'PUT',
        url: `/meetings/${meetingId}/attendance/${voterId}/designation`,
      }),
      invalidatesTags: PARTICIPATION_TAGS,
    }),
    assignProxy: build.mutation<void, ForVoter & ProxyRequest>({
      query: ({ meetingId, voterId, ...data }) => ({
        method: 'PUT',
        url: `/meetings/${meetingId}/proxies/${voterId}`,
        data,
      }),
      invalidatesTags: PARTICIPATION_TAGS,
    }),
    acceptProxy: build.mutation<void, ForVoter>({
      query: ({ meetingId, voterId }) => ({
        method: 'POST',
        url: `/meetings/${meetingId}/proxies/${voterId}/accept`,
      }),
      invalidatesTags: PARTICIPATION_TAGS,
    }),
    revokeProxy: build.mutation<void, ForVoter>({
      query: ({ meetingId, voterId }) => ({
        method: 'DELETE',
        url: `/meetings/${meetingId}/proxies/${voterId}`,
      }),
      invalidatesTags: PARTICIPATION_TAGS,
    }),
  }),
});

export const {
  useGetMeetingQuery,
  useLazyGetMeetingQuery,
  useSaveMeetingMutation,
  useDeleteMeetingMutation,
  useSendMeetingNoticeMutation,
  useChangeMeetingStatusMutation,
  useSetMeetingChairMutation,
  useSetCurrentItemMutation,
  useCheckInMutation,
  useListParticipantsInfiniteQuery,
  useGetParticipantQuery,
  useSetPresenceMutation,
  useDesignateMeetingVoterMutation,
  useAssignProxyMutation,
  useAcceptProxyMutation,
  useRevokeProxyMutation,
} = meetingsApi;
