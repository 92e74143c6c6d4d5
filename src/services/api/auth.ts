import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';
import { hasErrorCode } from './ApiError';
import { api } from './client';
import { useProfileRefetch } from './profile';
import type { RequestBody, Schema } from './types';

export type Credentials = RequestBody<'post', '/auth/login'>;
export type CodeRequest = Required<RequestBody<'post', '/auth/code/request'>>;
export type CodeSignIn = RequestBody<'post', '/auth/code/verify'>;
export type PasswordReset = RequestBody<'post', '/auth/password/reset'>;

/** A mutation that starts a session with the token that `requestToken` returns. */
function useSessionMutation<Body>(requestToken: (body: Body) => Promise<Schema<'IssuedToken'>>) {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (body: Body) => signIn((await requestToken(body)).token),
    meta: { skipsInvalidation: true },
  });
}

export function useSignUpMutation() {
  return useSessionMutation((body: Credentials) => api.post('/auth/signup', { body }));
}

export function usePasswordSignInMutation() {
  return useSessionMutation((body: Credentials) => api.post('/auth/login', { body }));
}

export function useCodeSignInMutation() {
  return useSessionMutation((body: CodeSignIn) => api.post('/auth/code/verify', { body }));
}

export function useResetPasswordMutation() {
  return useSessionMutation((body: PasswordReset) => api.post('/auth/password/reset', { body }));
}

/** Resolves to false if a code was sent within the last minute; that code stays valid. */
export function useRequestCodeMutation() {
  return useMutation({
    async mutationFn(body: CodeRequest) {
      try {
        await api.post('/auth/code/request', { body });
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'code_recently_sent')) return false;
        throw error;
      }
    },
    meta: { skipsInvalidation: true },
  });
}

export function useConfirmEmailMutation() {
  return useMutation({
    mutationFn: (body: { code: string }) => api.post('/auth/email/confirm', { body }),
    onSuccess: useProfileRefetch(),
  });
}

export function useCorrectEmailMutation() {
  return useMutation({
    mutationFn: (body: { email: string }) => api.put('/auth/email', { body }),
    onSuccess: useProfileRefetch(),
  });
}
