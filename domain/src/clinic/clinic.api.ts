import { z } from 'zod';
import { defineEndpoints, emptyInput } from '../common/endpoint';
import {
  defineIntegerField,
  quantityField,
  defineRequiredTextField,
  defineTextField,
} from '../common/fields';
import { addIssue } from '../common/validationMessages';
import { extraRolesField, staffNameField, staffSchema } from '../staff/staff.api';

/** Outputs the canonical IANA name, which JavaScript and PostgreSQL interpret alike. */
const timeZoneField = defineRequiredTextField(60)
  .regex(/^[A-Za-z]/)
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      addIssue(context, {
        en: 'Enter a time zone such as Asia/Shanghai.',
        zh: '请输入时区，如 Asia/Shanghai。',
      });
      return z.NEVER;
    }
  });

export const clinicSchema = z.object({
  id: z.string(),
  name: z.string(),
  province: z.string(),
  city: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string(),
  currency: z.string(),
  templateId: z.string(),
  lowStockWarn: z.boolean(),
  expiryWarnDays: z.number(),
  defaultReorderLevel: z.string(),
  channelEnabled: z.boolean(),
  createdAt: z.string(),
});
export type Clinic = z.infer<typeof clinicSchema>;

const clinicProfileInput = z.object({
  name: defineRequiredTextField(100),
  province: defineRequiredTextField(60),
  city: defineRequiredTextField(60),
  address: defineTextField(200).optional(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  timeZone: timeZoneField,
});

export const clinicApi = defineEndpoints({
  create: {
    method: 'post',
    path: '/clinics',
    summary: 'Create a clinic with the caller as its admin',
    access: 'user',
    input: clinicProfileInput.extend({
      ownerName: staffNameField,
      extraRoles: extraRolesField.optional(),
    }),
    output: z.object({ clinic: clinicSchema, staff: staffSchema }),
  },
  get: {
    method: 'get',
    path: '/clinic',
    summary: "Read the clinic's profile and settings",
    access: 'readClinic',
    input: emptyInput,
    output: clinicSchema,
  },
  update: {
    method: 'patch',
    path: '/clinic',
    summary: "Change the clinic's profile or settings",
    access: 'administerClinic',
    input: clinicProfileInput
      .extend({
        currency: z.string().regex(/^[A-Z]{3}$/),
        templateId: defineRequiredTextField(40),
        channelEnabled: z.boolean(),
        lowStockWarn: z.boolean(),
        expiryWarnDays: defineIntegerField(0, 730),
        defaultReorderLevel: quantityField,
      })
      .partial(),
    output: clinicSchema,
  },
});
