import { z } from 'zod';
import { defineEndpoints, idInput, pageInput, pageOutput } from '../common/endpoint';
import { idField } from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';
import { PRESCRIPTION_STATUSES, prescriptionSchema } from './prescription.schema';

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
  /** What dispensing would take now, per item. Empty unless the prescription is pending. */
  allocations: z.array(
    z.object({
      itemId: z.string(),
      qty: z.string(),
      picks: z.array(batchLabelSchema.extend({ batchId: z.string(), qty: z.string() })),
      unusableBatches: z.array(batchLabelSchema.extend({ id: z.string(), held: z.boolean() })),
      shortage: z.string(),
    }),
  ),
});
export type PrescriptionDetail = z.infer<typeof prescriptionDetailSchema>;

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
    output: pageOutput(prescriptionRecordSchema),
  },
  get: {
    method: 'get',
    path: '/prescriptions/:id',
    summary: 'Read a prescription with its pick list',
    access: 'readPrescriptions',
    input: idInput,
    output: prescriptionDetailSchema,
  },
  dispense: {
    method: 'post',
    path: '/prescriptions/:id/dispense',
    summary: 'Dispense a prescription whole, earliest expiry first',
    access: 'manageStock',
    input: idInput,
    output: prescriptionRecordSchema,
  },
});
