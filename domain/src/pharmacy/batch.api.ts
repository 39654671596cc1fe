import { z } from 'zod';
import { defineEndpoints, listOutput, pageInput, pageOutput } from '../common/endpoint';
import {
  dayField,
  idField,
  positiveQuantityField,
  requiredTextField,
  unitPriceField,
} from '../common/fields';
import { itemSchema } from './item.api';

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
  receivedAt: z.string(),
  item: itemSchema.pick({ name: true, strength: true, kind: true, unit: true }),
});
export type Batch = z.infer<typeof batchSchema>;

const deliveryLineInput = z.object({
  itemId: idField,
  batchNo: requiredTextField(60),
  expiry: dayField,
  qty: positiveQuantityField,
  unitCost: unitPriceField,
});

export const batchApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/batches',
    summary: 'List batches: those with stock first, then by expiry',
    access: 'readClinic',
    input: pageInput.extend({ itemId: idField.optional() }),
    output: pageOutput(batchSchema),
  },
  receive: {
    method: 'post',
    path: '/batches',
    summary: 'Receive a delivery, whole or not at all',
    access: 'manageStock',
    input: z.object({
      supplier: requiredTextField(100),
      acceptExpired: z.boolean().optional(),
      lines: z.array(deliveryLineInput).min(1).max(500),
    }),
    output: listOutput(batchSchema),
  },
});
