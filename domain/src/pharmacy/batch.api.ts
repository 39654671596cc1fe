import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  idInput,
  defineListOutput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import {
  idField,
  positiveQuantityField,
  reasonField,
  defineRequiredTextField,
  searchField,
  unitPriceField,
} from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';
import { expiryField } from './expiryField';
import { itemSchema } from './item.api';

export const itemLabelSchema = itemSchema.pick({
  name: true,
  strength: true,
  kind: true,
  unit: true,
  packName: true,
  packSize: true,
});

export const batchSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  batchNo: z.string(),
  expiry: z.string(),
  qtyOnHand: z.string(),
  /** Absent for roles that may not see costs. */
  unitCost: z.string().optional(),
  supplier: z.string(),
  held: z.boolean(),
  holdReason: z.string(),
  receivedAt: z.string(),
  item: itemLabelSchema,
});
export type Batch = z.infer<typeof batchSchema>;

const editableFieldsSchema = batchSchema.pick({ batchNo: true, expiry: true, held: true });

const batchChangeSchema = z.object({
  id: z.string(),
  at: z.string(),
  staffName: z.string(),
  reason: z.string(),
  before: editableFieldsSchema,
  after: editableFieldsSchema,
});
export type BatchChange = z.infer<typeof batchChangeSchema>;

export const batchNoField = defineRequiredTextField(60);

const deliveryLineInput = z.object({
  itemId: idField,
  batchNo: batchNoField,
  expiry: expiryField,
  qty: positiveQuantityField,
  unitCost: unitPriceField,
  /** When true, `qty` and `unitCost` are per pack. */
  inPacks: z.boolean().optional(),
});

const recipientSchema = z.object({
  patientId: z.string(),
  patient: patientSummarySchema,
  qty: z.string(),
  lastDispensedAt: z.string(),
});

export const batchApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/batches',
    summary: 'List batches: those with stock first, then by expiry',
    access: 'readClinic',
    input: pageInput.extend({ itemId: idField.optional() }),
    output: definePageOutput(batchSchema),
  },
  listInStock: {
    method: 'get',
    path: '/batches/in-stock',
    summary: 'List the batches that hold stock by item name, for a stocktake',
    access: 'readClinic',
    input: pageInput.extend({ q: searchField.optional() }),
    output: definePageOutput(batchSchema),
  },
  listSuppliers: {
    method: 'get',
    path: '/suppliers',
    summary: 'List the most recent suppliers',
    access: 'manageStock',
    input: emptyInput,
    output: defineListOutput(z.string()),
  },
  receive: {
    method: 'post',
    path: '/batches',
    summary: 'Receive a delivery, whole or not at all',
    access: 'manageStock',
    input: z.object({
      supplier: defineRequiredTextField(100),
      acceptExpired: z.boolean().optional(),
      lines: z.array(deliveryLineInput).min(1).max(500),
    }),
    output: defineListOutput(batchSchema),
  },
  update: {
    method: 'patch',
    path: '/batches/:id',
    summary: 'Hold or release a batch, or correct its number or expiry',
    access: 'manageStock',
    input: idInput.extend({
      held: z.boolean().optional(),
      batchNo: batchNoField.optional(),
      expiry: expiryField.optional(),
      reason: reasonField,
    }),
    output: batchSchema,
  },
  listChanges: {
    method: 'get',
    path: '/batches/:id/changes',
    summary: "List a batch's holds and corrections with their reasons",
    access: 'readClinic',
    input: idInput,
    output: defineListOutput(batchChangeSchema),
  },
  listRecipients: {
    method: 'get',
    path: '/batches/:id/recipients',
    summary: 'List every patient who received a batch, for a recall',
    access: 'readPrescriptions',
    input: idInput,
    output: defineListOutput(recipientSchema),
  },
});
