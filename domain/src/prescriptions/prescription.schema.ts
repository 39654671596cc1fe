import { z } from 'zod';
import {
  idField,
  defineIntegerField,
  definePositiveDecimalField,
  defineRequiredTextField,
  defineTextField,
} from '../common/fields';
import { safetyWarningSchema } from './safetyWarnings';

export const MAX_LINE_COUNT = 80;
export const MAX_PRESCRIPTION_COUNT = 20;

export const PRESCRIPTION_TYPES = ['western', 'herbal'] as const;
export type PrescriptionType = (typeof PRESCRIPTION_TYPES)[number];

export const PRESCRIPTION_STATUSES = ['pending', 'dispensed', 'cancelled'] as const;
export type PrescriptionStatus = (typeof PRESCRIPTION_STATUSES)[number];

export const lineInput = z.object({
  itemId: idField,
  dose: definePositiveDecimalField(3, 10_000),
  unit: defineRequiredTextField(20),
  days: defineIntegerField(1, 365).default(1),
  timesPerDay: defineIntegerField(1, 24).default(1),
  /** Directions on a western line; the decoction note on a herbal line. */
  usage: defineTextField(200).default(''),
});
export type LineInput = z.output<typeof lineInput>;

export const prescriptionInput = z.object({
  type: z.enum(PRESCRIPTION_TYPES),
  packets: defineIntegerField(1, 365).default(1),
  usage: defineTextField(500).default(''),
  lines: z.array(lineInput).min(1).max(MAX_LINE_COUNT),
});
export type PrescriptionInput = z.output<typeof prescriptionInput>;

/** The keys of the safety warnings that the doctor confirmed. */
export const confirmedWarningsField = z.array(defineTextField(100)).max(1000).default([]);

const cancellationSchema = z.object({
  cause: z.enum(['staff', 'replaced', 'itemDeleted', 'patientDeleted']),
  /** The staff member's reason, or the deleted item's name. */
  text: z.string(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** Name, strength, unit and price are copies made when the prescription was written. */
export const lineSchema = z.object({
  id: z.string(),
  prescriptionId: z.string(),
  itemId: z.string(),
  name: z.string(),
  strength: z.string(),
  dose: z.string(),
  unit: z.string(),
  days: z.number(),
  timesPerDay: z.number(),
  usage: z.string(),
  qty: z.string(),
  price: z.string(),
  amount: z.string(),
});
export type PrescriptionLine = z.infer<typeof lineSchema>;

export const prescriptionSchema = z.object({
  id: z.string(),
  visitId: z.string(),
  type: z.enum(PRESCRIPTION_TYPES),
  packets: z.number(),
  usage: z.string(),
  status: z.enum(PRESCRIPTION_STATUSES),
  total: z.string(),
  createdAt: z.string(),
  dispensedAt: z.string().nullable(),
  cancellation: cancellationSchema.nullable(),
  /** True while a cancelled prescription waits for its doctor to reissue or dismiss it. */
  sentBack: z.boolean(),
  warnings: z.array(safetyWarningSchema.extend({ confirmed: z.boolean() })),
  lines: z.array(lineSchema),
});
export type Prescription = z.infer<typeof prescriptionSchema>;
