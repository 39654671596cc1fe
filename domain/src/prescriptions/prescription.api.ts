import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  htmlOutput,
  idInput,
  languageInput,
  defineListOutput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import { idField, positiveQuantityField, reasonField } from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';
import { visitTotalSchema } from '../visits/visit.api';
import {
  confirmedWarningsField,
  PRESCRIPTION_STATUSES,
  prescriptionInput,
  prescriptionSchema,
} from './prescription.schema';

const prescriptionRecordSchema = prescriptionSchema.extend({
  patient: patientSummarySchema,
  doctorId: z.string(),
  doctorName: z.string(),
  diagnosis: z.string(),
  ticketNumber: z.number(),
});
export type PrescriptionRecord = z.infer<typeof prescriptionRecordSchema>;

const batchLabelSchema = z.object({ batchNo: z.string(), expiry: z.string() });

const prescriptionDetailSchema = prescriptionRecordSchema.extend({
  /** Per item: what dispensing would take now if pending, and what it took if dispensed. */
  allocations: z.array(
    z.object({
      itemId: z.string(),
      qty: z.string(),
      picks: z.array(batchLabelSchema.extend({ batchId: z.string(), qty: z.string() })),
      unusableBatches: z.array(batchLabelSchema.extend({ id: z.string(), held: z.boolean() })),
      shortage: z.string(),
    }),
  ),
  /** Clinic days. */
  writtenOn: z.string(),
  dispensedOn: z.string().nullable(),
  visitTotal: visitTotalSchema,
});
export type PrescriptionDetail = z.infer<typeof prescriptionDetailSchema>;

const reasonInput = idInput.extend({ reason: reasonField });
const pickInput = z.object({ batchId: idField, qty: positiveQuantityField });

export const prescriptionApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/prescriptions',
    summary: 'List prescriptions: pending ones oldest first, otherwise newest first',
    access: 'readPrescriptions',
    input: pageInput.extend({
      status: z.enum(PRESCRIPTION_STATUSES).optional(),
      patientId: idField.optional(),
    }),
    output: definePageOutput(prescriptionRecordSchema),
  },
  listQueue: {
    method: 'get',
    path: '/prescriptions/queue',
    summary: 'List prescriptions without their lines, marking those that are short of stock',
    access: 'readPrescriptions',
    input: pageInput.extend({ status: z.enum(PRESCRIPTION_STATUSES).default('pending') }),
    output: definePageOutput(
      prescriptionRecordSchema
        .omit({ lines: true })
        .extend({ lineCount: z.number(), short: z.boolean() }),
    ),
  },
  listSentBack: {
    method: 'get',
    path: '/prescriptions/sent-back',
    summary: 'List the prescriptions that the pharmacy sent back to the caller',
    access: 'writeVisits',
    input: emptyInput,
    output: defineListOutput(prescriptionRecordSchema),
  },
  get: {
    method: 'get',
    path: '/prescriptions/:id',
    summary: 'Read a prescription with its pick list',
    access: 'readPrescriptions',
    input: idInput,
    output: prescriptionDetailSchema,
  },
  reissue: {
    method: 'post',
    path: '/prescriptions',
    summary:
      'Add a prescription to a closed visit, optionally replacing a waiting or sent-back one',
    access: 'writeVisits',
    input: prescriptionInput.extend({
      visitId: idField,
      replacesId: idField.optional(),
      confirmedWarnings: confirmedWarningsField,
    }),
    output: prescriptionSchema,
  },
  dispense: {
    method: 'post',
    path: '/prescriptions/:id/dispense',
    summary: 'Dispense whole, earliest expiry first. With `picks`, refuses if the plan differs',
    access: 'manageStock',
    input: idInput.extend({ picks: z.array(pickInput).max(1000).optional() }),
    output: prescriptionRecordSchema,
  },
  undoDispense: {
    method: 'post',
    path: '/prescriptions/:id/undo',
    summary: "Return today's dispense to the same batches",
    access: 'manageStock',
    input: reasonInput,
    output: prescriptionRecordSchema,
  },
  cancel: {
    method: 'post',
    path: '/prescriptions/:id/cancel',
    summary: 'Cancel a pending prescription. With `sendBack`, it waits for its doctor',
    access: 'cancelPrescriptions',
    input: reasonInput.extend({ sendBack: z.boolean().default(false) }),
    output: prescriptionRecordSchema,
  },
  dismiss: {
    method: 'post',
    path: '/prescriptions/:id/dismiss',
    summary: "Remove a sent-back prescription from its doctor's board",
    access: 'writeVisits',
    input: idInput,
    output: z.null(),
  },
  print: {
    method: 'get',
    path: '/prescriptions/:id/print',
    summary: "Render the prescription by the clinic's template",
    access: 'readPrescriptions',
    input: languageInput.extend({ id: idField }),
    output: htmlOutput,
  },
});
