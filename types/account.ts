import * as z from 'zod';

import { membershipStatusSchema, roleSchema } from './clubs';
import { endpoint, nothing } from './endpoint';
import { failsWith, instantSchema } from './fields';
import { notificationPrefsSchema } from './notifications';
import {
  displayNameInput,
  divisionSchema,
  emailInput,
  languageSchema,
  levelSchema,
  newEmailInput,
  personSchema,
} from './people';
import { zoneOffsetsSchema } from './timeZones';

/** bcrypt ignores whatever follows, so longer passwords are refused instead of cut. */
const PASSWORD_MAX_BYTES = 72;

export const fitsPasswordHash = (password: string) =>
  new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES;

const newPasswordInput = z
  .string()
  .normalize()
  .min(8)
  .refine(fitsPasswordHash, failsWith('password_too_long'));

const codeInput = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'bad_code');

export const userSchema = personSchema.extend({
  email: z.string(),
  level: levelSchema,
  division: divisionSchema.nullable(),
  language: languageSchema,
  emailProven: z.boolean(),
  hasPassword: z.boolean(),
  invitesFromConnectionsOnly: z.boolean(),
  notificationPrefs: notificationPrefsSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const signInSchema = z.object({ token: z.string(), user: userSchema });
export type SignIn = z.infer<typeof signInSchema>;

/** A sign-in that proves the address. The first one drops a password that was set before it. */
export const provenSignInSchema = signInSchema.extend({ passwordDropped: z.boolean() });

const codeSentSchema = z.object({ sent: z.literal(true) });

export const meSchema = z.object({
  user: userSchema,
  memberships: z.array(
    z.object({
      clubId: z.string(),
      clubName: z.string(),
      timeZone: z.string(),
      zoneOffsets: zoneOffsetsSchema,
      role: roleSchema,
      status: membershipStatusSchema,
      /** Whether the user lets this club's admins see their address. */
      shareEmail: z.boolean(),
      /** Their words to the admins, while the request waits. */
      note: z.string().nullable(),
    }),
  ),
});
export type Me = z.infer<typeof meSchema>;

export const accountEndpoints = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account with a password',
    access: 'public',
    input: z.object({
      email: newEmailInput,
      password: newPasswordInput,
      displayName: displayNameInput,
      level: levelSchema.optional(),
      language: languageSchema.optional(),
    }),
    reply: signInSchema,
    status: 201,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    input: z.object({ email: emailInput, password: z.string().normalize().min(1, 'required') }),
    reply: signInSchema,
  }),
  code: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary:
      'Without `code`, mail a one-time code (202). With it, sign in; a new address needs `displayName`',
    access: 'public',
    input: z.object({
      email: emailInput,
      code: codeInput.optional(),
      displayName: displayNameInput.optional(),
      level: levelSchema.optional(),
      language: languageSchema.optional(),
    }),
    reply: z.union([provenSignInSchema, codeSentSchema]),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this token',
    access: 'user',
    input: nothing,
    reply: nothing,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their memberships',
    access: 'user',
    input: nothing,
    reply: meSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change name, level, division, language or preferences',
    access: 'user',
    input: z
      .object({
        displayName: displayNameInput,
        level: levelSchema,
        division: divisionSchema.nullable(),
        language: languageSchema,
        invitesFromConnectionsOnly: z.boolean(),
        notificationPrefs: notificationPrefsSchema.partial(),
      })
      .partial(),
    reply: userSchema,
  }),
  setPassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a password and end other sign-ins. Needs the current one, unless just signed in by code',
    access: 'user',
    input: z.object({ currentPassword: z.string().normalize().optional(), password: newPasswordInput }),
    reply: userSchema,
  }),
  changeEmail: endpoint({
    method: 'POST',
    path: '/me/email',
    summary:
      'Without `code`, mail one to the address (202), which needs the password if it is new. With it, prove and use the address',
    access: 'user',
    input: z.object({
      email: newEmailInput,
      password: z.string().normalize().optional(),
      code: codeInput.optional(),
    }),
    reply: z.union([userSchema, codeSentSchema]),
  }),
  proveEmail: endpoint({
    method: 'POST',
    path: '/me/email-proof',
    summary: 'Prove the address with a code from POST /auth/code, keeping the password',
    access: 'user',
    input: z.object({ code: codeInput }),
    reply: userSchema,
  }),
};
