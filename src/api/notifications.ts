import { baseApi, skipUpdateWithoutData } from './baseApi';
import { type Cursor, CURSOR_PAGING } from './paging';
import type {
  DeviceTokenUpdate,
  EmailAlertsSetting,
  PageNotificationResponse,
  PagePreferenceResponse,
  PreferenceResponse,
  QuietHoursSetting,
  UnreadCount,
} from './schema';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<PageNotificationResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
      providesTags: ['Notifications', 'Inbox'],
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => '/notifications/unread-count',
      providesTags: ['Notifications'],
    }),
    markNotificationRead: build.mutation<void, string>({
      query: (id) => ({ method: 'PUT', url: `/notifications/${id}/read` }),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ method: 'PUT', url: '/notifications/read' }),
      invalidatesTags: ['Notifications'],
    }),
    listPreferences: build.query<PagePreferenceResponse, string>({
      query: (communityId) => `/communities/${communityId}/notification-preferences`,
      providesTags: ['Preferences'],
    }),
    setPreference: build.mutation<void, PreferenceResponse & { communityId: string }>({
      query: ({ communityId, category, channel }) => ({
        method: 'PUT',
        url: `/communities/${communityId}/notification-preferences/${category}`,
        data: { channel },
      }),
      onQueryStarted({ communityId, category, channel }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            'listPreferences',
            communityId,
            skipUpdateWithoutData(({ items }) => {
              const preference = items.find((item) => item.category === category);
              if (preference) preference.channel = channel;
            }),
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Preferences'],
    }),
    getQuietHours: build.query<QuietHoursSetting, void>({
      query: () => '/me/quiet-hours',
      providesTags: ['Preferences'],
    }),
    setQuietHours: build.mutation<void, QuietHoursSetting>({
      query: (data) => ({ method: 'PUT', url: '/me/quiet-hours', data }),
      invalidatesTags: ['Preferences'],
    }),
    getEmailAlerts: build.query<EmailAlertsSetting, void>({
      query: () => '/me/email-alerts',
      providesTags: ['Preferences'],
    }),
    setEmailAlerts: build.mutation<void, EmailAlertsSetting>({
      query: (data) => ({ method: 'PUT', url: '/me/email-alerts', data }),
      onQueryStarted(setting, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData('getEmailAlerts', undefined, () => setting),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Preferences'],
    }),
    registerDeviceToken: build.mutation<void, DeviceTokenUpdate>({
      query: (data) => ({ method: 'PUT', url: '/me/device-token', data }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useListPreferencesQuery,
  useSetPreferenceMutation,
  useGetQuietHoursQuery,
  useSetQuietHoursMutation,
  useGetEmailAlertsQuery,
  useSetEmailAlertsMutation,
} = notificationsApi;
