import * as z from 'zod';

import { membershipStatusSchema, roleSchema } from './clubs';
import { failsWith, instantSchema } from './fields';
import { notificationPrefsSchema } from './notifications';
import { divisionSchema, languageSchema, levelSchema, personSchema } from './people';
import { zoneOffsetsSchema } from './timeZones';

/** bcrypt ignores whatever follows, so longer passwords are refused instead of cut. */
const PASSWORD_MAX_BYTES = 72;

export const fitsPasswordHash = (password: string) =>
  new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES;

export const newPasswordInput = z
  .string()
  .normalize()
  .min(8)
  .refine(fitsPasswordHash, failsWith('password_too_long'));

export const codeInput = z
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

export const signInSchema = z.object({ token: z.string(), user: userSchema });
export type SignIn = z.infer<typeof signInSchema>;

/** A sign-in that proves the address. The first one drops a password that was set before it. */
export const provenSignInSchema = signInSchema.extend({ passwordDropped: z.boolean() });

export const codeSentSchema = z.object({ sent: z.literal(true) });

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
