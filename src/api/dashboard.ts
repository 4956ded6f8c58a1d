import { getUtcOffsetMinutes } from '../utils/dates';
import { baseApi } from './baseApi';
import type { Dashboard } from './schema';

export const dashboardApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, { communityId?: string }>({
      query: ({ communityId }) => ({
        url: '/dashboard',
        params: { communityId, utcOffsetMinutes: getUtcOffsetMinutes() },
      }),
      providesTags: (dashboard) => [
        'Dashboard',
        dashboard?.unlistedTaskCount ? 'TaskCounts' : null,
      ],
    }),
  }),
});

export const { useGetDashboardQuery } = dashboardApi;
