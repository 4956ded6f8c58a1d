import { baseApi } from './baseApi';
import { buildAuthorizationHeaders } from './client';
import type {
  CodeRequest,
  CodeRequestResponse,
  CodeVerification,
  DeletionPreview,
  DeletionRequest,
  Health,
  Profile,
  ProfilePhotoRequest,
  ProfileUpdate,
  SignInResponse,
} from './schema';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.mutation<Health, void>({ query: () => '/health' }),
    requestCode: build.mutation<CodeRequestResponse, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/request-code', data }),
    }),
    verifyCode: build.mutation<SignInResponse, CodeVerification>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    revokeSession: build.mutation<void, string>({
      query: (token) => ({
        method: 'POST',
        url: '/auth/sign-out',
        headers: buildAuthorizationHeaders(token),
        // A 401 means that `token` has expired. It must not end the current session.
        validateStatus: (status) => status === 204 || status === 401,
      }),
    }),
    getProfile: build.query<Profile, void>({ query: () => '/me', providesTags: ['Profile'] }),
    updateProfile: build.mutation<Profile, ProfileUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
    }),
    updateProfilePhoto: build.mutation<Profile, ProfilePhotoRequest>({
      query: (data) => ({ method: 'PUT', url: '/me/photo', data }),
      invalidatesTags: ['Profile', 'Members'],
    }),
    previewDeletion: build.query<DeletionPreview, void>({
      query: () => '/me/deletion-preview',
      providesTags: ['Members'],
    }),
    requestDeletion: build.mutation<void, DeletionRequest>({
      query: (data) => ({ method: 'POST', url: '/me/deletion-request', data }),
      invalidatesTags: (_result, error) => (error ? ['Members'] : []),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useUpdateProfileMutation,
  useUpdateProfilePhotoMutation,
  usePreviewDeletionQuery,
  useRequestDeletionMutation,
} = accountApi;
