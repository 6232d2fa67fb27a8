import { z } from 'zod';

import {
  codeInput,
  codeSentSchema,
  meSchema,
  newPasswordInput,
  provenSignInSchema,
  signInSchema,
  userSchema,
} from '../account';
import { endpoint } from '../endpoint';
import { nothing } from '../fields';
import { notificationPrefsSchema } from '../notifications';
import {
  displayNameInput,
  divisionSchema,
  emailInput,
  languageSchema,
  levelSchema,
  newEmailInput,
} from '../people';

export const accountEndpoints = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account with a password',
    access: 'public',
    input: () =>
      z.object({
        email: newEmailInput,
        password: newPasswordInput,
        displayName: displayNameInput,
        level: levelSchema.optional(),
        language: languageSchema.optional(),
      }),
    reply: () => signInSchema,
    status: 201,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    input: () => z.object({ email: emailInput, password: z.string().normalize().min(1, 'required') }),
    reply: () => signInSchema,
  }),
  code: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary:
      'Without `code`, mail a one-time code (202). With it, sign in; a new address needs `displayName`',
    access: 'public',
    input: () =>
      z.object({
        email: emailInput,
        code: codeInput.optional(),
        displayName: displayNameInput.optional(),
        level: levelSchema.optional(),
        language: languageSchema.optional(),
      }),
    reply: () => z.union([provenSignInSchema, codeSentSchema]),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this token',
    access: 'user',
    input: () => nothing,
    reply: () => nothing,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their memberships',
    access: 'user',
    input: () => nothing,
    reply: () => meSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change name, level, division, language or preferences',
    access: 'user',
    input: () =>
      z
        .object({
          displayName: displayNameInput,
          level: levelSchema,
          division: divisionSchema.nullable(),
          language: languageSchema,
          invitesFromConnectionsOnly: z.boolean(),
          notificationPrefs: notificationPrefsSchema.partial(),
        })
        .partial(),
    reply: () => userSchema,
  }),
  setPassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a password and end other sign-ins. Needs the current one, unless just signed in by code',
    access: 'user',
    input: () => z.object({ currentPassword: z.string().normalize().optional(), password: newPasswordInput }),
    reply: () => userSchema,
  }),
  changeEmail: endpoint({
    method: 'POST',
    path: '/me/email',
    summary:
      'Without `code`, mail one to the address (202), which needs the password if it is new. With it, prove and use the address',
    access: 'user',
    input: () =>
      z.object({
        email: newEmailInput,
        password: z.string().normalize().optional(),
        code: codeInput.optional(),
      }),
    reply: () => z.union([userSchema, codeSentSchema]),
  }),
  proveEmail: endpoint({
    method: 'POST',
    path: '/me/email-proof',
    summary: 'Prove the address with a code from POST /auth/code, keeping the password',
    access: 'user',
    input: () => z.object({ code: codeInput }),
    reply: () => userSchema,
  }),
};
