import { z } from 'zod';
import { clinicSchema } from '../clinic/clinic.api';
import { defineEndpoints, emptyInput, languageInput } from '../common/endpoint';
import {
  normalizeTypedText,
  defineNullableField,
  phoneField,
  defineRequiredTextField,
} from '../common/fields';
import { LANGUAGES } from '../common/language';
import { staffSchema } from '../staff/staff.api';

export const CODE_LENGTH = 6;

const inviteSchema = staffSchema.extend({ clinicName: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES).nullable(),
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({
  user: userSchema,
  staff: staffSchema.nullable(),
  clinic: clinicSchema.nullable(),
  /** The clinic's day by the server's clock. */
  today: z.string().nullable(),
  invites: z.array(inviteSchema),
});
export type Session = z.infer<typeof sessionSchema>;

export const authApi = defineEndpoints({
  sendCode: {
    method: 'post',
    path: '/auth/otp',
    summary: 'Send a one-time sign-in code',
    access: 'public',
    input: languageInput.extend({
      phone: phoneField,
      channel: z.enum(['sms', 'mail']).default('sms'),
    }),
    output: z.null(),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for a session token',
    access: 'public',
    input: z.object({
      phone: phoneField,
      code: defineRequiredTextField(20).transform(normalizeTypedText),
    }),
    output: sessionSchema.extend({ token: z.string() }),
  },
  getSession: {
    method: 'get',
    path: '/auth/session',
    summary: "Read the caller's account, staff record, clinic and invites",
    access: 'user',
    input: emptyInput,
    output: sessionSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/auth/account',
    summary: "Change the caller's language or mail address",
    access: 'user',
    input: z.object({
      language: z.enum(LANGUAGES).optional(),
      email: defineNullableField(z.string().trim().max(200).pipe(z.email())).optional(),
    }),
    output: userSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke the caller's token",
    access: 'user',
    input: emptyInput,
    output: z.null(),
  },
});
