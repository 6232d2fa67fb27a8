import { accountEndpoints, type SignIn, type User } from '@/types/account';

import { patchRead, useWrite } from './useEndpoint';
import { startSession } from './useMe';

const showUser = (user: User) => patchRead(accountEndpoints.me, {}, (me) => ({ ...me, user }));

const onSignIn = { onSuccess: (signIn: SignIn) => startSession(signIn) };

export const useSignUp = () => useWrite(accountEndpoints.signUp, onSignIn);

export const useSignIn = () => useWrite(accountEndpoints.signIn, onSignIn);

/** Asks for a one-time code, or redeems one. */
export const useOneTimeCode = () => useWrite(accountEndpoints.code);

export const useUpdateMe = () => useWrite(accountEndpoints.updateMe, { onSuccess: showUser });

export const useSetPassword = () => useWrite(accountEndpoints.setPassword, { onSuccess: showUser });

export const useProveEmail = () => useWrite(accountEndpoints.proveEmail, { onSuccess: showUser });
