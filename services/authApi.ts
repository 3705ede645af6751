import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export type Session = Schemas['Session'];

/** Calls that need no access token, and so belong to no account's store. */
export function createAuthApi(http: AxiosInstance) {
  const post = async <Result>(url: string, body: object) =>
    (await http.post<Result>(url, body)).data;
  return {
    requestCode: (body: Schemas['CodeRequest']) =>
      post<Schemas['CodeSent']>('/auth/code/request', body),
    verifyCode: (body: Schemas['CodeVerification']) => post<Session>('/auth/code/verify', body),
    signInWithPassword: (body: Schemas['PasswordSignIn']) => post<Session>('/auth/password', body),
    signInWithGoogle: (body: Schemas['GoogleSignIn']) => post<Session>('/auth/google', body),
    refreshSession: (body: Schemas['RefreshRequest']) => post<Session>('/auth/refresh', body),
    signOut: (body: Schemas['SignOutRequest']) => post<void>('/auth/sign-out', body),
  };
}

export type AuthApi = ReturnType<typeof createAuthApi>;
