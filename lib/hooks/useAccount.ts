import type { SignIn, User } from '@/types/account';
import { accountEndpoints } from '@/types/endpoints/account';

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

/** Asks for a code to prove an address, or enters it. */
export const useChangeEmail = () =>
  useWrite(accountEndpoints.changeEmail, { onSuccess: (reply) => 'id' in reply && showUser(reply) });
