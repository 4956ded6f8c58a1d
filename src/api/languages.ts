import { baseApi } from './baseApi';
import type { LanguageUsage } from './schema';

const languagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMemberLanguages: build.query<LanguageUsage[], string>({
      query: (communityId) => `/communities/${communityId}/languages`,
      providesTags: ['Members'],
    }),
  }),
});

export const { useListMemberLanguagesQuery } = languagesApi;
