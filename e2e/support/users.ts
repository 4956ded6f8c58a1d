import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import type { CodeVerification, ProfileUpdate, SignInResponse } from '../../src/api/schema';
import { type ApiClient, createApiClient } from './api';

export type User = { id: string; email: string; api: ApiClient };

export function generateEmail(): string {
  return `${randomUUID()}@example.org`;
}

export function createSignInLink(request: APIRequestContext, email: string) {
  return createApiClient(request).post<{ code: string; link: string }>('/dev/sign-in-link', {
    email,
  });
}

/** Opens an API session for `email`, which may be a seeded or a new address. */
export async function authenticateUser(request: APIRequestContext, email: string): Promise<User> {
  const { code } = await createSignInLink(request, email);
  const body: CodeVerification = { email, code };
  const { token, user } = await createApiClient(request).post<SignInResponse>('/auth/verify', body);
  return { id: user.id, email, api: createApiClient(request, token) };
}

export async function createUser(request: APIRequestContext, displayName: string): Promise<User> {
  const user = await authenticateUser(request, generateEmail());
  await user.api.patch('/me', { displayName } satisfies ProfileUpdate);
  return user;
}
